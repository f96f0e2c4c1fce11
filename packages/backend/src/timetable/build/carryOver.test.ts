import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { importFeed } from "../importFeed.ts";
import { openTimetable } from "../openTimetable.ts";
import { dayOfIsoDate } from "../serviceDays.ts";
import { scratchFolder, type TestFeed, writeTestFeed } from "../testing/testTimetable.ts";

/** Imports each feed over the one before, on its date. Text stands for a damaged snapshot. */
async function importInTurn(...steps: [today: string, feed: TestFeed | string][]) {
  using folder = scratchFolder();
  const feedPath = join(folder.path, "feed.zip");
  const snapshot = (step: number) => join(folder.path, `${step}.sqlite`);
  let report;
  for (const [step, [today, feed]] of steps.entries()) {
    if (typeof feed === "string") {
      writeFileSync(snapshot(step), feed);
      continue;
    }
    await writeTestFeed(feedPath, feed);
    const now = Date.parse(`${today}T04:00:00+02:00`);
    report = await importFeed({
      feedPath,
      snapshotPath: snapshot(step),
      previousPath: snapshot(step - 1),
      now,
    });
  }
  return { report, timetable: openTimetable(snapshot(steps.length - 1)) };
}

const line5 = (departure: string) => ({
  id: "5",
  headsign: "חולון_מסוף",
  calls: ["1", "2"],
  departures: [departure],
});

test("a feed that starts tomorrow keeps yesterday and today from the one before", async () => {
  const { report, timetable } = await importInTurn(
    ["2027-01-03", { routes: [line5("08:00")] }],
    ["2027-01-06", { firstDate: "2027-01-07", routes: [line5("09:00")] }],
  );
  const [run, ...others] = timetable.lineById("l-5").runs;
  const hoursOn = (date: string) =>
    [...timetable.startsOn(run, dayOfIsoDate(date))].map((start) => start / 3600);
  expect(["2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"].map(hoursOn)).toEqual([[], [8], [8], [9]]);
  expect(others).toEqual([]);
  expect(report.notes).toContain("Kept from the previous timetable: 2027-01-05, 2027-01-06.");
});

test("importing the same late feed twice loses nothing and doubles nothing", async () => {
  const late = { firstDate: "2027-01-07", routes: [line5("09:00")] };
  const { report } = await importInTurn(
    ["2027-01-03", { routes: [line5("08:00")] }],
    ["2027-01-06", late],
    ["2027-01-06", late],
  );
  expect([report.firstDate, report.took.trips]).toEqual(["2027-01-05", 12]);
});

test("a line and stop that the new feed drops last through their final day, and then go", async () => {
  const steps = [
    ["2027-01-03", { routes: [line5("08:00"), { id: "6", agency: "5", calls: ["1", "9"] }] }],
    ["2027-01-06", { firstDate: "2027-01-07", routes: [line5("08:00")] }],
    ["2027-01-08", { firstDate: "2027-01-08", routes: [line5("08:00")] }],
  ];
  const during = (await importInTurn(...steps.slice(0, 2))).timetable;
  expect(during.stopByCode("9").lines.map(({ line }) => [line.id, line.operator.name.en])).toEqual([
    ["l-6", "Dan"],
  ]);
  const after = (await importInTurn(...steps)).timetable;
  expect([after.stopByCode("9"), after.lineById("l-6")]).toEqual([undefined, undefined]);
});

test("a saved id opens its line after its own variant is withdrawn", async () => {
  const variant = (id: string) => ({ id, number: "5", calls: ["1", "2", "3"] });
  const { timetable } = await importInTurn(
    ["2027-01-03", { routes: [variant("1"), variant("2")] }],
    ["2027-02-01", { firstDate: "2027-02-01", routes: [variant("2"), variant("3")] }],
    ["2027-03-01", { firstDate: "2027-03-01", routes: [variant("3")] }],
  );
  expect(timetable.lineById("l-1").id).toBe("l-3");
});

test("a damaged previous timetable does not stop the import that replaces it", async () => {
  const { report } = await importInTurn(
    ["2027-01-03", "damaged"],
    ["2027-01-03", { routes: [line5("08:00")] }],
  );
  expect(report.took.lines).toBe(1);
  expect(report.notes).toContainEqual(expect.stringContaining("Nothing was carried over"));
});
