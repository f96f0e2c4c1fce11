import type { Point } from "@transit/core";

import type { Area } from "@/lib/gridCell";
import type {
  ArrivalBoard,
  DepartureBatch,
  FrequencyBucket,
  Health,
  Line,
  LineRoute,
  NextService,
  Polyline,
  Stop,
} from "@/types/transit";

/** Everything the app asks of the proxy, in one language. Null means "no such thing"; any failure rejects. */
export type TransitApi = {
  /** The area's stops, or the nearest few beyond it when it has too few. */
  stopsIn(area: Area): Promise<Stop[]>;
  streetsIn(area: Area): Promise<Polyline[]>;
  nextServiceIn(area: Area): Promise<NextService[]>;
  stop(code: string): Promise<Stop | null>;
  arrivals(stopId: string, lineId?: string): Promise<ArrivalBoard>;
  departures(stopIds: readonly string[]): Promise<DepartureBatch>;
  findLines(shortName: string, city?: string): Promise<Line[]>;
  line(lineId: string): Promise<Line | null>;
  route(lineId: string, viaStopId?: string): Promise<LineRoute>;
  frequency(lineId: string): Promise<FrequencyBucket[]>;
  geocode(street: string, city: string): Promise<Point | null>;
  cities(typed?: string): Promise<string[]>;
  health(): Promise<Health>;
};
