import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { brotliCompressSync } from "node:zlib";

import { expect, test } from "vitest";

import { testFolder, testServer } from "./testing/fixtures.ts";

const BUNDLE = "/_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js";

async function serveBuild() {
  const folder = testFolder();
  const files = {
    "/outside.txt": "not part of the build",
    "/web/index.html": "<p>app</p>",
    [`/web${BUNDLE}`]: "bundle",
    [`/web${BUNDLE}.br`]: brotliCompressSync("bundle"),
  };
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  return testServer({ webRoot: join(folder, "web") });
}

test("every page of the app opens by its own address, and is checked for a new build each time", async () => {
  const { get } = await serveBuild();
  for (const path of [
    "/",
    "/search",
    "/favorites/",
    "/settings",
    "/street?city=x",
    "/stop/11",
    "/line/l-1",
  ]) {
    const reply = await get(path);
    expect([await reply.text(), reply.headers.get("cache-control")], path).toEqual([
      "<p>app</p>",
      "no-cache",
    ]);
  }
});

test("a file named by its content is sent precompressed and kept for good", async () => {
  const { get } = await serveBuild();
  const reply = await get(BUNDLE, { headers: { "accept-encoding": "gzip, br" } });
  expect(await reply.text()).toBe("bundle");
  expect(reply.headers.get("content-encoding")).toBe("br");
  expect(reply.headers.get("cache-control")).toContain("immutable");
});

test("any other path is refused in JSON, never answered with the page", async () => {
  const { get } = await serveBuild();
  for (const path of ["/stops/11/nothing", "/nothing", "/_expo/old.js", "/_expo", "/..%2Foutside.txt"]) {
    const reply = await get(path);
    expect(reply.status, path).toBeOneOf([403, 404]);
    expect(await reply.json()).toHaveProperty("error.message");
  }
});
