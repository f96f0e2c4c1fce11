import { CHROMIUM_PATH, NO_CHROMIUM } from "./chromium.ts";

/** Runs once before the browser tests, so that they are never left out in silence. */
export function setup(): void {
  if (CHROMIUM_PATH) return;
  if (process.env.CI === "true") throw new Error(`The browser tests must run in CI. ${NO_CHROMIUM}`);
  console.warn(`The browser tests were skipped. ${NO_CHROMIUM}`);
}
