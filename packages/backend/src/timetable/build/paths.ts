import { simplifiedPolyline, type Vertex } from "../../integrations/gtfs/polyline.ts";
import { memoize } from "../memoize.ts";
import type { Polyline } from "../types.ts";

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

/** The shape in even steps, in as many pieces as it has gaps. */
function walk(shape: Polyline): Vertex[][] {
  const pieces: Vertex[][] = [[{ x: shape[0]!, y: shape[1]! }]];
  for (let at = 2; at < shape.length; at += 2) {
    const x = shape[at]!;
    const y = shape[at + 1]!;
    const east = x - shape[at - 2]!;
    const north = y - shape[at - 1]!;
    const length = Math.hypot(east, north);
    if (length > MAX_SEGMENT) {
      pieces.push([{ x, y }]);
      continue;
    }
    const piece = pieces.at(-1)!;
    const steps = Math.ceil(length / STEP);
    for (let left = steps - 1; left >= 0; left--) {
      piece.push({ x: Math.round(x - (east * left) / steps), y: Math.round(y - (north * left) / steps) });
    }
  }
  return pieces;
}

function newStretches(steps: Vertex[], drawn: DrawnGround): Vertex[][] {
  const isNew = new Uint8Array(steps.length);
  const ranges: { from: number; to: number }[] = [];
  for (let at = 0; at < steps.length + STEPS_BEFORE_MARKING; at++) {
    const behind = at - STEPS_BEFORE_MARKING;
    if (behind >= 0 && isNew[behind]) drawn.markAround(steps[behind]!.x, steps[behind]!.y);
    if (at >= steps.length || drawn.has(steps[at]!.x, steps[at]!.y)) continue;
    isNew[at] = 1;
    const last = ranges.at(-1);
    if (last && at - last.to <= 2 * OVERLAP_STEPS + 1) last.to = at;
    else ranges.push({ from: at, to: at });
  }
  return ranges
    .filter(({ from, to }) => to > from)
    .map(({ from, to }) => steps.slice(Math.max(0, from - OVERLAP_STEPS), to + OVERLAP_STEPS + 1));
}

/** The streets under the shapes, each stretch once. Where shapes share a street, the first draws it. */
export function traceStreets(shapes: Iterable<Polyline>): Polyline[] {
  const drawn = new DrawnGround();
  return [...shapes].flatMap((shape) =>
    walk(shape)
      .flatMap((steps) => newStretches(steps, drawn))
      .map(simplifiedPolyline),
  );
}
