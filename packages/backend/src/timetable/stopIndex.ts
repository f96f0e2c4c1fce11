import { metresBetween, movePoint, type Point } from "@transit/core";
import KDBush from "kdbush";

import type { Stop, StopAtDistance } from "./types.ts";

/** West, south, east and north edges of a box that holds the whole circle. */
export function boxAround(center: Point, radiusM: number): [number, number, number, number] {
  const edge = (bearing: number) => movePoint(center, bearing, radiusM * 1.001);
  return [edge(270).lon, edge(180).lat, edge(90).lon, edge(0).lat];
}

/** A search by distance, nearest first, among the stops at which something calls. */
export function indexServedStops(stops: Stop[]): (center: Point, radiusM: number) => StopAtDistance[] {
  const served = stops.filter((stop) => stop.runs.length > 0);
  const index = new KDBush(served.length);
  for (const { lat, lon } of served) index.add(lon, lat);
  index.finish();

  return (center, radiusM) =>
    index
      .range(...boxAround(center, radiusM))
      .map((found) => ({ stop: served[found]!, distanceM: metresBetween(center, served[found]!) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
}
