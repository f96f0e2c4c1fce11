import { expect, test } from "vitest";

import { bearingBetween, DEMO_CENTER, isInCoverage, metresBetween, movePoint } from "./geo.ts";

test("a degree of latitude is 111.2 km", () => {
  expect(metresBetween({ lat: 31, lon: 35 }, { lat: 32, lon: 35 })).toBeCloseTo(111_195, 0);
});

test.each([10, 90, 200, 315])("a move along bearing %i measures back the same", (bearing) => {
  const moved = movePoint(DEMO_CENTER, bearing, 500);
  expect(metresBetween(DEMO_CENTER, moved)).toBeCloseTo(500, 0);
  expect(bearingBetween(DEMO_CENTER, moved)).toBeCloseTo(bearing, 1);
});

test.each([
  ["Eilat", 29.55, 34.95, true],
  ["Metula", 33.28, 35.58, true],
  ["Beirut airport", 33.82, 35.49, false],
  ["Amman airport", 31.72, 35.99, false],
  ["Athens", 37.98, 23.73, false],
])("coverage of %s", (_place, lat, lon, covered) => {
  expect(isInCoverage({ lat, lon })).toBe(covered);
});
