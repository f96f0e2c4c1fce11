import type { Language } from "@transit/core";
import type { z } from "zod";

import { memoizeWeakly } from "../timetable/memoize.ts";
import { totalTrips } from "../timetable/runs.ts";
import type { Line, Name, Timetable } from "../timetable/types.ts";
import type { lineSchema } from "./contract.ts";

/** By their Hebrew names: in the busiest variant's order, then those that only other variants reach. */
const citiesOf = memoizeWeakly((line: Line) => {
  const cities = new Map<string, Name>();
  for (const run of line.runs) for (const { city } of run.stops) if (city.he) cities.set(city.he, city);
  return cities;
});

/** The lines with a number, the busiest first and each beside its way back. */
export function findLines(timetable: Timetable, shortName: string, cityText: string | undefined): Line[] {
  const cities = cityText === undefined ? undefined : timetable.citiesNamed(cityText);
  const found = timetable.lines
    .filter((line) => line.shortName === shortName)
    .filter((line) => cities?.some((city) => citiesOf(line).has(city.name.he)) ?? true)
    .sort((a, b) => totalTrips(b.runs) - totalTrips(a.runs));
  return [...new Set(found.flatMap((line) => [line, ...found.filter((other) => other === line.opposite)]))];
}

export function describeLine(line: Line, lang: Language): z.infer<typeof lineSchema> {
  return {
    id: line.id,
    shortName: line.shortName,
    operatorName: line.operator.name[lang],
    mode: line.mode,
    directionId: line.directionId,
    originName: line.origin[lang],
    destinationName: line.destination[lang],
    cities: Array.from(citiesOf(line).values(), (city) => city[lang]),
    oppositeId: line.opposite?.id ?? null,
  };
}
