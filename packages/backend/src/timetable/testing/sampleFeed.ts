import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { writeFeedZip } from "../../integrations/gtfs/writeFeedZip.ts";
import { importFeed } from "../importFeed.ts";
import { openTimetable } from "../openTimetable.ts";
import { FIRST_DATE, type TestFeed } from "./feedTables.ts";
import { scratchFolder } from "./testTimetable.ts";

/** A little of everything that the importer reads. */
export const SAMPLE_FEED: TestFeed = {
  days: 2,
  stops: [
    { code: "1", name: 'בי"ס בר לב/הרצל', street: "הרצל 12" },
    { code: "2", name: '"הגן" שלי' },
    { code: "3", name: "מסוף, צפון", city: "רמת גן" },
  ],
  routes: [
    {
      id: "10",
      headsign: "רמת גן_מסוף",
      calls: ["1", "2", "3"],
      departures: ["08:00", "24:30"],
      shape: [
        [-5, 0],
        [-40, 150],
        [-5, 300],
        [-5, 600],
      ],
    },
    { id: "11", number: "10", directionId: 1, calls: ["3", { stop: "2", pickup: false }, "1"] },
  ],
  translations: {
    'בי"ס בר לב/הרצל': { en: "Bar Lev School/Herzl" },
    "רמת גן_מסוף": { en: "Ramat Gan_Terminal" },
  },
};

/** Imports a zip of these members, or a file of these bytes. */
export async function importMembers(content: Parameters<typeof writeFeedZip>[1] | Buffer) {
  using folder = scratchFolder();
  const feedPath = join(folder.path, "feed.zip");
  const snapshotPath = join(folder.path, "timetable.sqlite");
  if (Buffer.isBuffer(content)) writeFileSync(feedPath, content);
  else await writeFeedZip(feedPath, content);
  const report = await importFeed({ feedPath, snapshotPath, now: Date.parse(FIRST_DATE) });
  return { report, timetable: openTimetable(snapshotPath) };
}

/** The bytes of a zip of these members. */
export async function zipOf(members: Parameters<typeof writeFeedZip>[1]): Promise<Buffer> {
  using folder = scratchFolder();
  await writeFeedZip(join(folder.path, "feed.zip"), members);
  return readFileSync(join(folder.path, "feed.zip"));
}
