import { statSync } from "node:fs";

import { openTimetable } from "../../timetable/openTimetable.ts";
import type { Timetable } from "../../timetable/types.ts";

const CHECK_EVERY_MS = 1000;

interface Listeners {
  onReplaced(timetable: Timetable): void;
  onUnreadable(error: unknown): void;
}

function fingerprint(path: string): string {
  const stat = statSync(path, { throwIfNoEntry: false });
  return `${stat?.ino}:${stat?.size}:${stat?.mtimeMs}`;
}

/** Opens a snapshot and follows its replacements. It polls, because file events miss shared disks. */
export function watchTimetable(path: string, { onReplaced, onUnreadable }: Listeners) {
  let seen = fingerprint(path);
  let timetable = openTimetable(path);

  const timer = setInterval(() => {
    try {
      const latest = fingerprint(path);
      if (latest === seen) return;
      seen = latest;
      timetable = openTimetable(path);
      onReplaced(timetable);
    } catch (error) {
      onUnreadable(error);
    }
  }, CHECK_EVERY_MS).unref();

  return { current: () => timetable, close: () => clearInterval(timer) };
}
