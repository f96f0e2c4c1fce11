import * as fc from "fast-check";
import { expect, test } from "vitest";

import { formatTable } from "../integrations/gtfs/writeFeedZip.ts";
import { FeedError } from "./importFeed.ts";
import { DIALECTS, feedTables } from "./testing/feedTables.ts";
import { importMembers, SAMPLE_FEED, zipOf } from "./testing/sampleFeed.ts";
import { timetableApi } from "./testing/timetableApi.ts";

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 150) };

const ODD_TEXTS = ["", " ", '"', '""', ",", "\n", "\r", "\0", "_", "/", "__proto__", "א".repeat(500)];
const ODD_NUMBERS = [
  "0",
  "1",
  "2",
  "-1",
  "90",
  "-180",
  "0.0001",
  "1e308",
  "NaN",
  "2147483648",
  "9".repeat(30),
];
const ODD_IDS_AND_TIMES = ["5000", "1000", "00:00:00", "47:59:59", "99:99:99", "20270229", "20991231"];
const ODD_VALUES = [...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_IDS_AND_TIMES];

/** Either the feed is refused with a message, or everything in the timetable can be served. */
async function expectRefusalOrSoundTimetable(feed): Promise<void> {
  const result = await importMembers(feed).catch((error) => {
    if (!(error instanceof FeedError)) throw error;
  });
  if (!result) return;
  const api = timetableApi(result.timetable);
  for (const { code, lat, lon } of result.timetable.stops) {
    await api.get(`/stops/${code}`);
    await api.get("/stops", { lat, lon, atLeast: 5 });
    await api.get("/paths", { lat, lon });
  }
  for (const line of result.timetable.lines) {
    const path = `/lines/${encodeURIComponent(line.id)}`;
    const offsets = (await api.get(`${path}/route`)).stops.map((stop) => stop.plannedOffsetMin);
    expect(offsets).toEqual([0, ...offsets.slice(1)].sort((a, b) => a - b));
    await api.get(`${path}/frequency`);
  }
}

test.each(DIALECTS)("odd values anywhere in a %s feed cause no crash", async (dialect) => {
  const edit = fc.record({ table: fc.nat(), field: fc.nat(), value: fc.constantFrom(...ODD_VALUES) });
  await fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 8 }), async (edits) => {
      const tables = Object.entries(feedTables(SAMPLE_FEED, dialect).members).map(
        ([name, rows]) => [name, formatTable(rows).split(/(,|\r\n)/)] as const,
      );
      for (const { table, field, value } of edits) {
        const pieces = tables[table % tables.length][1];
        pieces[(field * 2) % (pieces.length + 1)] = value;
      }
      await expectRefusalOrSoundTimetable(
        Object.fromEntries(tables.map(([name, pieces]) => [name, pieces.join("")])),
      );
    }),
    RUNS,
  );
});

test("wrong bytes anywhere in the zip cause no crash", async () => {
  const zip = await zipOf(feedTables(SAMPLE_FEED).members);
  const edit = fc.tuple(fc.noBias(fc.nat(zip.length - 1)), fc.nat(255));
  await fc.assert(
    fc.property(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const damaged = Buffer.from(zip);
      for (const [at, byte] of edits) damaged[at] = byte;
      await expectRefusalOrSoundTimetable(damaged);
    }),
    RUNS,
  );
});
