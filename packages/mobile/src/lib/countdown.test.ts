import { expect, test } from "vitest";

import { countDown } from "./countdown";

const SENT_MS = Date.parse("2027-01-06T08:00:00+02:00");

const after = (seconds) => new Date(SENT_MS + seconds * 1000).toISOString();
const scheduled = (seconds) => ({ scheduledAt: after(seconds), estimatedAt: null, isLive: false });
const live = (seconds, planned) => ({
  scheduledAt: after(planned),
  estimatedAt: after(seconds),
  isLive: true,
});

/** The board as a rider reads it, some seconds after the reply came. */
function boardAt(ageS, arrivals, { clockSkewMs = 0, ...context } = {}) {
  const receivedAtMs = SENT_MS - clockSkewMs;
  return countDown(
    arrivals,
    { receivedAtMs, clockSkewMs },
    { nowMs: receivedAtMs + ageS * 1000, isOffline: false, refreshFailed: false, ...context },
  )?.map(({ minutesAway, isLive }) => `${minutesAway} ${isLive ? "live" : "scheduled"}`);
}

test("minutes round up from the estimate and tick between refreshes", () => {
  const arrivals = [scheduled(720), live(200, 900)];
  expect(boardAt(0, arrivals)).toEqual(["4 live", "12 scheduled"]);
  expect(boardAt(20, arrivals)).toEqual(["3 live", "12 scheduled"]);
});

test("an arrival goes once it is over two minutes past", () => {
  expect(boardAt(20, [scheduled(-100)])).toEqual(["-2 scheduled"]);
  expect(boardAt(21, [scheduled(-100)])).toEqual([]);
});

test.each([600_000, -600_000])("a phone whose clock is off by %i ms counts on the proxy's", (clockSkewMs) => {
  expect(boardAt(10, [live(240, 240)], { clockSkewMs })).toEqual(["4 live"]);
});

test("a tick from just before the reply adds no minute", () => {
  expect(boardAt(-4, [scheduled(240)])).toEqual(["4 scheduled"]);
});

test("an old reply is hidden while a new one is on its way, and so is one from the future", () => {
  expect(boardAt(45, [live(600, 600)])).toEqual(["10 live"]);
  expect(boardAt(46, [live(600, 600)])).toBeUndefined();
  expect(boardAt(-3600, [live(600, 600)])).toBeUndefined();
});

test("when refreshes fail, an old reply gives its timetable times until they run out", () => {
  const arrivals = [live(240, 900), scheduled(720)];
  expect(boardAt(60, arrivals, { refreshFailed: true })).toEqual(["11 scheduled", "14 scheduled"]);
  expect(boardAt(1200, arrivals, { refreshFailed: true })).toBeUndefined();
});

test("offline nothing is live, and no time is still on screen at 30 s", () => {
  expect(boardAt(25, [live(240, 625)], { isOffline: true })).toEqual(["10 scheduled"]);
  expect(boardAt(26, [live(240, 625)], { isOffline: true })).toBeUndefined();
});
