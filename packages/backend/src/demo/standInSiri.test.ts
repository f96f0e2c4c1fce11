import { MINUTE_MS } from "@transit/core";
import { beforeAll, expect, onTestFinished, test } from "vitest";

import { arrivalsApp } from "../arrivals/testing/arrivalsApp.ts";
import { createLiveFeed } from "../integrations/siri/liveFeed.ts";
import { startStandInSiri } from "./standInSiri.ts";
import { demoTimetable, SUNDAY_MORNING } from "./testing/demoTimetable.ts";

let timetable;
beforeAll(async () => {
  timetable = await demoTimetable();
});

/** The arrival routes, the real client and the stand-in, on one stopped clock. */
async function connect({ at = SUNDAY_MORNING, key = undefined } = {}) {
  const now = () => at;
  const siri = await startStandInSiri({ timetable: () => timetable, now });
  const liveFeed = createLiveFeed({ key: key ?? siri.key, url: siri.url, requestsPerSecond: 500, now });
  onTestFinished(async () => {
    liveFeed.close();
    await siri.close();
  });
  const { get } = arrivalsApp(timetable, at, liveFeed);
  async function board(code = "21304") {
    const response = await get(`/stops/s-${code}/arrivals`);
    return { status: response.headers["x-live-status"], rows: response.json() };
  }
  return { siri, get, board };
}

const badges = (rows) => rows.map((row) => `${row.minutesAway} min ${row.isLive ? "live" : "scheduled"}`);

test("on an ordinary day every live bus matches a trip, at every stop, trains included", async () => {
  const { board } = await connect();
  const boards = await Promise.all(timetable.stops.map(({ code }) => board(code)));
  expect(new Set(boards.map(({ status }) => status))).toEqual(new Set(["ok"]));

  const live = boards.flatMap(({ rows }) => rows.filter((row) => row.isLive));
  expect(live.filter(({ tripId }) => tripId.startsWith("live"))).toEqual([]);
  expect(new Set(live.map(({ mode }) => mode))).toEqual(new Set(["bus", "lightRail", "rail"]));
  const lateMinutes = live.map(
    (row) => (Date.parse(row.estimatedAt) - Date.parse(row.scheduledAt)) / MINUTE_MS,
  );
  expect(new Set(lateMinutes)).toEqual(new Set([0, 1, 2, 3, 4]));
});

test("a script gives one live bus 4 minutes away and a scheduled one 12 minutes away", async () => {
  const at = Date.parse("2027-01-09T12:23:00+02:00");
  const { siri, board } = await connect({ at });
  siri.scripts.set("21304", [{ at: at + 4 * MINUTE_MS }, { at: at + 12 * MINUTE_MS, state: "planned" }]);
  expect(badges((await board()).rows).slice(0, 2)).toEqual(["4 min live", "12 min scheduled"]);
});

test("a scripted silent bus stays scheduled, and a cancelled one goes", async () => {
  const { siri, board } = await connect();
  const { get } = arrivalsApp(timetable, SUNDAY_MORNING);
  const [cancelled, silent, ...rest] = (await get("/stops/s-21304/arrivals")).json();
  siri.scripts.set("21304", [
    { at: Date.parse(cancelled.scheduledAt), line: cancelled.shortName, state: "cancelled" },
    { at: Date.parse(silent.scheduledAt) + MINUTE_MS, line: silent.shortName, state: "silent" },
  ]);
  expect((await board()).rows.slice(0, -1)).toEqual([silent, ...rest]);
});

test.each([
  ["a server error", { fault: "serverError" }],
  ["a web page", { fault: "webPage" }],
  ["a reply cut short", { fault: "cutShort" }],
  ["a dropped connection", { fault: "hangUp" }],
  ["a slow reply", { delayMs: 600_000 }],
  ["a refused key", {}, "wrong"],
])("%s gives the timetable, marked down", async (_, controls, key) => {
  const { siri, board } = await connect({ key });
  Object.assign(siri, controls);
  const planned = (await arrivalsApp(timetable, SUNDAY_MORNING).get("/stops/s-21304/arrivals")).json();
  expect(await board()).toEqual({ status: "down", rows: planned });
});

test("a stop that the service does not know leaves its neighbours live", async () => {
  const { siri, get } = await connect();
  const batches = [];
  siri.onRequest = (codes) => batches.push(codes.join());
  siri.unknownCodes.add("21305");
  const response = await get("/departures?stops=s-21304,s-21305");
  expect(response.json().map(({ arrivals }) => arrivals.some((row) => row.isLive))).toEqual([true, false]);
  expect([response.headers["x-live-status"], batches]).toEqual(["ok", ["21304,21305", "21304"]]);
});
