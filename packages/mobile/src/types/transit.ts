import type { Arrival, LiveStatus, StopDepartures } from "@/api/generated/proxy";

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

/** When a reply came, on the phone's clock, and how far the proxy's clock is ahead of the phone's. */
export type ReplyTiming = { receivedAtMs: number; clockSkewMs: number };

export type TimedReply = ReplyTiming & { liveStatus: LiveStatus };

export type ArrivalBoard = TimedReply & { arrivals: Arrival[]; nextDeparture: string | null };

export type DepartureBatch = TimedReply & { stops: StopDepartures[] };
