import { foldText } from "@transit/core";

import { type CityRow, REGIONAL_COUNCILS, TOWNS } from "./cityTable.ts";

const ROWS_BY_SPELLING = new Map(
  [...TOWNS, ...REGIONAL_COUNCILS].flatMap((row) =>
    row.map((spelling) => [foldText(spelling), row] as const),
  ),
);

export function knownCity(hebrew: string): CityRow | undefined {
  return ROWS_BY_SPELLING.get(foldText(hebrew));
}

export function isKnownTown(hebrew: string): boolean {
  const row = knownCity(hebrew);
  return row !== undefined && !REGIONAL_COUNCILS.includes(row);
}
