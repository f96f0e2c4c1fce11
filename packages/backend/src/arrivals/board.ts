import { ARRIVAL_WINDOW, isInArrivalWindow, MINUTE_MS } from "@transit/core";

import type { Visit } from "../integrations/siri/types.ts";
import { lineIdOfRoute } from "../timetable/runs.ts";
import type { Call, Line, Name, Stop, Timetable } from "../timetable/types.ts";
import { keyOfPlanned, type Match, matchVisits } from "./matchVisits.ts";
import { firstPlannedAt, plannedBetween, type PlannedCall } from "./plannedCalls.ts";

const LONG_GAP_MS = 180 * MINUTE_MS;
/** Trips planned just past the window are read too, since one may be cancelled or come early. */
const OVERREACH_MS = 15 * MINUTE_MS;

export type RowLine = Pick<Line, "id" | "shortName" | "operator" | "mode">;

/** A chance to board. */
export type Row = {
  line: RowLine;
  destination: Name;
  /** The timetable's trip, or an id for a bus that it does not have. */
  trip: PlannedCall | string;
  scheduledAt: number;
  /** The live estimate if there is one, else `scheduledAt`. */
  at: number;
  isLive: boolean;
};

export type Board = {
  /** All within the arrival window, soonest first. */
  rows: Row[];
  isLastBeforeGap(row: Row): boolean;
  /** The first departure after the window, on one line if given; Infinity if the timetable has none. */
  nextAfterWindow(line?: RowLine): number;
};

function untranslated(text: string): Name {
  return { he: text, en: text, ar: text };
}

function plannedRow(planned: PlannedCall, estimatedAt?: number): Row {
  const { line, destination } = planned.call.run;
  const isLive = estimatedAt !== undefined;
  return { line, destination, trip: planned, scheduledAt: planned.at, at: estimatedAt ?? planned.at, isLive };
}

/** A line that is on the road before it is in the timetable, as the live feed describes it. */
function unlistedLine(timetable: Timetable, { routeId, shortName, operatorId, trainNumber }: Visit): RowLine {
  const operator = timetable.operatorById(operatorId) ?? { id: operatorId, name: untranslated("") };
  if (trainNumber !== null)
    return { id: lineIdOfRoute(`train-${trainNumber}`), shortName, operator, mode: "rail" };
  return timetable.lineByRouteId(routeId) ?? { id: lineIdOfRoute(routeId), shortName, operator, mode: "bus" };
}

function liveRow(timetable: Timetable, { visit, call, planned }: Match): Row {
  if (planned) return plannedRow(planned, visit.expectedAt);
  const { routeId, startsAt, vehicleId, expectedAt, destinationCode } = visit;
  return {
    line: call?.run.line ?? unlistedLine(timetable, visit),
    destination: call?.run.destination ?? timetable.stopByCode(destinationCode)?.name ?? untranslated(""),
    trip: `live-${routeId}-${startsAt}-${vehicleId}`,
    scheduledAt: call && startsAt !== null ? startsAt + call.offset * 1000 : expectedAt,
    at: expectedAt,
    isLive: true,
  };
}

function canBoard({ visit, call }: Match, stop: Stop): boolean {
  return call?.boardable ?? (visit.order === 1 || visit.destinationCode !== stop.code);
}

function rowsAt(timetable: Timetable, stop: Stop, planned: PlannedCall[], matches: Match[]): Row[] {
  const overruled = new Set<string>();
  const rows: Row[] = [];
  for (const match of matches) {
    const { state } = match.visit;
    if (match.planned && state !== "planned") overruled.add(keyOfPlanned(match.planned));
    if (state === "live" && canBoard(match, stop)) rows.push(liveRow(timetable, match));
  }
  for (const call of planned) {
    if (overruled.size === 0 || !overruled.has(keyOfPlanned(call))) rows.push(plannedRow(call));
  }
  return rows.sort((a, b) => a.at - b.at);
}

export function boardableCalls(timetable: Timetable, stop: Stop): Call[] {
  return timetable.callsAt(stop).filter((call) => call.boardable);
}

/** What leaves a stop around now: the timetable, corrected by the live feed's visits. */
export function boardAt(timetable: Timetable, stop: Stop, visits: Visit[], now: number): Board {
  const windowEnd = now + ARRIVAL_WINDOW.aheadMs;
  const readUntil = windowEnd + OVERREACH_MS;
  const calls = boardableCalls(timetable, stop);
  const planned = plannedBetween(calls, now - ARRIVAL_WINDOW.pastMs, readUntil);
  const matches = visits.length > 0 ? matchVisits(visits, timetable.callsAt(stop)) : [];
  const rows = rowsAt(timetable, stop, planned, matches);

  const callsByLine = Map.groupBy(calls, ({ run }) => run.line.id);
  const lastAtByLine = new Map<string, number>();
  for (const { line, at } of rows) lastAtByLine.set(line.id, at);

  function firstUnreadAt(line?: RowLine): number {
    return firstPlannedAt(timetable, line ? (callsByLine.get(line.id) ?? []) : calls, readUntil + 1);
  }

  return {
    rows: rows.filter(({ at }) => isInArrivalWindow(at, now)),
    // Of a line that the timetable does not send here, nothing is known either way.
    isLastBeforeGap: ({ line, at }) =>
      lastAtByLine.get(line.id) === at && callsByLine.has(line.id) && firstUnreadAt(line) - at >= LONG_GAP_MS,
    nextAfterWindow(line) {
      const read = rows.find((row) => row.at > windowEnd && (!line || row.line.id === line.id));
      return Math.min(read?.at ?? Infinity, firstUnreadAt(line));
    },
  };
}
