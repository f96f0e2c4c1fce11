import { FeedError } from "./FeedError.ts";
import type { FeedSource } from "./FeedSource.ts";
import { FEED_LIMITS } from "./limits.ts";
import { simplifiedPolyline, UNITS_PER_DEGREE } from "./polyline.ts";
import { isOnEarth } from "./readStops.ts";
import type { FeedId, Polyline } from "./types.ts";

const FIELDS = 3;

/** A shape's rows as they come, packed: seven million points as objects would take most of a gigabyte. */
class ShapePoints {
  #numbers = new Int32Array(64 * FIELDS);
  #length = 0;

  add(sequence: number, x: number, y: number): void {
    if (this.#length === this.#numbers.length) {
      if (this.#length >= FEED_LIMITS.shapePoints * FIELDS) {
        throw new FeedError(`A shape in shapes.txt has over ${FEED_LIMITS.shapePoints} points, the limit.`);
      }
      const grown = new Int32Array(Math.min(this.#length * 2, FEED_LIMITS.shapePoints * FIELDS));
      grown.set(this.#numbers);
      this.#numbers = grown;
    }
    this.#numbers[this.#length++] = sequence;
    this.#numbers[this.#length++] = x;
    this.#numbers[this.#length++] = y;
  }

  toPolyline(): Polyline {
    const numbers = this.#numbers;
    const vertices = [];
    for (let at = 0; at < this.#length; at += FIELDS) {
      vertices.push({ sequence: numbers[at]!, x: numbers[at + 1]!, y: numbers[at + 2]! });
    }
    return simplifiedPolyline(vertices.sort((a, b) => a.sequence - b.sequence));
  }
}

export async function readShapes(source: FeedSource, wanted: Set<FeedId>): Promise<Map<FeedId, Polyline>> {
  const shapes = new Map(wanted.values().map((id) => [id, new ShapePoints()]));
  await source.read("shapes.txt", (header) => {
    const idColumn = header.required("shape_id");
    const latColumn = header.required("shape_pt_lat");
    const lonColumn = header.required("shape_pt_lon");
    const sequenceColumn = header.required("shape_pt_sequence");
    return (row) => {
      const lat = row.decimal(latColumn);
      const lon = row.decimal(lonColumn);
      const sequence = row.integer(sequenceColumn);
      if (!isOnEarth(lat, lon) || !(sequence >= 0)) return source.log.skip("shape points with no position");
      shapes
        .get(row.id(idColumn))
        ?.add(sequence, Math.round(lon * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE));
    };
  });
  return new Map(
    shapes
      .entries()
      .map(([id, points]) => [id, points.toPolyline()] as const)
      .filter(([, polyline]) => polyline.length > 2),
  );
}
