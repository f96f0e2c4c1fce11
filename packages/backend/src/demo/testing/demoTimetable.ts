import { join } from "node:path";

import { scratchFolder, timetableOfZip } from "../../timetable/testing/testTimetable.ts";
import { writeDemoFeed } from "../demoFeed.ts";

export const SUNDAY_MORNING = Date.parse("2027-01-03T08:00:00+02:00");

/** The demo network, through the real importer. */
export async function demoTimetable(now = SUNDAY_MORNING) {
  using folder = scratchFolder();
  const path = join(folder.path, "demo.zip");
  await writeDemoFeed(path, now);
  return await timetableOfZip(path, now);
}
