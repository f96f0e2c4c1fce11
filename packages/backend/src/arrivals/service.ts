import { ARRIVAL_WINDOW, type Language, minutesUntil, type Point } from "@transit/core";
import type { z } from "zod";

import type { Visit } from "../integrations/siri/types.ts";
import { toIsraelIso } from "../timetable/serviceDays.ts";
import type { Line, Stop, Timetable } from "../timetable/types.ts";
import { type Board, boardableCalls, boardAt } from "./board.ts";
import type { arrivalSchema, nextServiceSchema, stopDeparturesSchema } from "./contract.ts";
import { firstPlannedAt } from "./plannedCalls.ts";
import type { Row } from "./rows.ts";

const SOONEST_COUNT = 6;

type Arrival = z.infer<typeof arrivalSchema>;
type StopDepartures = z.infer<typeof stopDeparturesSchema>;

/** What one request is answered from. */
export type View = { timetable: Timetable; now: number; lang: Language };

function toArrival({ timetable, now, lang }: View, stop: Stop, board: Board, row: Row): Arrival {
  const { line, trip } = row;
  return {
    stopId: stop.id,
    lineId: line.id,
    tripId: typeof trip === "string" ? trip : timetable.tripId(trip.call.run, trip.day, trip.index),
    scheduledAt: toIsraelIso(row.scheduledAt),
    estimatedAt: row.isLive ? toIsraelIso(row.at) : null,
    isLive: row.isLive,
    minutesAway: minutesUntil(row.at, now),
    shortName: line.shortName,
    operatorName: line.operator.name[lang],
    destinationName: row.destination[lang],
    mode: line.mode,
    lastBeforeGap: board.isLastBeforeGap(row),
  };
}

function toDepartures(view: View, stop: Stop, board: Board, rows: Row[], line?: Line): StopDepartures {
  const next = rows.length === 0 ? board.nextAfterWindow(line) : Infinity;
  return {
    stopId: stop.id,
    arrivals: rows.map((row) => toArrival(view, stop, board, row)),
    nextDeparture: next === Infinity ? null : toIsraelIso(next),
  };
}

/** The Stop screen's board, for all lines or for one. */
export function fullBoard(view: View, stop: Stop, visits: Visit[], line?: Line): StopDepartures {
  const board = boardAt(view.timetable, stop, visits, view.now);
  const rows = line ? board.rows.filter((row) => row.line === line) : board.rows;
  return toDepartures(view, stop, board, rows.slice(0, ARRIVAL_WINDOW.maxRows), line);
}

/** Nearby's board: the soonest few, then enough to show which lines are running. */
export function briefBoard(view: View, stop: Stop, visits: Visit[]): StopDepartures {
  const board = boardAt(view.timetable, stop, visits, view.now);
  const coming = new Set<string>();
  const rows = board.rows.filter(({ line, at }, index) => {
    // A bus that has just gone does not stand for its line, which would look idle once the row is dropped.
    const isNextOfLine = at >= view.now && !coming.has(line.id);
    if (isNextOfLine) coming.add(line.id);
    return isNextOfLine || index < SOONEST_COUNT;
  });
  return toDepartures(view, stop, board, rows);
}

export function nextServiceAround(
  { timetable, now }: View,
  center: Point,
  radiusM: number,
): z.infer<typeof nextServiceSchema>[] {
  return timetable.stopsWithin(center, radiusM).flatMap(({ stop }) => {
    const at = firstPlannedAt(timetable, boardableCalls(timetable, stop), now);
    return at === Infinity ? [] : { stopId: stop.id, at: toIsraelIso(at) };
  });
}
