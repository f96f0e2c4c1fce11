import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import { scratchFolder, type TestFeed, writeTestFeed } from "../../timetable/testing/testTimetable.ts";
import { type ServerOptions, startServer } from "../startServer.ts";
import { updateTimetable } from "../store/updateTimetable.ts";

/** A Wednesday morning inside the test feeds' dates. */
export const NOW = Date.parse("2027-01-06T07:50:00+02:00");

export const NEARBY = "/stops?lat=32.0629&lon=34.7711";

export function testFolder(): string {
  const folder = scratchFolder();
  onTestFinished(folder[Symbol.dispose]);
  return folder.path;
}

/** A feed with one line, whose number tells one timetable from another. */
export async function feedOfLine(number: string, feed: Partial<TestFeed> = {}): Promise<Buffer> {
  const path = join(testFolder(), "feed.zip");
  await writeTestFeed(path, {
    routes: [{ id: "1", number, calls: ["11", "12", "13", "14", "15"] }],
    ...feed,
  });
  return readFileSync(path);
}

export async function importLine(number: string, dataDir: string): Promise<void> {
  const source = join(testFolder(), "feed.zip");
  writeFileSync(source, await feedOfLine(number));
  await updateTimetable({ source, dataDir, now: NOW });
}

/** A listening server on line 1's timetable, with its log lines. */
export async function testServer(options: Partial<ServerOptions> = {}) {
  const dataDir = testFolder();
  await importLine("1", dataDir);
  const lines: string[] = [];
  const logger = { level: "info", stream: { write: (line: string) => lines.push(line) } };
  const server = await startServer({ dataDir, now: () => NOW, logger, ...options });
  onTestFinished(server.close);
  return {
    ...server,
    dataDir,
    lines,
    get: (path: string, init?: RequestInit) => fetch(server.url + path, init),
  };
}

export async function servedLine(url: string): Promise<string> {
  const stop = await (await fetch(`${url}/stops/11`)).json();
  return stop.lines[0].shortName;
}
