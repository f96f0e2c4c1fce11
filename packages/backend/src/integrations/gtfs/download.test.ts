import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { testFolder } from "../../server/testing/fixtures.ts";
import { standInMinistry } from "../../server/testing/standInMinistry.ts";
import { downloadZip } from "./download.ts";

const FILE = Buffer.alloc(3e6, "zip");

async function setUp() {
  const ministry = await standInMinistry(FILE);
  return { ministry, request: { url: ministry.source.feedUrl, path: join(testFolder(), "feed.zip") } };
}

test("a download is saved whole, with its progress reported", async () => {
  const { request } = await setUp();
  const fractions = [];
  await downloadZip({ ...request, onProgress: (fraction) => fractions.push(fraction) });
  expect(readFileSync(request.path).equals(FILE)).toBe(true);
  expect(fractions[0]).toBeLessThan(1);
  expect(fractions.at(-1)).toBe(1);
});

test("a known edition is asked for by both its tag and its date", async () => {
  const { ministry, request } = await setUp();
  const known = { ...(await downloadZip(request)), lastModified: "Wed, 06 Jan 2027 01:40:00 GMT" };
  expect(await downloadZip({ ...request, known })).toBeUndefined();
  expect(ministry.requests[1].headers["if-modified-since"]).toBe(known.lastModified);
});

test("a file that announces more than the limit is refused before it has arrived", async () => {
  const { ministry, request } = await setUp();
  ministry.fault = "stalled";
  await expect(downloadZip({ ...request, maxBytes: 1e6 })).rejects.toThrow("over the limit of 1 MB");
});

test("a failure names the address without its query, which may hold a secret", async () => {
  const { ministry, request } = await setUp();
  ministry.fault = "unavailable";
  await expect(downloadZip({ ...request, url: `${request.url}?token=secret` })).rejects.toThrow(
    /Gtfs_10_days\.zip: the server answered 503\.$/,
  );
});
