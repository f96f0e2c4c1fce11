import { DatabaseSync } from "node:sqlite";

import { dataFolder } from "./dataFolder.ts";

const SQLITE_BUSY = 5;

/**
 * Lets one import at a time into a data folder. The lock is SQLite's, which is the operating system's:
 * it goes with its process, so a killed import leaves no stale lock to guess about.
 */
export function lockForImport(dataDir: string): { release(): void } {
  const lock = new DatabaseSync(dataFolder(dataDir).lock);
  try {
    // IMMEDIATE, because two that ask for EXCLUSIVE at the same moment can both be refused.
    lock.exec("PRAGMA journal_mode = MEMORY; BEGIN IMMEDIATE");
  } catch (error) {
    lock.close();
    const isBusy = (error as { errcode?: number }).errcode === SQLITE_BUSY;
    throw isBusy ? new Error(`Another import is running in ${dataDir}.`) : error;
  }
  return { release: () => lock.close() };
}
