import { isInArrivalWindow, minutesUntil } from "@transit/core";

import type { Arrival, ReplyTiming } from "@/types/transit";

export const CLOCK_TICK_MS = 5000;

export const TIMES_REFRESH_MS = 30_000;

// One refresh period, the request's timeout and a tick: by then a newer reply or an error is in.
const LIVE_LIFETIME_MS = 45_000;

export type TimesContext = { nowMs: number; isOffline: boolean; refreshFailed: boolean };

/** How far a reply can still be believed: as it came, for its timetable times only, or not at all. */
function trustIn(reply: ReplyTiming, { nowMs, isOffline, refreshFailed }: TimesContext) {
  const ageMs = nowMs - reply.receivedAtMs;
  if (ageMs < -CLOCK_TICK_MS) return "none";
  if (isOffline) return ageMs + CLOCK_TICK_MS <= TIMES_REFRESH_MS ? "timetable" : "none";
  if (ageMs <= LIVE_LIFETIME_MS) return "whole";
  return refreshFailed ? "timetable" : "none";
}

function expectedAtMs(arrival: Arrival): number {
  return Date.parse(arrival.estimatedAt ?? arrival.scheduledAt);
}

/** The arrivals as of now on the proxy's clock, soonest first; undefined when the reply is too old to show. */
export function countDown(
  arrivals: Arrival[],
  reply: ReplyTiming,
  context: TimesContext,
): Arrival[] | undefined {
  const trust = trustIn(reply, context);
  if (trust === "none") return undefined;
  const proxyNowMs = Math.max(context.nowMs, reply.receivedAtMs) + reply.clockSkewMs;
  const current = arrivals
    .map((arrival) => (trust === "whole" ? arrival : { ...arrival, estimatedAt: null, isLive: false }))
    .filter((arrival) => isInArrivalWindow(expectedAtMs(arrival), proxyNowMs))
    .map((arrival) => ({ ...arrival, minutesAway: minutesUntil(expectedAtMs(arrival), proxyNowMs) }))
    .sort((a, b) => expectedAtMs(a) - expectedAtMs(b));
  // An old reply that has run out says nothing about what leaves now.
  return trust === "timetable" && current.length === 0 ? undefined : current;
}
