import { existsSync } from "node:fs";

import { readFeed } from "../integrations/gtfs/readFeed.ts";
import { buildNetwork, earliestUsefulDay } from "./build/buildNetwork.ts";
import { totalTrips } from "./runs.ts";
import { isoDateOf } from "./serviceDays.ts";
import { readSnapshot } from "./snapshot/readSnapshot.ts";
import { writeSnapshot } from "./snapshot/writeSnapshot.ts";
import type { Network } from "./types.ts";

export { FeedError } from "../integrations/gtfs/FeedError.ts";

export type ImportProgress = {
  /** The table being read, or the step after the tables. */
  step: string;
  /** Of the whole import, from 0 to 1. */
  fraction: number;
};

export type ImportOptions = {
  feedPath: string;
  snapshotPath: string;
  /** The snapshot being replaced, if there is one. */
  previousPath?: string;
  /** Milliseconds since 1970. */
  now: number;
  onProgress?: (progress: ImportProgress) => void;
};

export type ImportReport = {
  firstDate: string;
  lastDate: string;
  /** A trip counts once for each day on which it runs. */
  took: { stops: number; lines: number; runs: number; trips: number; shapes: number; cities: number };
  /** How many were left out, by a phrase such as "trips with an unknown route". */
  skipped: Record<string, number>;
  /** Whole sentences for the operator. */
  notes: string[];
};

/** Reading the tables takes about this share of the time. */
const READING_SHARE = 0.8;

/** A damaged timetable must not stand in the way of the import that replaces it. */
function readPrevious(path: string | undefined, notes: string[]): Network | undefined {
  try {
    return path && existsSync(path) ? readSnapshot(path) : undefined;
  } catch (error) {
    notes.push(`Nothing was carried over. ${(error as Error).message}`);
    return undefined;
  }
}

/** Turns a feed into a whole snapshot at `snapshotPath`. A feed that cannot be used throws FeedError. */
export async function importFeed(options: ImportOptions): Promise<ImportReport> {
  const { feedPath, snapshotPath, previousPath, now, onProgress } = options;
  const { feed, skipped, notes } = await readFeed(feedPath, earliestUsefulDay(now), (step, fraction) =>
    onProgress?.({ step, fraction: fraction * READING_SHARE }),
  );

  onProgress?.({ step: "lines and stops", fraction: READING_SHARE });
  const { network, carriedDates } = buildNetwork(feed, readPrevious(previousPath, notes), now);
  if (carriedDates.length > 0) notes.push(`Kept from the previous timetable: ${carriedDates.join(", ")}.`);
  if (network.cities.length === 0)
    notes.push("No stop_desc names a city, so search by city will find nothing.");
  writeSnapshot(snapshotPath, network);
  onProgress?.({ step: "done", fraction: 1 });

  const { stops, lines, cities } = network;
  const runs = lines.flatMap((line) => line.runs);
  return {
    firstDate: isoDateOf(network.firstDay),
    lastDate: isoDateOf(network.lastDay),
    took: {
      stops: stops.length,
      lines: lines.length,
      runs: runs.length,
      trips: totalTrips(runs),
      shapes: new Set(runs.flatMap((run) => run.shape ?? [])).size,
      cities: cities.length,
    },
    skipped,
    notes,
  };
}
