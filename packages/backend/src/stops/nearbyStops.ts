import type { Point } from "@transit/core";

import type { StopAtDistance, Timetable } from "../timetable/types.ts";

const MAX_REACH_M = 20_000;

/** Every stop within the radius; or, if those are fewer than `atLeast`, the nearest that many. */
export function findNearbyStops(
  timetable: Timetable,
  center: Point,
  radiusM: number,
  atLeast: number,
): StopAtDistance[] {
  let found = timetable.stopsWithin(center, radiusM);
  for (let reach = radiusM; found.length < atLeast && reach < MAX_REACH_M;) {
    reach = Math.min(reach * 2, MAX_REACH_M);
    found = timetable.stopsWithin(center, reach).slice(0, atLeast);
  }
  return found;
}
