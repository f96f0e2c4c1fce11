import { bearingBetween, METRES_PER_DEGREE, RADIANS } from "@transit/core";

import { UNITS_PER_DEGREE, vertexOf } from "../../integrations/gtfs/polyline.ts";
import { totalTrips } from "../runs.ts";
import type { Call, Polyline, Stop } from "../types.ts";

const METRES_PER_UNIT = METRES_PER_DEGREE / UNITS_PER_DEGREE;

/** A shape that passes no closer than this says nothing about the stop. */
const MAX_OFF_SHAPE_M = 60;
/** Decides between the two passes of a shape that goes up a street and back. */
const WRONG_WAY_PENALTY_M = 12;
/** Below this length of the mean heading, buses leave in no one direction. 1 is full agreement. */
const MIN_AGREEMENT = 0.6;

/** The heading of the stretch of shape that the stop stands on. Buses keep right, so it is on their right. */
function headingOnShape(stop: Stop, shape: Polyline, roughHeading: number): number | undefined {
  const { x, y } = vertexOf(stop);
  const eastScale = METRES_PER_UNIT * Math.cos(stop.lat * RADIANS);
  const roughEast = Math.sin(roughHeading * RADIANS);
  const roughNorth = Math.cos(roughHeading * RADIANS);
  let heading: number | undefined;
  let lowestCost = MAX_OFF_SHAPE_M;

  for (let at = 0; at + 3 < shape.length; at += 2) {
    const stopEast = (x - shape[at]!) * eastScale;
    const stopNorth = (y - shape[at + 1]!) * METRES_PER_UNIT;
    const east = (shape[at + 2]! - shape[at]!) * eastScale;
    const north = (shape[at + 3]! - shape[at + 1]!) * METRES_PER_UNIT;
    const along = Math.max(0, Math.min(1, (stopEast * east + stopNorth * north) / (east ** 2 + north ** 2)));
    let cost = Math.sqrt((stopEast - along * east) ** 2 + (stopNorth - along * north) ** 2);
    if (!(cost < lowestCost)) continue;
    if (east * stopNorth > north * stopEast) cost += WRONG_WAY_PENALTY_M;
    if (east * roughEast + north * roughNorth < 0) cost += 2 * WRONG_WAY_PENALTY_M;
    if (cost < lowestCost) {
      lowestCost = cost;
      heading = Math.atan2(east, north) / RADIANS;
    }
  }
  return heading;
}

function neighboursOf({ run, position }: Call): [before: Stop, after: Stop] {
  const stop = run.stops[position]!;
  return [run.stops[position - 1] ?? stop, run.stops[position + 1] ?? stop];
}

function headingOf(stop: Stop, alikeCalls: Call[]): number {
  const [before, after] = neighboursOf(alikeCalls[0]!);
  const rough = bearingBetween(before === after ? stop : before, after);
  const shape = alikeCalls.find((call) => call.run.shape)?.run.shape;
  return (shape && headingOnShape(stop, shape, rough)) ?? rough;
}

/** The direction of travel at a stop, weighted by trips. A station has none, nor has a stop used both ways. */
export function bearingAt(stop: Stop, calls: Call[]): number | null {
  if (stop.isStation || stop.mode === "rail" || calls.length === 0) return null;
  let east = 0;
  let north = 0;
  let total = 0;
  const byNeighbours = Map.groupBy(calls, (call) => {
    const [before, after] = neighboursOf(call);
    return `${before.code} ${after.code}`;
  });
  for (const alikeCalls of byNeighbours.values()) {
    const heading = headingOf(stop, alikeCalls) * RADIANS;
    const trips = totalTrips(alikeCalls.map((call) => call.run));
    east += trips * Math.sin(heading);
    north += trips * Math.cos(heading);
    total += trips;
  }
  if (Math.hypot(east, north) < MIN_AGREEMENT * total) return null;
  return (Math.round(Math.atan2(east, north) / RADIANS) + 360) % 360;
}
