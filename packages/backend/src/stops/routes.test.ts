import { DEMO_CENTER } from "@transit/core";
import { expect, test } from "vitest";

import { DIALECTS, type TestFeed, testTimetable } from "../timetable/testing/testTimetable.ts";
import { timetableApi } from "../timetable/testing/timetableApi.ts";

const apiFor = async (feed: TestFeed, dialect?) =>
  timetableApi(await testTimetable({ days: 1, ...feed }, dialect));
const codesOf = (stops) => stops.map((stop) => stop.code);

async function linesAt(code: string, routes: TestFeed["routes"]) {
  return (await (await apiFor({ routes })).get(`/stops/${code}`)).lines;
}

test("all of 150 stops are returned, the closest first, wherever it is in the file", async () => {
  const stops = Array.from({ length: 151 }, (_, index) => ({
    code: `${index + 1}`,
    at: [0, 502 - index * 3],
  }));
  const api = await apiFor({ stops, routes: [{ id: "1", calls: codesOf(stops) }] });
  const found = await api.get("/stops", DEMO_CENTER);
  expect(codesOf(found)).toEqual(codesOf(stops.slice(1)).reverse());
  expect(found[0].distanceM).toBe(52);
});

test("atLeast reaches past the radius for the nearest stops, but not abroad", async () => {
  const stops = [1400, 5000, 19_000, 21_000].map((metres, index) => ({
    code: `${index + 1}`,
    at: [metres, 0],
  }));
  const api = await apiFor({ stops, routes: [{ id: "1", calls: codesOf(stops) }] });
  const distances = async (query) =>
    (await api.get("/stops", { ...DEMO_CENTER, ...query })).map((stop) => stop.distanceM);
  expect(await distances({})).toEqual([]);
  expect(await distances({ atLeast: 1 })).toEqual([1400]);
  expect(await distances({ atLeast: 5 })).toEqual([1400, 5000, 19_000]);
  expect(await distances({ atLeast: 5, lat: 37.98, lon: 23.73 })).toEqual([]);
});

test("atLeast never cuts a full radius short", async () => {
  const api = await apiFor({ routes: [{ id: "1", calls: ["1", "2", "3"] }] });
  expect(codesOf(await api.get("/stops", { ...DEMO_CENTER, atLeast: 1 }))).toEqual(["1", "2"]);
});

test("lines come in the order of the sign", async () => {
  const numbers = ["10", "2", "1א", "100", "18א", "18", "1"];
  const lines = await linesAt(
    "1",
    numbers.map((number, index) => ({ id: `${index}`, number, calls: ["1", "2"] })),
  );
  expect(lines.map((line) => line.shortName)).toEqual(["1", "1א", "2", "10", "18", "18א", "100"]);
});

test("three routes of one operator's 37 and another operator's 37 are two lines", async () => {
  const routes = ["3", "3", "3", "5"].map((agency, index) => ({
    id: `${index}`,
    agency,
    number: "37",
    calls: ["1", "2"],
  }));
  expect((await linesAt("1", routes)).map((line) => line.operatorName)).toEqual(["אגד", "דן"]);
});

test("a line is drop-off only where none of its trips can be boarded", async () => {
  const lines = await linesAt("2", [
    { id: "1", calls: ["1", "2"] },
    { id: "2", calls: ["1", { stop: "2", pickup: false }, "3"] },
    { id: "3", calls: ["2", "3", "2"] },
    { id: "4", calls: ["1", "2"], departures: ["08:00", "09:00"] },
    { id: "4", calls: ["1", "2", "3"] },
  ]);
  expect(lines.map((line) => line.dropOffOnly)).toEqual([true, true, false, false]);
});

test.each(DIALECTS)("a station and its platforms are one stop, at the station: %s", async (dialect) => {
  const stops = [
    { code: "7", key: "a", name: "רציף 1", parent: "hall", at: [40, 0] },
    { code: "7", key: "hall", name: "מסוף", isStation: true, at: [0, 0] },
    { code: "", key: "b", name: "רציף 2", parent: "hall", at: [80, 0] },
  ];
  const routes = [
    { id: "1", calls: ["a", "9"] },
    { id: "2", calls: ["b", "9"] },
    { id: "3", calls: ["hall", "9"] },
  ];
  expect(await (await apiFor({ stops, routes }, dialect)).get("/stops", DEMO_CENTER)).toMatchObject([
    { id: "s-7", name: "מסוף", distanceM: 0, bearing: null, lineRefs: ["l-1", "l-2", "l-3"] },
  ]);
});

test("a stop takes the mode of its lines", async () => {
  const routes = [3, 2, 0, 7, 715].map((type, index) => ({
    id: `${index}`,
    type,
    calls: [`${index + 1}`, "99"],
  }));
  const stops = await (await apiFor({ routes })).get("/stops", { ...DEMO_CENTER, radius: 2000 });
  expect(stops.filter((stop) => stop.code !== "99").map((stop) => stop.mode)).toEqual([
    "bus",
    "rail",
    "lightRail",
    "cable",
    "bus",
  ]);
});

test("a stop at which nothing calls is not nearby, but its code finds it", async () => {
  const api = await apiFor({ stops: [{ code: "5" }], routes: [{ id: "1", calls: ["1", "2"] }] });
  expect(codesOf(await api.get("/stops", DEMO_CENTER))).toEqual(["1"]);
  expect(await api.get("/stops/5")).toMatchObject({ lines: [], towards: null });
});

test.each(DIALECTS)(
  "names follow lang, and a nearby stop is the same stop as by its code: %s",
  async (dialect) => {
    const name = 'בי"ס \\ הגן/הרצל';
    const api = await apiFor(
      {
        stops: [{ code: "1", name, street: "הרצל 12" }],
        routes: [{ id: "1", calls: ["1", "2"] }],
        translations: { [name]: { en: "SCHOOL/HERZL" } },
      },
      dialect,
    );
    expect(await api.get("/stops/1", { lang: "en" })).toMatchObject({
      name: "School/Herzl",
      street: "Herzl",
      city: "Tel Aviv-Yafo",
    });
    const arabic = await api.get("/stops/1", { lang: "ar" });
    expect(arabic).toMatchObject({ name, city: "تل أبيب يافا", lines: [{ operatorName: "إيجد" }] });
    expect((await api.get("/stops", { ...DEMO_CENTER, lang: "ar" }))[0]).toEqual({ ...arabic, distanceM: 0 });
  },
);

test.each([
  ["021304", 200],
  ["٢١٣٠٤", 200],
  ["\u200f21304 ", 200],
  ["21305", 404],
  ["s-21304", 400],
  ["1234567", 400],
])("a code is read as it is typed: %s", async (code, status) => {
  const api = await apiFor({ routes: [{ id: "1", calls: ["21304", "2"] }] });
  expect((await api.request(`/stops/${encodeURIComponent(code)}`)).statusCode).toBe(status);
});
