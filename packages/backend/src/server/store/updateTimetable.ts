import { closeSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from "node:fs";
import { join } from "node:path";

import { downloadZip, type FeedAddresses, NETWORKS_FILE_NAME } from "../../integrations/gtfs/download.ts";
import { FeedError, importFeed, type ImportProgress, type ImportReport } from "../../timetable/importFeed.ts";
import { isoDateOf, israelDayAt } from "../../timetable/serviceDays.ts";
import { dataFolder, hasUsableTimetable } from "./dataFolder.ts";
import { lockForImport } from "./importLock.ts";
import { type LastDownload, readLastDownload, writeLastDownload } from "./lastDownload.ts";

interface Update {
  /** A zip's path, or where to download one. */
  source: string | FeedAddresses;
  dataDir: string;
  now: number;
  onProgress?: (progress: ImportProgress) => void;
}

/**
 * Replaces a data folder's timetable, or returns nothing when the server has no newer feed. The stored one
 * is touched only by the final rename, so a failure or a kill at any point leaves it as it was.
 */
export async function updateTimetable(update: Update): Promise<ImportReport | undefined> {
  const { source, dataDir } = update;
  const { workDir } = dataFolder(dataDir);
  const clearWorkDir = () => rmSync(workDir, { recursive: true, force: true });

  mkdirSync(dataDir, { recursive: true });
  const lock = lockForImport(dataDir);
  try {
    clearWorkDir();
    mkdirSync(workDir);
    return await (typeof source === "string" ? importFile(source, update) : importDownload(source, update));
  } finally {
    clearWorkDir();
    lock.release();
  }
}

async function importFile(feedPath: string, update: Update, check?: (report: ImportReport) => void) {
  const { snapshot, lastDownload, workDir } = dataFolder(update.dataDir);
  const draft = join(workDir, "draft.sqlite");
  const report = await importFeed({
    feedPath,
    snapshotPath: draft,
    previousPath: snapshot,
    now: update.now,
    onProgress: update.onProgress,
  });
  check?.(report);

  flushToDisk(draft);
  rmSync(lastDownload, { force: true });
  renameSync(draft, snapshot);
  return report;
}

async function importDownload({ feedUrl, networksUrl }: FeedAddresses, update: Update) {
  const { lastDownload, workDir } = dataFolder(update.dataDir);
  const stored = readLastDownload(lastDownload);
  const last = stored?.url === feedUrl && hasUsableTimetable(update.dataDir) ? stored : undefined;

  const feedPath = join(workDir, "feed.zip");
  const edition = await downloadZip({
    url: feedUrl,
    path: feedPath,
    known: last?.edition,
    onProgress: (fraction) => update.onProgress?.({ step: "download", fraction }),
  });
  if (!edition) return undefined;

  const notes = await downloadSideFile(networksUrl, join(workDir, NETWORKS_FILE_NAME));
  const report = await importFile(
    feedPath,
    update,
    (built) => last && refuseIfWorse(built, last, update.now),
  );
  writeLastDownload(lastDownload, { url: feedUrl, edition, stops: report.took.stops });
  return { ...report, notes: [...notes, ...report.notes] };
}

/** The feed works without its side file, so a failure here is only a note. */
async function downloadSideFile(url: string, path: string): Promise<string[]> {
  try {
    await downloadZip({ url, path });
    return [];
  } catch (error) {
    rmSync(path, { force: true });
    return [(error as Error).message];
  }
}

/** Nobody watches the nightly download, so a well-formed feed that is plainly wrong is caught here. */
function refuseIfWorse({ lastDate, took }: ImportReport, last: LastDownload, now: number): void {
  const override = "To use it anyway, import it from a file.";
  if (lastDate <= isoDateOf(israelDayAt(now))) {
    throw new FeedError(`The downloaded feed has no service after today. ${override}`);
  }
  if (took.stops < last.stops / 2) {
    throw new FeedError(
      `The downloaded feed has ${took.stops} stops; the last had ${last.stops}. ${override}`,
    );
  }
}

/** Without this, a power cut just after the rename could leave a name with no contents. */
function flushToDisk(path: string): void {
  const file = openSync(path, "r+");
  try {
    fsyncSync(file);
  } finally {
    closeSync(file);
  }
}
