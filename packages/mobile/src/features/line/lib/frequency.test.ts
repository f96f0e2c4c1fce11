import { expect, test } from "vitest";

import { barAt, clockTime, frequencyOn } from "./frequency";

/** Sunday's buckets from departures by service hour, where 24 is the hour after midnight. */
function sunday(departuresByHour: Record<number, number>) {
  return Object.entries(departuresByHour).map(([hour, departures]) => ({
    lineId: "l-1",
    weekday: 0,
    hour: Number(hour) % 24,
    departures,
    firstMin: Number(hour) * 60 + 5,
    lastMin: Number(hour) * 60 + 30,
  }));
}

const bandsOf = (departuresByHour: Record<number, number>) => frequencyOn(sunday(departuresByHour), 0)?.bands;

test("six departures in one hour are a headway of 10 minutes, whatever the band's empty hours", () => {
  expect(bandsOf({ 7: 6 })).toEqual([{ fromHour: 7, toHour: 10, departures: 6, headwayMin: 10 }]);
});

test("a band's headway is 60 over the mean of its served hours, to the minute", () => {
  expect(bandsOf({ 10: 6, 11: 3, 14: 4 })?.[0].headwayMin).toBe(14);
});

test("a headway is given from a mean of two departures an hour", () => {
  expect(bandsOf({ 7: 2, 8: 1, 15: 2 })?.map((band) => band.headwayMin)).toEqual([undefined, 30]);
});

test("every hour is in one band, and the evening's runs past midnight", () => {
  const everyHour = Object.fromEntries(Array.from({ length: 24 }, (_, hour) => [hour, 1]));
  expect(bandsOf(everyHour)?.map((band) => [band.fromHour, band.departures])).toEqual([
    [4, 3],
    [7, 3],
    [10, 5],
    [15, 4],
    [19, 9],
  ]);
});

test("a trip at 24:30 is in hour 0, after 23, and is its day's last", () => {
  const day = frequencyOn(sunday({ 5: 2, 23: 3, 24: 1 }), 0)!;
  expect(day.hours.slice(19, 21)).toEqual([
    { hour: 23, departures: 3 },
    { hour: 0, departures: 1 },
  ]);
  expect([clockTime(day.firstMin), clockTime(day.lastMin), day.departures]).toEqual(["05:05", "00:30", 6]);
});

test("a day with no departures has no frequency", () => {
  expect(frequencyOn(sunday({ 7: 6 }), 6)).toBeUndefined();
});

test("the current bar is on Israel's clock, and the small hours are the previous day's", () => {
  expect(barAt(Date.parse("2027-01-10T01:30:00+02:00"))).toEqual({ weekday: 6, hour: 1 });
  expect(barAt(Date.parse("2027-07-11T01:00:00Z"))).toEqual({ weekday: 0, hour: 4 });
});
