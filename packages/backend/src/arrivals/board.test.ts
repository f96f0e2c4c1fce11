import { MINUTE_MS } from "@transit/core";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { feedTables } from "../timetable/testing/feedTables.ts";
import { DIALECTS, realFeedPath, testTimetable, timetableOfZip } from "../timetable/testing/testTimetable.ts";
import { arrivalsApp } from "./testing/arrivalsApp.ts";
import { departuresByCode, expectedBoard, servedBoard } from "./testing/bruteForce.ts";
import { tablesOfZip } from "./testing/tablesOfZip.ts";

/** Compares every stop that has a call, at each instant, and counts the rows that it saw. */
async function compareBoards(timetable, departures, instants): Promise<number> {
  let rows = 0;
  const { get, clock } = arrivalsApp(timetable, 0);
  const served = timetable.stops.filter(({ runs }) => runs.length > 0).map(({ code }) => code);
  for (const now of instants) {
    clock.now = now;
    for (const code of new Set([...served, ...departures.keys()])) {
      const response = await get(`/stops/s-${code}/arrivals`);
      const expected = expectedBoard(departures.get(code), now);
      expect(servedBoard(response.json()), `${code} at ${new Date(now).toISOString()}`).toEqual(expected);
      const next = expected.length === 0 && departures.get(code)?.find(({ at }) => at > now);
      if (next) expect(Date.parse(response.headers["x-next-departure"])).toBe(next.at);
      rows += expected.length;
    }
  }
  return rows;
}

const asClock = (second: number) =>
  [Math.floor(second / 3600), Math.floor(second / 60) % 60, second % 60].join(":");

const anyCalls = fc
  .array(fc.tuple(fc.constantFrom("1", "2", "3", "4"), fc.nat(50), fc.nat(4)), { minLength: 2, maxLength: 6 })
  .map((steps) => {
    let minute = -steps[0][1];
    return steps.map(([stop, gap, closed]) => ({ stop, minute: (minute += gap), pickup: closed > 0 }));
  });

const anyRoute = fc.record({
  id: fc.constantFrom("1", "2", "3"),
  calls: anyCalls,
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  departures: fc
    .tuple(fc.nat(24 * 3600), fc.nat(1200), fc.integer({ min: 1, max: 20 }))
    .map(([first, gap, length]) => Array.from({ length }, (_, index) => asClock(first + index * gap))),
});

test("on generated timetables, clock changes included, boards equal a brute-force reading", async () => {
  const anyFeed = fc.record({
    firstDate: fc.constantFrom("2027-01-03", "2027-03-23", "2027-10-28"),
    days: fc.constant(7),
    routes: fc.array(anyRoute, { minLength: 1, maxLength: 6 }),
  });
  let rows = 0;
  await fc.assert(
    fc.asyncProperty(
      anyFeed,
      fc.constantFrom(...DIALECTS),
      fc.nat(3 * 3600),
      async (feed, dialect, shift) => {
        const first = Date.parse(feed.firstDate) + shift * 1000;
        const instants = Array.from({ length: 50 }, (_, step) => first + (step - 2) * 233 * MINUTE_MS);
        const departures = departuresByCode(feedTables(feed, dialect).members, first, 8);
        rows += await compareBoards(await testTimetable(feed, dialect), departures, instants);
      },
    ),
    { seed: 21_304, numRuns: 60 },
  );
  expect(rows).toBeGreaterThan(5000);
});

describe.each([
  ["yavne-2019.zip", "2019-03-27"],
  ["ten-routes-2016.zip", "2016-06-08"],
])("on the real extract %s", (name, wednesday) => {
  test("boards equal a brute-force reading", async ({ skip }) => {
    const path = realFeedPath(name);
    skip(!path, "REAL_FEEDS_DIR does not name a folder of real extracts");
    const first = Date.parse(wednesday);
    // Through a weekend; in 2019 also through the night when the clocks went forward.
    const instants = Array.from({ length: 40 }, (_, step) => first + step * 187.3 * MINUTE_MS);
    const departures = departuresByCode(await tablesOfZip(path), first, 7);
    expect(await compareBoards(await timetableOfZip(path, first), departures, instants)).toBeGreaterThan(
      1000,
    );
  });
});
