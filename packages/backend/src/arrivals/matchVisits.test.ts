import { beforeAll, describe, expect, test } from "vitest";

import { testTimetable } from "../timetable/testing/testTimetable.ts";
import { arrivalsApp, at, describeRow } from "./testing/arrivalsApp.ts";

let timetable;
beforeAll(async () => {
  const later = (stop, minute) => ({ stop, minute });
  timetable = await testTimetable({
    stops: [{ code: "3", name: "הבימה" }],
    routes: [
      {
        id: "5",
        calls: ["1", later("2", 10), later("3", 20)],
        departures: ["06:00", "08:00", "08:04", "08:30"],
      },
      { id: "6", calls: ["10", "11"], departures: ["08:10", "08:10"] },
      { id: "7", calls: ["20", later("21", 5), later("22", 10), later("21", 15), later("20", 20)] },
      { id: "8", calls: ["30", later("31", 30), later("32", 40)], departures: ["23:50", "24:10"] },
      { id: "900", type: 2, headsign: "417", calls: ["40", later("41", 10), later("42", 20)] },
    ],
  });
});

/** A live bus of line 5 on its way to stop 2, unless the test says otherwise. */
function visit(start, expected, overrides = {}) {
  return {
    routeId: "5",
    operatorId: "3",
    shortName: "5",
    trainNumber: null,
    vehicleId: `bus of ${start}`,
    destinationCode: "3",
    startsAt: at(start),
    order: 2,
    expectedAt: at(expected),
    reportedAt: at("08:00"),
    state: "live",
    ...overrides,
  };
}

function get(url, visits, now = at("08:00")) {
  return arrivalsApp(timetable, now, { visitsAt: async (codes) => codes.map(() => visits) }).get(url);
}

const board = async (visits, code = 2, now = undefined) =>
  (await get(`/stops/s-${code}/arrivals`, visits, now)).json();
const rows = async (...args) => (await board(...args)).map(describeRow);
const TIMETABLE = ["5 08:10", "5 08:14", "5 08:40"];

describe("one bus is one row", () => {
  test("a live 08:13 replaces its timetabled 08:10, under the same trip id", async () => {
    const [live, ...rest] = await board([visit("08:00", "08:13")]);
    expect([live, ...rest].map(describeRow)).toEqual(["5 08:10 live 08:13", "5 08:14", "5 08:40"]);
    expect(live).toMatchObject({ isLive: true, minutesAway: 13, tripId: (await board([]))[0].tripId });
  });

  test("two real buses at 08:13 are two rows", async () => {
    expect(await rows([visit("08:00", "08:13"), visit("08:04", "08:13")])).toEqual([
      "5 08:10 live 08:13",
      "5 08:14 live 08:13",
      "5 08:40",
    ]);
  });

  test("a second bus on one departure is an extra, and does not hide the next trip", async () => {
    const found = await board([visit("08:00", "08:13"), visit("08:00", "08:13", { vehicleId: "extra" })]);
    expect(found.map(describeRow)).toEqual([
      "5 08:10 live 08:13",
      "5 08:10 live 08:13",
      "5 08:14",
      "5 08:40",
    ]);
    expect(new Set(found.map((row) => row.tripId)).size).toBe(4);
  });

  test("a vehicle listed twice counts by its freshest report", async () => {
    const older = visit("08:00", "08:11", { reportedAt: at("07:58") });
    expect(await rows([older, visit("08:00", "08:13")])).toEqual([
      "5 08:10 live 08:13",
      "5 08:14",
      "5 08:40",
    ]);
  });

  test("a trip also listed with a silent vehicle is the live one's", async () => {
    const silent = visit("08:00", "08:11", { state: "planned", vehicleId: "silent" });
    expect(await rows([silent, visit("08:00", "08:13")])).toEqual([
      "5 08:10 live 08:13",
      "5 08:14",
      "5 08:40",
    ]);
  });

  test("two trips of one minute are paired one to one", async () => {
    expect(await rows([visit("08:10", "08:12", { routeId: "6", order: 1 })], 10)).toEqual([
      "6 08:10",
      "6 08:10 live 08:12",
    ]);
  });

  test("a revised departure takes the nearest trip that no other visit has", async () => {
    const echo = visit("08:04", "08:14", { state: "planned" });
    expect(await rows([visit("08:03", "08:15")])).toEqual(["5 08:10", "5 08:14 live 08:15", "5 08:40"]);
    expect(await rows([visit("08:03", "08:15"), echo])).toEqual(["5 08:14", "5 08:10 live 08:15", "5 08:40"]);
  });

  test("a variant newer than the timetable is matched by operator, number and destination", async () => {
    expect((await rows([visit("08:30", "08:42", { routeId: "555" })])).slice(2)).toEqual([
      "5 08:40 live 08:42",
    ]);
  });

  test("a trip that left after midnight is found on yesterday's service day", async () => {
    const night = (clock) => at(clock, "2027-01-04");
    const late = visit("08:00", "08:00", {
      routeId: "8",
      startsAt: night("00:10"),
      expectedAt: night("00:45"),
    });
    expect(await rows([late], 31, night("00:30"))).toEqual(["8 00:40 live 00:45"]);
  });

  test("a train is matched by its number, even if its route id is a bus's", async () => {
    const train = visit("07:45", "08:17", { trainNumber: "417", operatorId: "2", shortName: "" });
    expect(await board([train], 41)).toMatchObject([
      { mode: "rail", minutesAway: 17, scheduledAt: "2027-01-03T08:10:00+02:00" },
    ]);
  });
});

describe("the live feed corrects the timetable", () => {
  test("a bus two hours late still appears", async () => {
    expect(await rows([visit("06:00", "08:05")])).toEqual(["5 06:10 live 08:05", ...TIMETABLE]);
  });

  test("a bus expected outside the window leaves the board", async () => {
    expect(await rows([visit("08:00", "07:57"), visit("08:30", "09:31")])).toEqual(["5 08:14"]);
  });

  test("a cancelled trip goes, and the bus before it becomes the last", async () => {
    const found = await board([visit("08:30", "08:40", { state: "cancelled" })]);
    expect(found.map((row) => [describeRow(row), row.lastBeforeGap])).toEqual([
      ["5 08:10", false],
      ["5 08:14", true],
    ]);
  });

  test("a cancellation is never applied to a trip that is merely close", async () => {
    expect(await rows([visit("08:31", "08:41", { state: "cancelled" })])).toEqual(TIMETABLE);
  });

  test("an echo or a silent vehicle leaves the row scheduled, and adds none", async () => {
    const planned = { state: "planned" };
    expect(await rows([visit("08:00", "08:25", planned), visit("08:15", "08:25", planned)])).toEqual(
      TIMETABLE,
    );
  });

  test("an empty board points at a bus delayed past the window", async () => {
    const { headers } = await get("/stops/s-2/arrivals", [visit("08:30", "10:20")], at("08:30"));
    expect(headers["x-next-departure"]).toBe("2027-01-03T10:20:00+02:00");
  });
});

describe("a live bus that matches no trip", () => {
  test("gets its own row, planned from its own start", async () => {
    expect(await rows([visit("08:15", "08:27")])).toEqual([
      "5 08:10",
      "5 08:14",
      "5 08:25 live 08:27",
      "5 08:40",
    ]);
  });

  test("is described by the live feed when its line is unknown", async () => {
    const [row] = await board([visit("07:50", "08:02", { routeId: "777", shortName: "77" })]);
    expect(row).toMatchObject({
      shortName: "77",
      operatorName: "אגד",
      destinationName: "הבימה",
      isLive: true,
    });
    expect(row.lastBeforeGap).toBe(false);
  });

  test("gets none where it ends, and nor does one that matches", async () => {
    const ending = [{}, { startsAt: at("07:30") }, { routeId: "777", shortName: "77" }];
    const visits = ending.map((overrides) => visit("08:00", "08:20", { order: 3, ...overrides }));
    expect(await rows(visits, 3)).toEqual([]);
  });
});

describe("on a loop", () => {
  const loop = (expected, order) => visit("08:00", expected, { routeId: "7", order });

  test("the order says which call a visit is", async () => {
    expect(await rows([loop("08:14", 2)], 21)).toEqual(["7 08:05 live 08:14", "7 08:15"]);
  });

  test("with no order, the time does", async () => {
    expect(await rows([loop("08:14", null)], 21)).toEqual(["7 08:05", "7 08:15 live 08:14"]);
  });

  test("the bus coming home is not offered", async () => {
    expect(await rows([loop("08:22", 5)], 20, at("08:10"))).toEqual([]);
  });
});

test.each([
  [[], "ok"],
  [undefined, "down"],
])("with %j from the live feed, the timetable stands and the status is %s", async (visits, status) => {
  const one = await get("/stops/s-2/arrivals", visits);
  const several = await get("/departures?stops=s-2", visits);
  expect([one.json(), several.json()[0].arrivals].map((found) => found.map(describeRow))).toEqual([
    TIMETABLE,
    TIMETABLE,
  ]);
  expect([one, several].map(({ headers }) => headers["x-live-status"])).toEqual([status, status]);
});

test("a stop's board asks the live feed ahead of nearby stops", async () => {
  const asked = [];
  const app = arrivalsApp(timetable, at("08:00"), {
    visitsAt: async (...request) => (asked.push(request), []),
  });
  await app.get("/stops/s-2/arrivals");
  await app.get("/departures?stops=s-1,s-2");
  expect(asked).toEqual([
    [["2"], "board"],
    [["1", "2"], "nearby"],
  ]);
});
