import { bearingBetween, DEMO_CENTER, metresBetween } from "@transit/core";
import { beforeAll, expect, test } from "vitest";

import { plannedBetween } from "../arrivals/plannedCalls.ts";
import { dayOfIsoDate, serviceDayStart } from "../timetable/serviceDays.ts";
import { coursesOf } from "./network/course.ts";
import { LINES } from "./network/lines.ts";
import { demoTimetable, SUNDAY_MORNING } from "./testing/demoTimetable.ts";

const SUNDAY = dayOfIsoDate("2027-01-03");
const HOUR_MS = 3_600_000;

let timetable;
let centre;
beforeAll(async () => {
  timetable = await demoTimetable();
  centre = timetable.stopByCode("21304");
});

const nearby = () => timetable.stopsWithin(DEMO_CENTER, 500).map(({ stop }) => stop);
const linesLeaving = (from) =>
  new Set(
    plannedBetween(timetable.callsAt(centre), from, from + HOUR_MS).map(
      ({ call }) => call.run.line.shortName,
    ),
  );

test("Herzl/Allenby stands on the centre, facing a stop of the same name", () => {
  expect(centre).toMatchObject({
    ...DEMO_CENTER,
    name: { en: "Herzl/Allenby" },
    city: { en: "Tel Aviv-Yafo" },
  });
  const facing = nearby()[1];
  expect([facing.code, facing.name]).toEqual(["21305", centre.name]);
  expect(facing.towards).not.toEqual(centre.towards);
});

test("it runs from yesterday for a year", () => {
  expect([timetable.firstDay, timetable.lastDay]).toEqual([SUNDAY - 1, SUNDAY + 363]);
});

test("about a hundred stops lie in three cities, ten or more of them near the centre", () => {
  expect(timetable.stops.length).toBeGreaterThan(90);
  expect(timetable.cities.map(({ name }) => name.en).sort()).toEqual([
    "Bat Yam",
    "Ramat Gan",
    "Tel Aviv-Yafo",
  ]);
  expect(nearby().length).toBeGreaterThanOrEqual(10);
});

test("every name is in all three languages", () => {
  const names = [
    ...timetable.stops.flatMap(({ name, street, city, towards }) => [name, street, city, towards]),
    ...timetable.lines.flatMap(({ origin, destination, operator }) => [origin, destination, operator.name]),
  ];
  expect(names.filter((name) => /\p{Script=Hebrew}/u.test(`${name?.en}${name?.ar}`))).toEqual([]);
});

test("the centre has eleven chips, two of them line 25 of different operators", () => {
  expect(centre.lines.map(({ line }) => line.shortName).join(" ")).toBe("1 5 18 18א 25 25 40 72 82 129 405");
  expect(new Set(centre.lines.slice(4, 6).map(({ line }) => line.operator)).size).toBe(2);
});

test("a light-rail station and a drop-off-only stop are near the centre", () => {
  expect(nearby().filter(({ mode }) => mode === "lightRail")).toMatchObject([{ code: "20706" }]);
  const dropOffOnly = nearby().filter(({ lines }) => lines.every((line) => line.dropOffOnly));
  expect(dropOffOnly.map(({ code }) => code)).toContain("21341");
});

test("line 40 crosses into Ramat Gan at its sixth stop, and leaves six times in Sunday's 07 hour", () => {
  const { line } = centre.lines.find(({ line }) => line.shortName === "40");
  expect(line.runs).toHaveLength(1);
  const [run] = line.runs;
  expect(run.stops.map(({ city }) => city.en)).toEqual([
    ...Array(5).fill("Tel Aviv-Yafo"),
    ...Array(4).fill("Ramat Gan"),
  ]);
  expect(run.starts.get(SUNDAY).filter((second) => Math.floor(second / 3600) === 7)).toHaveLength(6);
});

test("every line has a way back, but for the loop", () => {
  expect(timetable.lines.filter(({ opposite }) => !opposite).map(({ shortName }) => shortName)).toEqual([
    "100",
  ]);
});

test("something leaves the centre in every hour of the week, and most lines rest on Shabbat", () => {
  for (let hour = 0; hour < 7 * 24; hour++) {
    expect(linesLeaving(SUNDAY_MORNING + hour * HOUR_MS).size).toBeGreaterThan(0);
  }
  expect([...linesLeaving(serviceDayStart(SUNDAY + 6) + 12 * HOUR_MS)].sort()).toEqual(["1", "18"]);
});

test("every call is on the right-hand kerb of its line's path", () => {
  for (const { shape, calls } of LINES.flatMap(coursesOf)) {
    for (const { stop } of calls.slice(0, -1)) {
      const index = shape.findIndex((point) => metresBetween(point, stop) < 10);
      const turn = bearingBetween(shape[index], stop) - bearingBetween(shape[index], shape[index + 1]);
      expect((turn + 360) % 360).toBeCloseTo(90, 0);
    }
  }
});
