import { MINUTE_MS } from "@transit/core";

import type { Visit } from "../integrations/siri/types.ts";
import type { Call, Run } from "../timetable/types.ts";
import { plannedBetween, type PlannedCall, PlannedCallSet } from "./plannedCalls.ts";

/** Operators revise a departure by a few minutes after the timetable is published. */
const REVISED_START_MS = 5 * MINUTE_MS;
/** A train's number names one trip a day, so its time only has to pick the day. */
const SAME_TRAIN_MS = 6 * 60 * MINUTE_MS;

const CLAIM_ORDER: Record<Visit["state"], number> = { live: 0, cancelled: 1, planned: 2 };

export type Match = {
  visit: Visit;
  /** Where its route calls at this stop; undefined for a route that the timetable does not send here. */
  call: Call | undefined;
  /** Undefined for a trip that the timetable does not have. */
  planned: PlannedCall | undefined;
};

/** The feed can list one vehicle's call twice. Two vehicles on one departure are two buses. */
function withoutRepeats(visits: Visit[]): Visit[] {
  const freshest = new Map<string, Visit>();
  for (const visit of visits) {
    const key = `${visit.routeId} ${visit.startsAt} ${visit.order} ${visit.vehicleId}`;
    const other = freshest.get(key);
    if (!other || visit.reportedAt > other.reportedAt) freshest.set(key, visit);
  }
  return [...freshest.values()];
}

/** Which of a loop's calls at one stop a visit is: by its order, else by how far into the trip it comes. */
function callOnRun(calls: Call[], { order, startsAt, expectedAt }: Visit): Call {
  const misfit = ({ offset }: Call) => Math.abs(expectedAt - (startsAt ?? expectedAt) - offset * 1000);
  return (
    calls.find(({ sequence }) => sequence === order) ??
    calls.find(({ position }) => position + 1 === order) ??
    calls.reduce((best, call) => (misfit(call) < misfit(best) ? call : best))
  );
}

const routeKey = ({ trainNumber, routeId }: Run | Visit) =>
  trainNumber === null ? routeId : `train ${trainNumber}`;

/** For a variant that is newer than the timetable. */
function looksLike({ line, stops }: Run, visit: Visit): boolean {
  return (
    line.shortName === visit.shortName &&
    line.operator.id === visit.operatorId &&
    stops.at(-1)!.code === visit.destinationCode
  );
}

/** The calls that a visit could be, one for each run, and their trips that start close to its own. */
function candidatesFor(visit: Visit, allCalls: Call[], callsByRoute: Map<string, Call[]>) {
  const ownCalls = callsByRoute.get(routeKey(visit));
  const byRun = Map.groupBy(
    ownCalls ?? allCalls.filter(({ run }) => looksLike(run, visit)),
    ({ run }) => run,
  );
  const calls = [...byRun.values()].map((callsOfRun) => callOnRun(callsOfRun, visit));
  const isKnownTrain = ownCalls !== undefined && visit.trainNumber !== null;
  const reach = isKnownTrain ? SAME_TRAIN_MS : REVISED_START_MS;
  const trips = calls.flatMap((call) => {
    const at = visit.startsAt === null ? visit.expectedAt : visit.startsAt + call.offset * 1000;
    return plannedBetween([call], at - reach, at + reach).map((planned) => ({
      planned,
      gap: isKnownTrain ? 0 : Math.abs(planned.at - at),
    }));
  });
  const exact = trips.filter(({ gap }) => gap === 0);
  // A second bus on a known departure is an extra, not its neighbour. Only a live bus is worth a guess.
  return { call: calls[0], trips: exact.length > 0 || visit.state !== "live" ? exact : trips };
}

/**
 * Pairs a stop's visits with the timetable's trips, one to one, by route and time of leaving the first stop.
 * That finds a trip however late its bus is.
 */
export function matchVisits(visits: Visit[], calls: Call[]): Match[] {
  const callsByRoute = Map.groupBy(calls, ({ run }) => routeKey(run));
  const matches: Match[] = [];
  const claims = withoutRepeats(visits).flatMap((visit) => {
    const { call, trips } = candidatesFor(visit, calls, callsByRoute);
    const match: Match = { visit, call, planned: undefined };
    matches.push(match);
    return trips.map(({ planned, gap }) => ({ match, planned, gap, rank: CLAIM_ORDER[visit.state] }));
  });

  const claimed = new PlannedCallSet();
  for (const { match, planned } of claims.sort((a, b) => a.gap - b.gap || a.rank - b.rank)) {
    if (match.planned || claimed.has(planned)) continue;
    claimed.add(planned);
    match.planned = planned;
    match.call = planned.call;
  }
  return matches;
}
