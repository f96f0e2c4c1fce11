import { updateTimetable } from "../server/store/updateTimetable.ts";
import type { ImportProgress, ImportReport } from "../timetable/importFeed.ts";
import { feedSource } from "./settings.ts";

const CLEAR_LINE = "\r\u001b[K";

/** One line that redraws itself on a terminal; elsewhere, a line for each step and each tenth. */
function progressPrinter() {
  const { isTTY } = process.stdout;
  const percentStep = isTTY ? 1 : 10;
  let shown = "";
  return {
    show({ step, fraction }: ImportProgress) {
      const percent = Math.floor((fraction * 100) / percentStep) * percentStep;
      const line = `${String(percent).padStart(3)}% ${step}`;
      if (line !== shown) process.stdout.write(isTTY ? CLEAR_LINE + line : `${line}\n`);
      shown = line;
    },
    clear() {
      if (isTTY) process.stdout.write(CLEAR_LINE);
    },
  };
}

function listCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([what, count]) => `${count.toLocaleString("en")} ${what}`)
    .join(", ");
}

function describeReport({ firstDate, lastDate, took, skipped, notes }: ImportReport): string {
  return [
    `Imported ${firstDate} to ${lastDate}: ${listCounts(took)}.`,
    `Skipped ${listCounts(skipped) || "nothing"}.`,
    ...notes,
  ].join("\n");
}

export async function importCommand(feed: string, dataDir: string): Promise<void> {
  const progress = progressPrinter();
  const update = { source: feedSource(feed), dataDir, now: Date.now(), onProgress: progress.show };
  const report = await updateTimetable(update).finally(progress.clear);
  console.log(report ? describeReport(report) : "The stored timetable is the newest there is.");
}
