import type { Language } from "@transit/core";
import type { z } from "zod";

import { stopListOf } from "../timetable/runs.ts";
import type { Day } from "../timetable/serviceDays.ts";
import type { Line, Run, Stop } from "../timetable/types.ts";
import type { lineRouteSchema } from "./contract.ts";
import { coordinatesOf, type LonLat } from "./polylines.ts";

/**
 * The trip whose times stand for the line: of the busiest variant, or the busiest that calls at `via`,
 * the first on `day`, else on the next day that it runs.
 */
export function representativeRun(line: Line, day: Day, via: Stop | undefined): Run {
  const stopList = stopListOf(line.runs.find((run) => via && run.stops.includes(via)) ?? line.runs[0]!);
  const firstTrips = line.runs
    .filter((run) => stopListOf(run) === stopList)
    .flatMap((run) => Array.from(run.starts, ([on, starts]) => ({ run, on, start: starts[0]! })))
    .sort((a, b) => a.on - b.on || a.start - b.start);
  return (firstTrips.find(({ on }) => on >= day) ?? firstTrips[0]!).run;
}

export function describeRoute(run: Run, lang: Language): z.infer<typeof lineRouteSchema> {
  const { id: lineId, directionId } = run.line;
  let lastCity = "";
  const stops = run.stops.map((stop, position) => {
    // A stop with no city, as some stations are, neither leaves one nor enters one.
    const cityChange = lastCity !== "" && stop.city.he !== "" && stop.city.he !== lastCity;
    lastCity = stop.city.he || lastCity;
    return {
      lineId,
      stopId: stop.id,
      sequence: position + 1,
      code: stop.code,
      name: stop.name[lang],
      city: stop.city[lang],
      lat: stop.lat,
      lon: stop.lon,
      plannedOffsetMin: Math.round(run.offsets[position]! / 60),
      cityChange,
    };
  });
  const coordinates = run.shape ? coordinatesOf(run.shape) : stops.map(({ lon, lat }): LonLat => [lon, lat]);
  return { stops, shape: { lineId, directionId, coordinates } };
}
