import type { Point } from "@transit/core";
import simplify from "simplify-js";

import type { Polyline } from "./types.ts";

export const UNITS_PER_DEGREE = 100_000;

/** About three metres: less than a lane. */
const TOLERANCE_UNITS = 3;

/** A point in a polyline's units. */
export type Vertex = { x: number; y: number };

export function simplifiedPolyline(vertices: Vertex[]): Polyline {
  const kept = simplify(vertices, TOLERANCE_UNITS, true);
  const polyline = new Int32Array(kept.length * 2);
  for (const [index, { x, y }] of kept.entries()) {
    polyline[index * 2] = Math.round(x);
    polyline[index * 2 + 1] = Math.round(y);
  }
  return polyline;
}

export function vertexOf({ lat, lon }: Point): Vertex {
  return { x: lon * UNITS_PER_DEGREE, y: lat * UNITS_PER_DEGREE };
}
