import { join } from "node:path";

import { openTimetable } from "../../timetable/openTimetable.ts";

/** The files of a data folder. Replicas need only the snapshot. */
export function dataFolder(dataDir: string) {
  return {
    snapshot: join(dataDir, "timetable.sqlite"),
    lastDownload: join(dataDir, "last-download.json"),
    lock: join(dataDir, "import.lock"),
    /** Downloads and the half-built snapshot. Inside the data folder, so that the last step is a rename. */
    workDir: join(dataDir, "import.tmp"),
  };
}

export function hasUsableTimetable(dataDir: string): boolean {
  try {
    openTimetable(dataFolder(dataDir).snapshot);
    return true;
  } catch {
    return false;
  }
}
