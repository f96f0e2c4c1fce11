import { DEMO_CENTER } from "@transit/core";
import { describe, expect, test } from "vitest";

import { DIALECTS, testTimetable } from "../timetable/testing/testTimetable.ts";
import { arrivalsApp, at, describeRow } from "./testing/arrivalsApp.ts";

async function serve(routes, now, feed = {}, dialect = undefined) {
  const timetable = await testTimetable({ routes, ...feed }, dialect);
  const { get, clock } = arrivalsApp(timetable, now);
  const board = async (code, query = "") => (await get(`/stops/s-${code}/arrivals${query}`)).json();
  const rows = async (code, query) => (await board(code, query)).map(describeRow);
  return { timetable, get, clock, board, rows };
}

const everyMinutes = (step, count) =>
  Array.from({ length: count }, (_, index) => `08:${String(index * step).padStart(2, "0")}`);

describe("a stop's board", () => {
  test.each(DIALECTS)("has the contract's fields, in the language asked for (%s)", async (dialect) => {
    const { get, timetable } = await serve(
      [
        {
          id: "5",
          agency: "5",
          headsign: "הבימה",
          calls: ["1", "2", "3"],
          departures: ["08:08:30", "10:00"],
        },
      ],
      at("08:00"),
      { translations: { הבימה: { en: "Habima" } } },
      dialect,
    );
    const response = await get("/stops/s-2/arrivals?lang=en");
    expect(response.json()).toEqual([
      {
        stopId: "s-2",
        lineId: timetable.lines[0].id,
        tripId: expect.any(String),
        scheduledAt: "2027-01-03T08:10:30+02:00",
        estimatedAt: null,
        isLive: false,
        minutesAway: 11,
        shortName: "5",
        operatorName: "Dan",
        destinationName: "Habima",
        mode: "bus",
        lastBeforeGap: false,
      },
    ]);
    expect(response.headers["x-live-status"]).toBe("off");
    expect(response.headers).not.toHaveProperty("x-next-departure");
  });

  test("runs from 2 minutes ago to 90 minutes ahead", async () => {
    const departures = ["07:57:59", "07:58", "09:30", "09:30:01"];
    const { board } = await serve([{ id: "5", calls: ["1", "2"], departures }], at("08:00"));
    expect((await board(1)).map((row) => row.minutesAway)).toEqual([-2, 90]);
  });

  test("holds the soonest 20, and keeps one line before it counts", async () => {
    const { rows, timetable } = await serve(
      [
        { id: "5", calls: ["1", "2"], departures: everyMinutes(2, 30) },
        { id: "9", calls: ["1", "3"], departures: ["08:01", "09:15"] },
      ],
      at("08:00"),
    );
    const all = await rows(1);
    expect([all.length, all[1], all.at(-1)]).toEqual([20, "9 08:01", "5 08:36"]);
    expect(await rows(1, `?line=${timetable.lineByRouteId("9").id}`)).toEqual(["9 08:01", "9 09:15"]);
  });

  test("offers neither a trip's last stop nor a call closed to boarding", async () => {
    const { rows } = await serve([{ id: "5", calls: ["1", { stop: "2", pickup: false }, "3"] }], at("08:00"));
    expect([await rows(1), await rows(2), await rows(3)]).toEqual([["5 08:00"], [], []]);
  });

  test("shows a loop leaving its first stop, and not coming back to it", async () => {
    const calls = ["1", "2", { stop: "1", minute: 20 }];
    const { rows, timetable } = await serve(
      [{ id: "5", calls, departures: ["07:43", "08:08"] }],
      at("08:00"),
    );
    expect(await rows(1)).toEqual(["5 08:08"]);
    expect(timetable.stopByCode("1").lines).toMatchObject([{ dropOffOnly: false }]);
  });

  test("has a Thursday-only call at 25:30 twenty minutes away on Friday at 01:10", async () => {
    const route = { id: "5", calls: ["1", "2"], departures: ["25:30"], weekdays: [4] };
    const { board, clock } = await serve([route], at("01:10", "2027-01-08"));
    expect(await board(1)).toMatchObject([{ minutesAway: 20, scheduledAt: "2027-01-08T01:30:00+02:00" }]);
    clock.now = at("01:10", "2027-01-07");
    expect(await board(1)).toEqual([]);
  });

  test("reaches into tomorrow's service day", async () => {
    const route = { id: "5", calls: ["1", "2"], departures: ["00:20"], dates: ["2027-01-04"] };
    expect(await (await serve([route], at("23:30"))).rows(1)).toEqual(["5 00:20"]);
  });

  test.each([
    ["2027-03-26", "+03:00"],
    ["2027-10-31", "+02:00"],
  ])("keeps 08:00 at 08:00 when the clocks change on %s", async (firstDate, offset) => {
    const now = Date.parse(`${firstDate}T07:50${offset}`);
    const { board } = await serve([{ id: "5", calls: ["1", "2"] }], now, { firstDate });
    expect(await board(1)).toMatchObject([
      { minutesAway: 10, scheduledAt: `${firstDate}T08:00:00${offset}` },
    ]);
  });

  test("lists two buses of one minute as two trips", async () => {
    const { board } = await serve(
      [{ id: "5", calls: ["1", "2"], departures: ["08:00", "08:00"] }],
      at("08:00"),
    );
    expect(new Set((await board(1)).map((row) => row.tripId)).size).toBe(2);
  });

  test("marks a line's last bus before a gap of three hours", async () => {
    const { board } = await serve(
      [
        { id: "5", calls: ["1", "2"], departures: ["08:00", "08:30", "11:30"] },
        { id: "9", calls: ["1", "3"], departures: ["08:10", "11:09"] },
      ],
      at("08:00"),
    );
    expect((await board(1)).filter((row) => row.lastBeforeGap).map(describeRow)).toEqual(["5 08:30"]);
  });

  test("when empty, says when the stop or the line next leaves, across a holiday", async () => {
    const { get, clock, timetable } = await serve(
      [
        { id: "5", calls: ["1", "2"], dates: ["2027-01-03", "2027-01-06"] },
        { id: "9", calls: ["1", "3"], dates: ["2027-01-09"] },
      ],
      at("12:00"),
    );
    const next = async (query = "") => (await get(`/stops/s-1/arrivals${query}`)).headers["x-next-departure"];
    expect(await next()).toBe("2027-01-06T08:00:00+02:00");
    expect(await next(`?line=${timetable.lineByRouteId("9").id}`)).toBe("2027-01-09T08:00:00+02:00");
    clock.now = at("12:00", "2027-01-09");
    expect(await next()).toBeUndefined();
  });

  test.each([
    ["/stops/s-99/arrivals", 404, "stop"],
    ["/stops/s-1/arrivals?line=l-99", 404, "line"],
    ["/stops/s-1/arrivals?lang=fr", 400, "lang"],
  ])("refuses %s", async (url, status, subject) => {
    const response = await (await serve([{ id: "5", calls: ["1", "2"] }], at("08:00"))).get(url);
    expect([response.statusCode, response.json().error.message]).toEqual([
      status,
      expect.stringContaining(subject),
    ]);
  });
});

describe("the departures of several stops", () => {
  const departuresAt = async (routes, stops) =>
    (await (await serve(routes, at("08:00"))).get(`/departures?stops=${stops}`)).json();

  test("are the soonest six, then the next one of each other running line", async () => {
    const [{ arrivals }] = await departuresAt(
      [
        { id: "5", calls: ["1", "2"], departures: everyMinutes(2, 30) },
        { id: "9", calls: ["1", "3"], departures: ["08:45", "09:00"] },
        { id: "7", calls: ["1", "4"], departures: ["07:59", "09:10"] },
        { id: "3", calls: ["1", "5"], departures: ["09:31"] },
      ],
      "s-1",
    );
    expect(arrivals.map(describeRow).join()).toBe(
      "7 07:59,5 08:00,5 08:02,5 08:04,5 08:06,5 08:08,9 08:45,7 09:10",
    );
  });

  test("hold only the line that runs today, not one that ended yesterday or starts next week", async () => {
    const { get } = await serve(
      [
        { id: "1", number: "A", calls: ["1", "2"] },
        { id: "2", number: "B", calls: ["1", "3"], dates: ["2027-01-03"] },
        { id: "3", number: "C", calls: ["1", "4"], dates: ["2027-01-11"] },
      ],
      at("07:50", "2027-01-04"),
    );
    expect((await get("/departures?stops=s-1")).json()[0].arrivals.map(describeRow)).toEqual(["A 08:00"]);
  });

  test("give an idle stop's next departure, and leave out unknown and repeated stops", async () => {
    const routes = [{ id: "5", calls: ["1", "2"], departures: ["12:00"] }];
    expect(await departuresAt(routes, "s-1,s-99,%20s-2,s-1,")).toEqual([
      { stopId: "s-1", arrivals: [], nextDeparture: "2027-01-03T12:00:00+02:00" },
      { stopId: "s-2", arrivals: [], nextDeparture: null },
    ]);
  });

  test("are for at most 20 stops", async () => {
    const ids = (length) => Array.from({ length }, (_, index) => `s-${index}`).join();
    const routes = [{ id: "5", calls: ["1", "2"] }];
    expect(await departuresAt(routes, ids(20))).toHaveLength(2);
    expect((await departuresAt(routes, ids(21))).error.message).toBe("stops: At most 20 ids");
  });
});

test("the next service around a point is each boarding stop's first departure after Shabbat", async () => {
  const routes = [
    { id: "5", calls: ["1", "2"], weekdays: [0, 1, 2, 3, 4, 5] },
    { id: "9", calls: ["1", "3", "2"], departures: ["19:30"], weekdays: [6] },
  ];
  const { get } = await serve(routes, at("18:00", "2027-01-08"));
  const response = await get(`/departures/next?lat=${DEMO_CENTER.lat}&lon=${DEMO_CENTER.lon}&radius=400`);
  expect(response.json()).toEqual([{ stopId: "s-1", at: "2027-01-09T19:30:00+02:00" }]);
});

test.each(["/stops/s-1/arrivals", "/departures?stops=s-1", "/departures/next?lat=32&lon=34.8"])(
  "%s is never cached, and carries the proxy's clock",
  async (url) => {
    const { headers } = await (await serve([{ id: "5", calls: ["1", "2"] }], at("08:00"))).get(url);
    expect(headers).toMatchObject({ "cache-control": "no-store", date: "Sun, 03 Jan 2027 06:00:00 GMT" });
  },
);
