import { UNITS_PER_DEGREE } from "../integrations/gtfs/polyline.ts";
import type { Polyline } from "../timetable/types.ts";

export type LonLat = [lon: number, lat: number];

export function coordinatesOf(polyline: Polyline): LonLat[] {
  const coordinates: LonLat[] = [];
  for (let at = 0; at < polyline.length; at += 2) {
    coordinates.push([polyline[at]! / UNITS_PER_DEGREE, polyline[at + 1]! / UNITS_PER_DEGREE]);
  }
  return coordinates;
}
