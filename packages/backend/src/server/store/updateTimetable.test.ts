import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test, vi } from "vitest";

import { openTimetable } from "../../timetable/openTimetable.ts";
import { dayOfIsoDate } from "../../timetable/serviceDays.ts";
import { writeTestFeed } from "../../timetable/testing/testTimetable.ts";
import { feedOfLine, importLine, NOW, testFolder } from "../testing/fixtures.ts";
import { standInMinistry } from "../testing/standInMinistry.ts";
import { dataFolder } from "./dataFolder.ts";
import { updateTimetable } from "./updateTimetable.ts";

const TIDY_FOLDER = ["import.lock", "last-download.json", "timetable.sqlite"];

/** A data folder that holds line 1, downloaded. */
async function setUp() {
  const ministry = await standInMinistry(await feedOfLine("1"));
  const dataDir = testFolder();
  const { snapshot } = dataFolder(dataDir);
  const update = () => updateTimetable({ source: ministry.source, dataDir, now: NOW });
  const report = await update();
  const storedLine = () => openTimetable(snapshot).lines[0].shortName;
  return { ministry, dataDir, snapshot, update, report, storedLine };
}

test("an unchanged feed is not imported again, and a changed one is", async () => {
  const { ministry, dataDir, update, storedLine } = await setUp();
  expect(await update()).toBeUndefined();

  ministry.feed = await feedOfLine("2");
  await update();
  expect(storedLine()).toBe("2");
  expect(readdirSync(dataDir)).toEqual(TIDY_FOLDER);
});

test("the side file is used when it is there, and only noted when it is not", async () => {
  const { ministry, snapshot, update, report } = await setUp();
  expect(report.notes.join()).toContain("RouteNetworksByDate_10_Days.zip: the server answered 404");

  const folder = testFolder();
  await writeTestFeed(join(folder, "feed.zip"), {
    firstDate: "2027-01-04",
    routes: [
      { id: "1", number: "7", catalogue: "10007-1-#", calls: ["11", "12", "13"] },
      { id: "2", number: "7", catalogue: "10007-1-2", calls: ["21", "22", "23"] },
    ],
  });
  ministry.feed = readFileSync(join(folder, "feed.zip"));
  ministry.sideFile = readFileSync(join(folder, "RouteNetworksByDate.zip"));
  await update();
  // They share no stop, so only the catalogue can have made them one line.
  expect(openTimetable(snapshot).lines).toHaveLength(1);
});

test("a feed that starts tomorrow loses neither yesterday nor today", async () => {
  const { ministry, snapshot, update } = await setUp();
  ministry.feed = await feedOfLine("1", { firstDate: "2027-01-07" });
  await update();

  const timetable = openTimetable(snapshot);
  const tripsOn = (date) =>
    timetable.stopByCode("11").runs.flatMap((run) => [...timetable.startsOn(run, dayOfIsoDate(date))]).length;
  expect(["2027-01-05", "2027-01-06", "2027-01-07", "2027-01-16"].map(tripsOn)).toEqual([1, 1, 1, 1]);
});

test.each([
  ["webPage", /web page/],
  ["webPageCalledZip", /zip/],
  ["unavailable", /answered 503/],
  ["cutShort", /cut short/],
  ["cutShortSilently", /cut short/],
])("%s keeps the stored timetable, and the next attempt recovers", async (fault, cause) => {
  const { ministry, dataDir, update, storedLine } = await setUp();
  Object.assign(ministry, { feed: await feedOfLine("2"), fault });
  await expect(update()).rejects.toThrow(cause);
  expect(storedLine()).toBe("1");
  expect(readdirSync(dataDir)).toEqual(TIDY_FOLDER);

  ministry.fault = undefined;
  await update();
  expect(storedLine()).toBe("2");
});

test.each([
  [/no service after today/, { firstDate: "2026-12-01" }],
  [/has 2 stops; the last had 5/, { routes: [{ id: "2", calls: ["11", "12"] }] }],
])("a well-formed download that is plainly wrong is refused: %s", async (cause, feed) => {
  const { ministry, update, storedLine } = await setUp();
  ministry.feed = await feedOfLine("2", feed);
  await expect(update()).rejects.toThrow(cause);
  expect(storedLine()).toBe("1");
});

test.each([
  ["damaged", ({ snapshot }) => writeFileSync(snapshot, "damaged")],
  ["imported from a file", ({ dataDir }) => importLine("2", dataDir)],
])("a timetable that was %s does not pass for the last download", async (_how, replace) => {
  const folder = await setUp();
  await replace(folder);
  await folder.update();
  expect(folder.storedLine()).toBe("1");
});

test("a second import is refused at once, and leaves the first one's files alone", async () => {
  const { ministry, dataDir, update } = await setUp();
  ministry.fault = "stalled";
  update().catch(() => "ends when the stand-in closes");
  const workFiles = () => readdirSync(dataFolder(dataDir).workDir);
  await vi.waitFor(() => expect(workFiles()).toEqual(["feed.zip"]), 10_000);

  await expect(importLine("2", dataDir)).rejects.toThrow("Another import is running");
  expect(workFiles()).toEqual(["feed.zip"]);
});
