import { compareLineNumbers } from "@transit/core";

import { memoizeWeakly } from "./memoize.ts";
import type { Call, Line, Run, Stop, StopLine } from "./types.ts";

/** Over all of the timetable's days. */
export const tripCountOf = memoizeWeakly((run: Pick<Run, "starts">) =>
  run.starts.values().reduce((count, starts) => count + starts.length, 0),
);

export function totalTrips(runs: Pick<Run, "starts">[]): number {
  return runs.reduce((count, run) => count + tripCountOf(run), 0);
}

/** Equal for the runs of one variant. */
export function stopListOf(run: Pick<Run, "stops">): string {
  return run.stops.map((stop) => stop.code).join();
}

export function lineIdOfRoute(routeId: string): string {
  return `l-${routeId}`;
}

/** Every id that opens a line. A train's route ids are left out, since they do not last. */
export function idsOf(line: Line): string[] {
  const variantIds = line.mode === "rail" ? [] : line.runs.map((run) => lineIdOfRoute(run.routeId));
  return [...new Set([line.id, ...variantIds, ...line.formerIds])];
}

export function callsAt(stop: Stop): Call[] {
  const calls: Call[] = [];
  for (const run of stop.runs) {
    for (
      let position = run.stops.indexOf(stop);
      position >= 0;
      position = run.stops.indexOf(stop, position + 1)
    ) {
      calls.push({
        run,
        position,
        boardable: run.boardable[position] === 1,
        offset: run.offsets[position]!,
        sequence: run.sequences[position]!,
      });
    }
  }
  return calls;
}

export function compareLines(a: Line, b: Line): number {
  return compareLineNumbers(a.shortName, b.shortName) || compareLineNumbers(a.operator.id, b.operator.id);
}

/** Fills in each stop's `runs` and `lines`. The lines must be in chip order. */
export function linkStops(lines: Line[]): void {
  for (const line of lines) {
    const boardable: StopLine = { line, dropOffOnly: false };
    const dropOffOnly: StopLine = { line, dropOffOnly: true };
    for (const run of line.runs) {
      for (const [position, stop] of run.stops.entries()) {
        if (stop.runs.at(-1) !== run) stop.runs.push(run);
        if (stop.lines.at(-1)?.line !== line) stop.lines.push(dropOffOnly);
        if (run.boardable[position]) stop.lines[stop.lines.length - 1] = boardable;
      }
    }
  }
}
