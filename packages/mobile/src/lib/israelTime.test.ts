import { expect, test } from "vitest";

import { daysUntil, readWallClock, wallClockAt } from "./israelTime";

test("a proxy's time reads as it is written, with Sunday as 0", () => {
  expect(readWallClock("2027-01-10T00:30:00+02:00")).toEqual({
    date: "2027-01-10",
    weekday: 0,
    hour: 0,
    time: "00:30",
  });
});

test.each([
  ["2027-01-09T22:30:00Z", "2027-01-10", "00:30"],
  ["2027-03-25T23:59:00Z", "2027-03-26", "01:59"],
  ["2027-03-26T00:00:00Z", "2027-03-26", "03:00"],
  ["2027-10-30T22:30:00Z", "2027-10-31", "01:30"],
  ["2027-10-30T23:30:00Z", "2027-10-31", "01:30"],
])("%s is %s at %s in Israel", (instant, date, time) => {
  expect(wallClockAt(Date.parse(instant))).toMatchObject({ date, time });
});

test.each([
  ["2027-01-09T00:05:00+02:00", "2027-01-09T23:55:00+02:00", 0],
  ["2027-01-09T23:55:00+02:00", "2027-01-10T00:05:00+02:00", 1],
  ["2027-03-25T23:00:00+02:00", "2027-03-27T00:10:00+03:00", 2],
])("days are Israel's calendar days: from %s to %s is %i", (now, departure, days) => {
  expect(daysUntil(departure, Date.parse(now))).toBe(days);
});
