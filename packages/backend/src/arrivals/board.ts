import { ARRIVAL_WINDOW, isInArrivalWindow, MINUTE_MS } from "@transit/core";

import type { Visit } from "../integrations/siri/types.ts";
import type { Call, Stop, Timetable } from "../timetable/types.ts";
import { firstPlannedAt, plannedBetween } from "./plannedCalls.ts";
import { mergeRows, type Row, type RowLine } from "./rows.ts";

const LONG_GAP_MS = 180 * MINUTE_MS;
/** Trips planned just past the window are read too, since one may be cancelled or come early. */
const OVERREACH_MS = 15 * MINUTE_MS;

export type Board = {
  /** All within the arrival window, soonest first. */
  rows: Row[];
  isLastBeforeGap(row: Row): boolean;
  /** The first departure after the window, on one line if given; Infinity if the timetable has none. */
  nextAfterWindow(line?: RowLine): number;
};

export function boardableCalls(timetable: Timetable, stop: Stop): Call[] {
  return timetable.callsAt(stop).filter((call) => call.boardable);
}

/** What leaves a stop around now: the timetable, corrected by the live feed's visits. */
export function boardAt(timetable: Timetable, stop: Stop, visits: Visit[], now: number): Board {
  const windowEnd = now + ARRIVAL_WINDOW.aheadMs;
  const readUntil = windowEnd + OVERREACH_MS;
  const calls = boardableCalls(timetable, stop);
  const planned = plannedBetween(calls, now - ARRIVAL_WINDOW.pastMs, readUntil);
  const rows = mergeRows(timetable, stop, planned, visits);

  const lastAtByLine = new Map<RowLine, number>();
  for (const { line, at } of rows) lastAtByLine.set(line, at);
  const callsOf = (line: RowLine) => calls.filter(({ run }) => run.line === line);

  return {
    rows: rows.filter(({ at }) => isInArrivalWindow(at, now)),
    isLastBeforeGap({ line, at }) {
      if (lastAtByLine.get(line) !== at) return false;
      const ownCalls = callsOf(line);
      // Of a line that the timetable does not send here, nothing is known either way.
      return ownCalls.length > 0 && firstPlannedAt(timetable, ownCalls, readUntil + 1) - at >= LONG_GAP_MS;
    },
    nextAfterWindow(line) {
      const read = rows.find((row) => row.at > windowEnd && (!line || row.line === line));
      const unread = firstPlannedAt(timetable, line ? callsOf(line) : calls, readUntil + 1);
      return Math.min(read?.at ?? Infinity, unread);
    },
  };
}
