import { existsSync } from "node:fs";
import { delimiter, resolve } from "node:path";

import { type Browser, chromium } from "@playwright/test";

import { WEBGL_ARGS } from "./map.ts";

const USUAL_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const { CHROMIUM, PATH = "" } = process.env;

export const CHROMIUM_PATH = (CHROMIUM ? [CHROMIUM] : USUAL_NAMES)
  .flatMap((name) => PATH.split(delimiter).map((folder) => resolve(folder, name)))
  .find((path) => existsSync(path));

export const NO_CHROMIUM = CHROMIUM
  ? `CHROMIUM names ${CHROMIUM}, which does not exist.`
  : "Chromium is not on PATH. Install it, or set CHROMIUM to the path of Chromium or Chrome.";

export function launchChromium(): Promise<Browser> {
  if (!CHROMIUM_PATH) throw new Error(NO_CHROMIUM);
  return chromium.launch({ executablePath: CHROMIUM_PATH, args: WEBGL_ARGS });
}
