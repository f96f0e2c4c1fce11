import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** A data folder for a timetable that is only being tried, removed at the latest when the process ends. */
export function scratchData() {
  const path = mkdtempSync(join(tmpdir(), "transit-realtime-"));
  function remove() {
    process.off("exit", remove);
    rmSync(path, { recursive: true, force: true, maxRetries: 3 });
  }
  process.on("exit", remove);
  return { path, remove };
}
