import { formatInTimeZone } from "date-fns-tz";
import * as fc from "fast-check";
import { expect, test } from "vitest";

import {
  dayOfIsoDate,
  isoDateOf,
  israelDayAt,
  serviceDayStart,
  toIsraelIso,
  weekdayOf,
} from "./serviceDays.ts";

test.each([
  ["2027-01-06", "+02:00"],
  ["2027-03-26", "+03:00"],
  ["2027-10-31", "+02:00"],
])("08:00 is 08:00 on the clock, also on the days it changes: %s", (date, offset) => {
  expect(toIsraelIso(serviceDayStart(dayOfIsoDate(date)) + 8 * 3_600_000)).toBe(`${date}T08:00:00${offset}`);
});

test("any instant has the time, date and weekday that the time zone library gives", async () => {
  const aroundChange = (iso: string) => fc.integer({ min: -1e7, max: 1e7 }).map((ms) => Date.parse(iso) + ms);
  const instants = fc.oneof(
    fc.integer({ min: 1.4e12, max: 2e12 }),
    aroundChange("2027-03-26T00:00:00Z"),
    aroundChange("2027-10-30T23:00:00Z"),
  );
  await fc.assert(
    fc.property(instants, (instant) => {
      const format = (pattern: string) => formatInTimeZone(instant, "Asia/Jerusalem", pattern);
      expect(Date.parse(toIsraelIso(instant))).toBe(instant - (instant % 1000));
      expect(toIsraelIso(instant).slice(0, 19)).toBe(format("yyyy-MM-dd'T'HH:mm:ss"));
      expect(isoDateOf(israelDayAt(instant))).toBe(format("yyyy-MM-dd"));
      expect(weekdayOf(israelDayAt(instant))).toBe(Number(format("i")) % 7);
    }),
    { seed: 1, numRuns: 500 },
  );
});
