import { simplifiedPolyline, vertexOf } from "../../integrations/gtfs/polyline.ts";
import { memoize } from "../memoize.ts";
import type { Polyline, Run, Stop } from "../types.ts";

// Lengths are in a polyline's units, each about a metre.
const CELL = 8;
const STEP = 10;
/** A longer straight line is no street, but a gap in the shape. */
const MAX_SEGMENT = 10_000;
/** A shape must not be hidden by the steps that it has just taken. */
const STEPS_BEFORE_MARKING = 5;
/** A new stretch reaches this many steps into drawn ground, to meet the street that it joins or crosses. */
const OVERLAP_STEPS = 2;
const TILE_BITS = 5;
const TILE_MASK = (1 << TILE_BITS) - 1;

/** The ground that is drawn already, as a sparse grid. */
class DrawnGround {
  readonly #tile = memoize((_key: number) => new Uint8Array(1 << (2 * TILE_BITS)));
  #lastKey = NaN;
  #lastTile = new Uint8Array(0);

  has(x: number, y: number): boolean {
    const column = Math.floor(x / CELL);
    const row = Math.floor(y / CELL);
    return this.#tileAt(column, row)[cellIn(column, row)] === 1;
  }

  markAround(x: number, y: number): void {
    const middleColumn = Math.floor(x / CELL);
    const middleRow = Math.floor(y / CELL);
    for (let column = middleColumn - 1; column <= middleColumn + 1; column++) {
      for (let row = middleRow - 1; row <= middleRow + 1; row++)
        this.#tileAt(column, row)[cellIn(column, row)] = 1;
    }
  }

  #tileAt(column: number, row: number): Uint8Array {
    const key = (column >> TILE_BITS) * 100_000 + (row >> TILE_BITS);
    if (key !== this.#lastKey) {
      this.#lastKey = key;
      this.#lastTile = this.#tile(key);
    }
    return this.#lastTile;
  }
}

function cellIn(column: number, row: number): number {
  return ((column & TILE_MASK) << TILE_BITS) | (row & TILE_MASK);
}

/** Calls `visit` at even steps along a shape. After a gap, `isJoined` is false. */
function walk(shape: Polyline, visit: (x: number, y: number, isJoined: boolean) => void): void {
  visit(shape[0]!, shape[1]!, false);
  for (let at = 2; at < shape.length; at += 2) {
    const x = shape[at]!;
    const y = shape[at + 1]!;
    const east = x - shape[at - 2]!;
    const north = y - shape[at - 1]!;
    const length = Math.sqrt(east ** 2 + north ** 2);
    const steps = length > MAX_SEGMENT ? 1 : Math.ceil(length / STEP);
    for (let left = steps - 1; left >= 0; left--) {
      visit(
        Math.round(x - (east * left) / steps),
        Math.round(y - (north * left) / steps),
        length <= MAX_SEGMENT,
      );
    }
  }
}

/** The parts of a shape that lie on ground not drawn before. */
function newStretches(shape: Polyline, drawn: DrawnGround): Polyline[] {
  const stretches: Polyline[] = [];
  let xs: number[] = [];
  let ys: number[] = [];
  let fresh: number[] = [];
  let marked = 0;

  function markUpTo(step: number): void {
    for (; marked < fresh.length && fresh[marked]! <= step; marked++) {
      drawn.markAround(xs[fresh[marked]!]!, ys[fresh[marked]!]!);
    }
  }

  function endStretch(): void {
    markUpTo(xs.length);
    if (fresh.length > 1) {
      const vertices = [];
      const last = Math.min(xs.length - 1, fresh.at(-1)! + OVERLAP_STEPS);
      for (let step = Math.max(0, fresh[0]! - OVERLAP_STEPS); step <= last; step++) {
        vertices.push({ x: xs[step]!, y: ys[step]! });
      }
      stretches.push(simplifiedPolyline(vertices));
    }
    fresh = [];
    marked = 0;
  }

  walk(shape, (x, y, isJoined) => {
    if (!isJoined) {
      endStretch();
      [xs, ys] = [[], []];
    }
    const step = xs.push(x) - 1;
    ys.push(y);
    markUpTo(step - STEPS_BEFORE_MARKING);
    if (!drawn.has(x, y)) fresh.push(step);
    else if (fresh.length > 0 && step - fresh.at(-1)! > 2 * OVERLAP_STEPS) endStretch();
  });
  endStretch();
  return stretches;
}

/** The streets under the runs' shapes, each stretch once. Where shapes share a street, the most detailed draws it. */
export function traceStreets(runs: Run[], stops: Stop[]): Polyline[] {
  const cornerKey = (x: number, y: number) => Math.round(x) * 2 ** 26 + Math.round(y);
  const stopCorners = new Set(stops.map(vertexOf).map(({ x, y }) => cornerKey(x, y)));

  /** A shape that turns mostly at stops was drawn from stop to stop, across the blocks between them. */
  function followsStreets(shape: Polyline): boolean {
    const atStops = shape.filter(
      (x, at) => at % 2 === 0 && stopCorners.has(cornerKey(x, shape[at + 1]!)),
    ).length;
    return atStops <= shape.length / 4;
  }

  const drawn = new DrawnGround();
  return [...new Set(runs.flatMap((run) => run.shape ?? []))]
    .filter(followsStreets)
    .sort((a, b) => b.length - a.length)
    .flatMap((shape) => newStretches(shape, drawn));
}
