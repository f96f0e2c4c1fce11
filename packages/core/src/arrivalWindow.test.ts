import { expect, test } from "vitest";

import { isInArrivalWindow, minutesUntil } from "./arrivalWindow.ts";

test("minutes round up", () => {
  expect([1, 60_000, 60_001, -1, -60_000].map((ms) => minutesUntil(ms, 0))).toEqual([1, 1, 2, 0, -1]);
});

test("the window runs from 2 minutes past to 90 ahead", () => {
  const offsets = [-120_001, -120_000, 5_400_000, 5_400_001];
  expect(offsets.map((ms) => isInArrivalWindow(ms, 0))).toEqual([false, true, true, false]);
});
