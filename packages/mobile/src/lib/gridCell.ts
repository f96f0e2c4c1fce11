import type { Point } from "@transit/core";

// About 250 m each way, and no more than that at Eilat, where a degree of longitude is longest.
const CELL_LAT = 0.00225;
const CELL_LON = 0.0026;
const HALF_DIAGONAL_M = 180;

/** What the proxy is told in place of a position. */
export type Area = Point & { radius: number };

function cellMiddle(degrees: number, cellSize: number): number {
  return Number(((Math.floor(degrees / cellSize) + 0.5) * cellSize).toFixed(6));
}

/** The centre of the point's grid cell, with a radius that covers `radiusM` from anywhere in the cell. */
export function areaAround(point: Point, radiusM: number): Area {
  return {
    lat: cellMiddle(point.lat, CELL_LAT),
    lon: cellMiddle(point.lon, CELL_LON),
    radius: radiusM + HALF_DIAGONAL_M,
  };
}
