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
  took: { stops: number; lines: number; runs: number; trips: number; shapes: number; cities: number };
  /** How many were left out, by a phrase such as "trips with an unknown route". */
  skipped: Record<string, number>;
  /** Whole sentences for the operator. */
  notes: string[];
};
