import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { scratchFolder, testTimetable, timetableOfZip, writeTestFeed } from "../testing/testTimetable.ts";

const north = ["1", "2", "3", "4"];
const south = ["14", "13", "12", "11"];
const stops = [
  ...north.map((code, index) => ({ code, at: [10, index * 900] })),
  ...south.map((code, index) => ({ code, at: [-10, (3 - index) * 900] })),
  ...["21", "22"].map((code, index) => ({ code, at: [50_000, index * 900], city: "אילת" })),
];
const twice = ["08:00", "09:00"];

// As with line 480, the way back is the Ministry's direction 3, so both have direction_id 0.
const routes = [
  { id: "100", number: "1", catalogue: "10001-1-#", calls: north, departures: twice },
  { id: "101", number: "1", catalogue: "10001-1-2", calls: north.slice(0, 3) },
  { id: "102", number: "1", catalogue: "10001-3-#", calls: south },
  { id: "200", number: "1", catalogue: "20001-1-#", calls: ["21", "22"] },
  { id: "300", number: "1א", catalogue: "30001-1-#", calls: north },
  { id: "400", number: "1", agency: "5", catalogue: "40001-3-#", calls: [...north, ...south, "1"] },
  { id: "900", type: 2, headsign: "611", calls: ["1", "4"] },
  { id: "901", type: 2, headsign: "613", calls: ["1", "2", "4"], departures: twice },
  { id: "902", type: 2, headsign: "612", calls: ["4", "1"] },
];
const uncatalogued = routes.map((route) => ({ ...route, catalogue: undefined }));

describe.each([
  ["the legacy format", routes, "legacy"],
  ["the ten-day format", routes, "tenDay"],
  ["no side file", uncatalogued, "tenDay"],
  [
    "a side file that lacks some routes",
    routes.map((route, index) => (index % 3 ? uncatalogued[index] : route)),
    "tenDay",
  ],
])("with %s", async (_source, feedRoutes, dialect) => {
  const timetable = await testTimetable({ stops, routes: feedRoutes }, dialect);

  test("variants fold into one line; another city's, letter's or operator's line does not", () => {
    expect(timetable.lines.map((line) => line.id)).toEqual([
      "l-100",
      "l-102",
      "l-200",
      "l-400",
      "l-300",
      "l-rail-1-4",
      "l-rail-4-1",
    ]);
  });

  test("any variant's id leads to the line", () => {
    expect([timetable.lineById("l-101").id, timetable.lineByRouteId("101").id]).toEqual(["l-100", "l-100"]);
  });

  test("the way back is found whatever its direction_id, and a loop has none", () => {
    const opposites = ["l-100", "l-102", "l-200", "l-400", "l-rail-1-4"].map(
      (id) => timetable.lineById(id).opposite?.id,
    );
    expect(opposites).toEqual(["l-102", "l-100", undefined, undefined, "l-rail-4-1"]);
  });

  test("a train goes by its end stations, never by its route id or its headsign", () => {
    const train = timetable.lineById("l-rail-1-4");
    expect(train.runs.map((run) => [run.trainNumber, run.destination.he])).toEqual([
      ["613", "תחנה 4"],
      ["611", "תחנה 4"],
    ]);
    expect(timetable.lineById("l-900")).toBeUndefined();
  });
});

test.each(["legacy", "tenDay"])("the catalogue joins variants that share few stops: %s", async (dialect) => {
  const school = { id: "103", number: "1", catalogue: "10001-1-ת", calls: ["21", "22"] };
  const timetable = await testTimetable({ stops, routes: [routes[0], school] }, dialect);
  expect(timetable.lineById("l-103").id).toBe("l-100");
});

test("without a catalogue, a way back by other streets is known by its ends", async () => {
  const detour = ["31", "32", "33"].map((code, index) => ({ code, at: [1000, 2000 - index * 600] }));
  const back = { id: "102", number: "1", calls: ["14", "31", "32", "33", "11"] };
  const out = { id: "100", number: "1", calls: ["1", "41", "2", "42", "3", "4"] };
  const between = ["41", "42"].map((code, index) => ({ code, at: [10, 450 + index * 900] }));
  const timetable = await testTimetable({ stops: [...stops, ...detour, ...between], routes: [out, back] });
  expect(timetable.lineById("l-100").opposite.id).toBe("l-102");
});

test("a damaged side file costs only the catalogue", async () => {
  using folder = scratchFolder();
  await writeTestFeed(join(folder.path, "feed.zip"), { stops, routes });
  writeFileSync(join(folder.path, "RouteNetworksByDate.zip"), "<html>");
  expect((await timetableOfZip(join(folder.path, "feed.zip"))).lines).toHaveLength(7);
});
