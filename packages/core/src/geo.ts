export type Point = { lat: number; lon: number };

const EARTH_RADIUS_M = 6_371_008.8;

/** In one degree. */
export const RADIANS = Math.PI / 180;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Herzl/Allenby in Tel Aviv, the middle of the demo network. */
export const DEMO_CENTER: Point = { lat: 32.0629, lon: 34.7711 };

export function metresBetween(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Degrees clockwise from north, for points up to a few kilometres apart. */
export function bearingBetween(from: Point, to: Point): number {
  const east = (to.lon - from.lon) * Math.cos(from.lat * RADIANS);
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360;
}

/** The point some metres away along a bearing, for distances up to a few kilometres. */
export function movePoint(from: Point, bearing: number, metres: number): Point {
  const degrees = metres / METRES_PER_DEGREE;
  return {
    lat: from.lat + degrees * Math.cos(bearing * RADIANS),
    lon: from.lon + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(from.lat * RADIANS),
  };
}

/** A box around the network. It leaves out Beirut, Amman and Cairo, where jammed receivers land. */
export function isInCoverage({ lat, lon }: Point): boolean {
  return lat >= 29.45 && lat <= 33.35 && lon >= 34.2 && lon <= 35.9;
}
