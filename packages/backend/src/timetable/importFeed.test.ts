import { existsSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";

import { describe, expect, test } from "vitest";

import { FEED_LIMITS } from "../integrations/gtfs/limits.ts";
import { formatTable } from "../integrations/gtfs/writeFeedZip.ts";
import { FeedError, importFeed } from "./importFeed.ts";
import { openTimetable } from "./openTimetable.ts";
import { dayOfIsoDate } from "./serviceDays.ts";
import { feedTables } from "./testing/feedTables.ts";
import { importMembers, SAMPLE_FEED, zipOf } from "./testing/sampleFeed.ts";
import { DIALECTS, scratchFolder, writeTestFeed } from "./testing/testTimetable.ts";

const { members } = feedTables(SAMPLE_FEED);
const contentOf = async (feed) => {
  const { stops, lines, cities, paths, firstDay, lastDay } = (await importMembers(feed)).timetable;
  return { stops, lines, cities, paths, firstDay, lastDay };
};
const withRows = (table: string, change) => ({ ...members, [table]: change(members[table]) });
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const shuffled = (rows) => [2, 0, 1].flatMap((turn) => rows.filter((_, index) => index % 3 === turn));
const clean = await contentOf(members);

test("the report says what was taken, and progress only rises", async () => {
  using folder = scratchFolder();
  const feedPath = join(folder.path, "feed.zip");
  await writeTestFeed(feedPath, SAMPLE_FEED, "legacy");
  const fractions: number[] = [];
  const report = await importFeed({
    feedPath,
    snapshotPath: join(folder.path, "timetable.sqlite"),
    now: 0,
    onProgress: ({ fraction }) => fractions.push(fraction),
  });
  expect(report).toMatchObject({
    firstDate: "2027-01-03",
    lastDate: "2027-01-04",
    took: { stops: 3, lines: 2, runs: 2, trips: 6, shapes: 1, cities: 2 },
  });
  expect(report.skipped).toEqual({});
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

describe.each(DIALECTS)("the same timetable comes of a %s feed", (dialect) => {
  const tables = feedTables(SAMPLE_FEED, dialect).members;
  const texts = mapValues(tables, formatTable);
  const quoted = (values) => `${values.map((value) => `"${String(value).replaceAll('"', '""')}"`).join()}\n`;

  test.each(
    Object.entries({
      "as the Ministry writes it": tables,
      "with a BOM": mapValues(texts, (text) => `\uFEFF${text}`),
      "with LF": mapValues(texts, (text) => text.replaceAll("\r", "")),
      "with no last newline": mapValues(texts, (text) => text.trimEnd()),
      "with blank lines": mapValues(texts, (text) => `\r\n${text},,,\r\n\r\n \r\n`),
      "with a comma ending each row": mapValues(texts, (text) => text.replaceAll("\r", ",\r")),
      "with every field quoted": mapValues(tables, (rows) =>
        [Object.keys(rows[0]), ...rows.map(Object.values)].map(quoted).join(""),
      ),
      "with its columns reversed": mapValues(tables, (rows) =>
        rows.map((row) => Object.fromEntries(Object.entries(row).reverse())),
      ),
      "with its rows reversed": mapValues(tables, (rows) => rows.toReversed()),
      "with its rows shuffled": mapValues(tables, shuffled),
      "with each call listed twice": {
        ...tables,
        "stop_times.txt": [...tables["stop_times.txt"], ...tables["stop_times.txt"]],
      },
      "inside a folder, zipped on a Mac": Object.fromEntries(
        Object.entries(tables).flatMap(([name, rows]) => [
          [`gtfs/${name}`, rows],
          [`__MACOSX/gtfs/._${name}`, "\0\u0005"],
        ]),
      ),
    }),
  )("%s", async (_form, feed) => {
    expect(await contentOf(feed)).toEqual(clean);
  });
});

test("rows that straddle the reader's chunks are read whole", async () => {
  const departures = Array.from({ length: 1200 }, (_, minute) => `${Math.floor(minute / 60)}:${minute % 60}`);
  const calls = Array.from({ length: 40 }, (_, index) => String(index + 1));
  const { report } = await importMembers(
    feedTables({ days: 2, routes: [{ id: "1", calls, departures }] }).members,
  );
  expect([report.took.trips, report.took.runs, report.skipped]).toEqual([2400, 1, {}]);
});

describe("a feed that cannot be used names the cause", async () => {
  const { "stop_times.txt": _stopTimes, "calendar_dates.txt": _calendar, ...partial } = members;
  const zip = await zipOf(members);
  const declaringSize = (size: number) => {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.indexOf("PK\x01\x02") + 24);
    return bytes;
  };
  const wrongChecksum = Buffer.from(zip);
  wrongChecksum[wrongChecksum.indexOf("PK\x01\x02") + 16] ^= 1;

  test.each([
    [/not a zip file/, Buffer.from("<html>Maintenance</html>")],
    [/not a zip file/, Buffer.alloc(0)],
    [/cut short/, zip.subarray(0, -40)],
    [/agency.txt is damaged: its checksum/, wrongChecksum],
    [/agency.txt is damaged: it is larger/, declaringSize(10)],
    [/lacks stop_times.txt, calendar.txt or calendar_dates.txt/, partial],
    [/stops.txt twice/, { ...members, "old/stops.txt": members["stops.txt"] }],
    [
      /stops.txt has no stop_lat column/,
      withRows("stops.txt", (rows) => formatTable(rows).replace("stop_lat", "lat")),
    ],
    [/with commas between/, withRows("stops.txt", (rows) => formatTable(rows).replaceAll(",", ";"))],
    [
      /stops.txt is not UTF-8/,
      withRows("stops.txt", (rows) => Buffer.from(`\uFEFF${formatTable(rows)}`, "utf16le")),
    ],
    [
      /stop_times.txt is cut short, in line 19/,
      withRows("stop_times.txt", (rows) => formatTable(rows).slice(0, -12)),
    ],
    [/no calls for 4 of the 6 trips/, withRows("stop_times.txt", (rows) => rows.slice(0, 6))],
    [/stops.txt end in CR alone/, withRows("stops.txt", (rows) => formatTable(rows).replaceAll("\n", ""))],
    [/stops.txt is empty/, withRows("stops.txt", () => "")],
    [
      /no usable trip.*6 trips of an unknown service/,
      withRows("trips.txt", (rows) => rows.map((row) => ({ ...row, service_id: "x" }))),
    ],
    [
      /Line 5 of stops.txt is over the limit/,
      withRows("stops.txt", (rows) => formatTable(rows) + "x".repeat(3e6)),
    ],
    [
      /Line 5 of stops.txt is over the limit/,
      withRows("stops.txt", (rows) => `${formatTable(rows)}${",".repeat(500)}\n`),
    ],
    [
      /over 2000 calls/,
      withRows("stop_times.txt", ([row]) =>
        Array.from({ length: 2001 }, (_, stop_sequence) => ({ ...row, stop_sequence })),
      ),
    ],
    [/1001 members/, Object.fromEntries(Array.from({ length: 1001 }, (_, index) => [`${index}.txt`, ""]))],
  ])("%s", async (message, feed) => {
    const error = await importMembers(feed).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(FeedError);
    expect(error.message).toMatch(message);
  });

  test("a zip over the size limit is refused unread, and no snapshot is left", async () => {
    using folder = scratchFolder();
    const options = {
      feedPath: join(folder.path, "feed.zip"),
      snapshotPath: join(folder.path, "out"),
      now: 0,
    };
    writeFileSync(options.feedPath, "");
    truncateSync(options.feedPath, FEED_LIMITS.zipBytes + 1e6);
    await expect(importFeed(options)).rejects.toThrow("is 2,001 MB; the limit is 2,000 MB");
    expect(existsSync(options.snapshotPath)).toBe(false);
  });
});

test("a faulty row is left out and counted, and the rest is taken", async () => {
  const [stop] = members["stops.txt"];
  const [call] = members["stop_times.txt"];
  const { report } = await importMembers({
    ...members,
    "stops.txt": [
      ...members["stops.txt"],
      { ...stop, stop_id: 8, stop_lat: "" },
      { ...stop, stop_id: 9, stop_code: "" },
    ],
    "trips.txt": [...members["trips.txt"], { ...members["trips.txt"][0], trip_id: 1, route_id: 99 }],
    "stop_times.txt": [...members["stop_times.txt"], { ...call, stop_id: 8 }, { ...call, trip_id: 2 }],
  });
  expect(report.took).toMatchObject({ stops: 3, trips: 6 });
  expect(report.skipped).toEqual({
    "stops with no position": 1,
    "stops with no code": 1,
    "trips of an unknown route": 1,
    "calls at an unknown stop": 1,
    "calls of an unknown trip": 1,
  });
});

test("time never runs backwards, and an untimed call falls between its neighbours", async () => {
  const calls = [0, 1, 6, 4, 9].map((minute, index) => ({ stop: String(index + 1), minute }));
  const tables = feedTables({ days: 1, routes: [{ id: "1", calls }] }).members;
  Object.assign(tables["stop_times.txt"][1], { arrival_time: "", departure_time: "" });
  const { timetable } = await importMembers(tables);
  expect([...timetable.lines[0].runs[0].offsets]).toEqual([0, 180, 360, 360, 540]);
});

describe("a weekly calendar", () => {
  const weekly = (end_date: string) => ({
    ...members,
    "calendar.txt": `service_id,sunday,monday,tuesday,wednesday,thursday,friday,saturday,start_date,end_date
      20270103,1,0,0,0,0,1,0,20270103,${end_date}`,
    "calendar_dates.txt": "service_id,date,exception_type\n20270103,20270110,2\n20270103,20270112,1",
  });

  test("runs on its weekdays, with its exceptions", async () => {
    const { timetable } = await importMembers(weekly("20270116"));
    expect([...timetable.lines[0].runs[0].starts.keys()].sort((a, b) => a - b)).toEqual(
      ["2027-01-03", "2027-01-08", "2027-01-12", "2027-01-15"].map(dayOfIsoDate),
    );
  });

  test("with no end in sight is taken for a year", async () => {
    const { report } = await importMembers(weekly("20991231"));
    expect(report.lastDate).toBe("2028-01-02");
    expect(report.notes).toContainEqual(expect.stringContaining("longer than 366 days"));
  });
});

test("a snapshot of another version, or no snapshot, is refused by name", async () => {
  using folder = scratchFolder();
  const feedPath = join(folder.path, "feed.zip");
  const snapshotPath = join(folder.path, "timetable.sqlite");
  await writeTestFeed(feedPath, SAMPLE_FEED);
  await importFeed({ feedPath, snapshotPath, now: 0 });
  using database = new DatabaseSync(snapshotPath);
  database.exec("PRAGMA user_version = 2");
  expect(() => openTimetable(snapshotPath)).toThrow("its format is version 2, and this release reads 1");
  expect(() => openTimetable(feedPath)).toThrow("not a database");
});
