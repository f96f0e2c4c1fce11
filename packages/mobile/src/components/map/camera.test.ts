import { DEMO_CENTER, metresBetween, movePoint } from "@transit/core";
import { expect, test } from "vitest";

import { fitCamera, toPixel } from "./camera";

const CARD = { width: 358, height: 220 };

test("a circle is centred and nearly fills the card's shorter side", () => {
  const { center, zoom } = fitCamera({ key: "", center: DEMO_CENTER, radiusM: 500 }, CARD);
  const radius = toPixel(center, zoom).y - toPixel(movePoint(DEMO_CENTER, 0, 500), zoom).y;
  expect(metresBetween(center, DEMO_CENTER)).toBeLessThan(0.1);
  expect(radius).toBeCloseTo(100, 0);
});

test("every point of a route is inside the card", () => {
  const points = [DEMO_CENTER, { lat: 29.55, lon: 34.95 }, { lat: 31.25, lon: 35.4 }];
  const { center, zoom } = fitCamera({ key: "", points }, CARD);
  for (const point of points) {
    expect(Math.abs(toPixel(point, zoom).x - toPixel(center, zoom).x)).toBeLessThan(CARD.width / 2);
    expect(Math.abs(toPixel(point, zoom).y - toPixel(center, zoom).y)).toBeLessThan(CARD.height / 2);
  }
});

test("one point shows its streets, and no points show the country", () => {
  expect(fitCamera({ key: "", points: [DEMO_CENTER] }, CARD).zoom).toBe(16.5);
  expect(fitCamera({ key: "", points: [] }, CARD).zoom).toBeLessThan(7);
});
