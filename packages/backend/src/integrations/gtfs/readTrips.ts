import type { FeedSource } from "./FeedSource.ts";
import type { Fragment } from "./FragmentBuilder.ts";
import { FEED_LIMITS } from "./limits.ts";
import { tidyName } from "./spelling.ts";
import type { Day, FeedId, FeedRoute, Journey } from "./types.ts";

export type Trip = {
  journey: Journey;
  days: Set<Day>;
  /** Its first rows in stop_times, which is usually all of them, and the time that they count from. */
  fragment: Fragment | null;
  start: number;
};

export async function readTrips(
  source: FeedSource,
  routes: Map<FeedId, FeedRoute>,
  services: Map<FeedId, Set<Day>>,
): Promise<Map<FeedId, Trip>> {
  const trips = new Map<FeedId, Trip>();
  const journeys = new Map<string, Journey>();

  function findJourney(route: FeedRoute, sign: string, directionId: 0 | 1, shapeId: FeedId): Journey {
    const key = `${route.id}\n${sign}\n${directionId}\n${shapeId}`;
    const isTrain = route.mode === "rail";
    const journey = journeys.get(key) ?? {
      route,
      directionId,
      headsign: isTrain ? "" : tidyName(sign),
      trainNumber: isTrain && sign ? sign : null,
      shapeId,
    };
    journeys.set(key, journey);
    return journey;
  }

  await source.read(
    "trips.txt",
    (header) => {
      const idColumn = header.required("trip_id");
      const routeColumn = header.required("route_id");
      const serviceColumn = header.required("service_id");
      const signColumn = header.optional("trip_headsign");
      const directionColumn = header.optional("direction_id");
      const shapeColumn = header.optional("shape_id");
      let journey: Journey | undefined;
      let lastSign = "";
      return (row) => {
        const id = row.id(idColumn);
        const route = routes.get(row.id(routeColumn));
        const days = services.get(row.id(serviceColumn));
        if (!route) return source.log.skip("trips of an unknown route");
        if (!days) return source.log.skip("trips of an unknown service");
        if (trips.has(id)) return source.log.skip("trips with a repeated id");
        const sign = row.text(signColumn);
        const directionId = row.integer(directionColumn) === 1 ? 1 : 0;
        const shapeId = row.id(shapeColumn);
        if (
          journey?.route !== route ||
          sign !== lastSign ||
          journey.directionId !== directionId ||
          journey.shapeId !== shapeId
        ) {
          journey = findJourney(route, sign, directionId, shapeId);
          lastSign = sign;
        }
        trips.set(id, { journey, days, fragment: null, start: 0 });
      };
    },
    FEED_LIMITS.trips,
  );
  return trips;
}
