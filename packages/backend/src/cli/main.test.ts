import { existsSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test, vi } from "vitest";

import { dataFolder } from "../server/store/dataFolder.ts";
import {
  feedOfLine,
  importLine,
  NEARBY,
  servedLine,
  testFolder,
  testServer,
} from "../server/testing/fixtures.ts";
import { standInMinistry } from "../server/testing/standInMinistry.ts";
import { openTimetable } from "../timetable/openTimetable.ts";
import { isoDateOf, israelDayAt } from "../timetable/serviceDays.ts";
import { runProgram } from "./testing/runProgram.ts";

/** The program reads the real clock. */
const currentFeed = (line) => feedOfLine(line, { firstDate: isoDateOf(israelDayAt(Date.now()) - 1) });
const json = async (url) => (await fetch(url)).json();

test("bare, it serves the demo with live times, and Ctrl-C leaves nothing behind", async () => {
  const cwd = testFolder();
  const program = runProgram(["--port", "0"], { cwd, env: { TMPDIR: cwd } });
  const url = await program.url();
  expect((await json(url + NEARBY)).length).toBeGreaterThanOrEqual(10);
  expect(await json(`${url}/health`)).toMatchObject({ demo: true, live: "ok" });

  expect((await program.stop("SIGINT")).code).toBe(0);
  expect(readdirSync(cwd)).toEqual([]);
});

test("trying a zip with --feed serves it and stores nothing", async () => {
  const cwd = testFolder();
  writeFileSync(join(cwd, "my feed.zip"), await currentFeed("7"));
  const program = runProgram(["--feed", "my feed.zip", "--port", "0"], { cwd, env: { TMPDIR: cwd } });
  const url = await program.url();
  expect(await servedLine(url)).toBe("7");
  expect(await json(`${url}/health`)).toMatchObject({ demo: false, live: "off" });

  await program.stop("SIGTERM");
  expect(readdirSync(cwd)).toEqual(["my feed.zip"]);
});

test("import reports what it took, and serve then serves it", async () => {
  const cwd = testFolder();
  writeFileSync(join(cwd, "feed.zip"), await currentFeed("7"));
  expect(await runProgram(["import", "feed.zip"], { cwd }).ended).toEqual({
    code: 0,
    output: expect.stringMatching(/\d+% .*Imported .*: 5 stops.*Skipped nothing/s),
  });
  expect(await servedLine(await runProgram(["serve", "--port", "0"], { cwd }).url())).toBe("7");
});

test.each([
  [["serve", "--port", "0"], {}, /no timetable in data/],
  [["import", "missing.zip"], {}, /missing\.zip/],
  [["--feed", "missing.zip", "--port", "0"], {}, /missing\.zip/],
  [["--port", "eighty"], {}, /--port.*whole number/],
  [["--data", "stored"], {}, /serve --data stored/],
  [["--port", "0", "serve"], {}, /Options go after "serve"/],
  [["import", "ministry"], { GTFS_URL: "feed.zip" }, /GTFS_URL must be a full/],
  [["serve"], { SIRI_REQUESTS_PER_SECOND: "many" }, /SIRI_REQUESTS_PER_SECOND must be a number/],
])("a mistake gets its cause and no stack trace: %j %j", async (args, env, cause) => {
  const { code, output } = await runProgram(args, { cwd: testFolder(), env }).ended;
  expect([code, output]).toEqual([1, expect.stringMatching(cause)]);
  expect(output).not.toContain("    at ");
});

test("a busy port is named, with the way out", async () => {
  const { port } = new URL((await testServer()).url);
  expect(await runProgram(["--port", port]).ended).toEqual({
    code: 1,
    output: expect.stringMatching(`^Port ${port} is in use.*--port`),
  });
});

describe("--feed ministry", () => {
  async function setUp() {
    const ministry = await standInMinistry(await currentFeed("2"));
    const dataDir = testFolder();
    const run = (args, before) =>
      runProgram([...args, "--data", dataDir], { env: { GTFS_URL: ministry.source.feedUrl }, before });
    const serve = () => run(["serve", "--feed", "ministry", "--port", "0"]);
    const storedLine = () => openTimetable(dataFolder(dataDir).snapshot).lines[0].shortName;
    return { ministry, dataDir, run, serve, storedLine };
  }

  test("the first start downloads before it serves", async () => {
    const { serve } = await setUp();
    const program = serve();
    expect(await servedLine(await program.url())).toBe("2");
    await program.printed(/100% download/);
  });

  test("a later start takes up the newer feed by itself", async () => {
    const { dataDir, serve } = await setUp();
    await importLine("1", dataDir);
    const url = await serve().url();
    await vi.waitFor(async () => expect(await servedLine(url)).toBe("2"), 30_000);
  });

  test("a failed refresh is logged while the stored timetable serves", async () => {
    const { ministry, dataDir, serve } = await setUp();
    await importLine("1", dataDir);
    ministry.fault = "webPage";
    const program = serve();
    await program.printed(/web page.*"retryInMs":60000/);
    expect(await servedLine(await program.url())).toBe("1");
  });

  test("stopping the server stops its import too", async () => {
    const { ministry, dataDir, serve } = await setUp();
    await importLine("1", dataDir);
    ministry.fault = "stalled";
    const program = serve();
    await program.printed(/% download/);
    expect((await program.stop("SIGTERM")).code).toBe(0);
    // It would hold the lock if it were still running.
    await importLine("3", dataDir);
  });

  test("a killed import keeps the timetable, and the next one needs no clearing up by hand", async () => {
    const { ministry, dataDir, run, storedLine } = await setUp();
    await importLine("1", dataDir);
    ministry.fault = "stalled";
    const killed = run(["import", "ministry"]);
    await killed.printed(/% download/);
    expect((await run(["import", "ministry"]).ended).output).toContain("Another import is running");
    await killed.stop("SIGKILL");
    expect(storedLine()).toBe("1");

    ministry.fault = undefined;
    await run(["import", "ministry"]).ended;
    expect(storedLine()).toBe("2");
    expect(existsSync(dataFolder(dataDir).workDir)).toBe(false);
  });

  // A cap on file size, in blocks of 512 bytes, fails a write as a full disk does.
  test.each([
    ["download", 1],
    ["snapshot", 16],
  ])("no room for the %s keeps the timetable and frees what was written", async (_file, blocks) => {
    const { dataDir, run, storedLine } = await setUp();
    await importLine("1", dataDir);
    const { code, output } = await run(["import", "ministry"], `ulimit -f ${blocks}`).ended;
    expect([code, output]).toEqual([1, expect.stringMatching(/file too large|disk/)]);
    expect(storedLine()).toBe("1");
    expect(existsSync(dataFolder(dataDir).workDir)).toBe(false);
  });
});
