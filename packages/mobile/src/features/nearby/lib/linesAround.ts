import { compareLineNumbers } from "@transit/core";

import type { RankedStop } from "@/lib/rankStops";
import type { StopLine } from "@/types/transit";

/** Each line that can be boarded at one of the stops, in the order of a sign. */
export function linesAround(rows: readonly RankedStop[]): StopLine[] {
  const boardable = rows.flatMap(({ stop }) => stop.lines).filter((line) => !line.dropOffOnly);
  const lines = new Map(boardable.map((line) => [line.id, line]));
  return [...lines.values()].sort((a, b) => compareLineNumbers(a.shortName, b.shortName));
}
