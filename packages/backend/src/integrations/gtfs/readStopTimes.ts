import type { FeedSource } from "./FeedSource.ts";
import { callsOf, type Fragment, FragmentBuilder } from "./FragmentBuilder.ts";
import { FEED_LIMITS } from "./limits.ts";
import type { Trip } from "./readTrips.ts";
import type { FeedId } from "./types.ts";

const NO_PICKUP = 1;
const MAX_SEQUENCE = 2 ** 31 - 1;
const MAX_SECONDS = FEED_LIMITS.hoursIntoDay * 3600;

/**
 * Gives each trip its calls. Thirty million rows describe only some thousands of distinct runs, so nothing
 * is kept for a row: a trip points at a shared fragment. Rows that lie apart are joined at the end.
 */
export async function readStopTimes(
  source: FeedSource,
  trips: Map<FeedId, Trip>,
  stopIndexes: Map<FeedId, number>,
): Promise<void> {
  const builder = new FragmentBuilder();
  const laterParts = new Map<Trip, { fragments: Fragment[]; starts: number[] }>();
  let openTrip: Trip | undefined;

  function closeTrip(): void {
    if (!openTrip) return;
    const fragment = builder.finish();
    if (openTrip.fragment) {
      const parts = laterParts.get(openTrip) ?? { fragments: [], starts: [] };
      laterParts.set(openTrip, parts);
      parts.fragments.push(fragment);
      parts.starts.push(builder.start);
    } else {
      openTrip.fragment = fragment;
      openTrip.start = builder.start;
    }
  }

  await source.read("stop_times.txt", (header) => {
    const tripColumn = header.required("trip_id");
    const departureColumn = header.required("departure_time");
    const stopColumn = header.required("stop_id");
    const sequenceColumn = header.required("stop_sequence");
    const arrivalColumn = header.optional("arrival_time");
    const pickupColumn = header.optional("pickup_type");
    let openId: FeedId | undefined;
    return (row) => {
      const stop = stopIndexes.get(row.id(stopColumn));
      if (stop === undefined) return source.log.skip("calls at an unknown stop");
      const sequence = row.integer(sequenceColumn);
      if (!(sequence >= 0 && sequence <= MAX_SEQUENCE)) return source.log.skip("calls with no stop_sequence");
      let time = row.seconds(departureColumn);
      if (time < 0) time = row.seconds(arrivalColumn);
      if (time >= MAX_SECONDS || (time < 0 && row.text(departureColumn) !== "")) {
        return source.log.skip("calls with no valid time (HH:MM:SS)");
      }
      const tripId = row.id(tripColumn);
      if (tripId !== openId) {
        closeTrip();
        openId = tripId;
        openTrip = trips.get(tripId);
      }
      if (!openTrip) return source.log.skip("calls of an unknown trip");
      builder.add(sequence, stop, time, row.integer(pickupColumn) !== NO_PICKUP);
    };
  });
  closeTrip();

  for (const [trip, { fragments, starts }] of laterParts) {
    const parts = fragments.flatMap((fragment, part) => callsOf(fragment, starts[part]!));
    trip.fragment = builder.build([...callsOf(trip.fragment!, trip.start), ...parts]);
    trip.start = builder.start;
  }
}
