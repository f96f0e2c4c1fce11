import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { writeFeedZip } from "../../integrations/gtfs/writeFeedZip.ts";
import { importFeed } from "../importFeed.ts";
import { openTimetable } from "../openTimetable.ts";
import type { Timetable } from "../types.ts";
import { type Dialect, feedTables, FIRST_DATE, type TestFeed } from "./feedTables.ts";

export { DIALECTS, pointAt } from "./feedTables.ts";
export type { Dialect, TestCall, TestFeed, TestRoute, TestStop } from "./feedTables.ts";

/** A temporary folder for `using`, removed when the block ends. */
export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), "transit-test-"));
  return { path, [Symbol.dispose]: () => rmSync(path, { recursive: true, force: true }) };
}

/** Writes the feed's zip, and beside it the side file if the dialect and the routes call for one. */
export async function writeTestFeed(path: string, feed: TestFeed, dialect?: Dialect): Promise<void> {
  const { members, sideRows } = feedTables(feed, dialect);
  await writeFeedZip(path, members);
  if (sideRows.length > 0) {
    await writeFeedZip(join(dirname(path), "RouteNetworksByDate.zip"), {
      "RouteNetworksByDate.txt": sideRows,
    });
  }
}

/** Imports a zip and opens the result, leaving no file behind. */
export async function timetableOfZip(feedPath: string, now = Date.parse(FIRST_DATE)): Promise<Timetable> {
  const folder = scratchFolder();
  try {
    const snapshotPath = join(folder.path, "timetable.sqlite");
    await importFeed({ feedPath, snapshotPath, now });
    return openTimetable(snapshotPath);
  } finally {
    folder[Symbol.dispose]();
  }
}

/** A described feed, through the real importer. */
export async function testTimetable(feed: TestFeed, dialect?: Dialect): Promise<Timetable> {
  const folder = scratchFolder();
  try {
    const feedPath = join(folder.path, "feed.zip");
    await writeTestFeed(feedPath, feed, dialect);
    return await timetableOfZip(feedPath, Date.parse(feed.firstDate ?? FIRST_DATE));
  } finally {
    folder[Symbol.dispose]();
  }
}

/** A real Ministry extract in the folder that REAL_FEEDS_DIR names; undefined when it is not set. */
export function realFeedPath(name: "yavne-2019.zip" | "ten-routes-2016.zip"): string | undefined {
  return process.env.REAL_FEEDS_DIR && join(process.env.REAL_FEEDS_DIR, name);
}
