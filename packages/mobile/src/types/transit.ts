export type {
  Arrival,
  FrequencyBucket,
  Health,
  Line,
  LineRoute,
  LiveStatus,
  Mode,
  NextService,
  RouteStop,
  Stop,
  StopDepartures,
  StopLine,
} from "@/api/generated/proxy";

/** [lon, lat] pairs. */
export type Polyline = [number, number][];
