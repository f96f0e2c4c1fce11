import { once } from "node:events";
import { createServer } from "node:http";
import { gzipSync } from "node:zlib";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { MAX_REPLY_BYTES } from "./fetchReply.ts";
import { createLiveFeed } from "./liveFeed.ts";
import { answered, NOW, refused, wireReply, wireVisit } from "./testing/wire.ts";

const KEY = "s3cret/key&1";

const json = (response, ...deliveries) => response.end(JSON.stringify(wireReply(...deliveries)));
const oneBusEach = (response, codes) => json(response, answered(...codes.map((code) => wireVisit({ code }))));
const counts = (visits) => visits.map((atStop) => atStop?.length);

/** The client, against a server on loopback that answers with `upstream.answer`. */
async function connect(answer = oneBusEach, requestsPerSecond = 100) {
  const upstream = { answer, urls: [], batches: [] };
  const server = createServer((request, response) => {
    const codes = new URLSearchParams(request.url.split("?")[1]).get("MonitoringRef").split(",");
    upstream.urls.push(request.url);
    upstream.batches.push(codes);
    upstream.answer(response, codes, request);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const clock = { now: NOW };
  const logged = [];
  const write = (message) => logged.push(message);
  const feed = createLiveFeed({
    key: KEY,
    url: `http://127.0.0.1:${server.address().port}/json`,
    requestsPerSecond,
    now: () => clock.now,
    log: { info: write, warn: write },
  });
  onTestFinished(() => {
    feed.close();
    server.close().closeAllConnections();
  });
  return { feed, upstream, clock, logged };
}

test("the request carries the key, the stops and the 90-minute window", async () => {
  const { feed, upstream } = await connect();
  expect(counts(await feed.visitsAt(["1", "2"], "nearby"))).toEqual([1, 1]);
  expect(upstream.urls).toEqual(["/json?Key=s3cret%2Fkey%261&MonitoringRef=1,2&PreviewInterval=PT90M"]);
});

test("riders who ask together share one request", async () => {
  const { feed, upstream } = await connect();
  const answers = await Promise.all(
    Array.from({ length: 500 }, (_, rider) => feed.visitsAt([String(rider % 3)], "board")),
  );
  expect(upstream.batches).toEqual([["0", "1", "2"]]);
  expect(new Set(answers.flatMap(counts))).toEqual(new Set([1]));
});

test("an answer is shared for 15 seconds", async () => {
  const { feed, upstream, clock } = await connect();
  await feed.visitsAt(["1"], "board");
  clock.now += 14_999;
  await feed.visitsAt(["1", "2"], "nearby");
  clock.now += 1;
  await feed.visitsAt(["1", "2"], "nearby");
  expect(upstream.batches).toEqual([["1"], ["2"], ["1"]]);
});

test("a compressed reply with a byte order mark is read", async () => {
  const body = gzipSync(`\uFEFF${JSON.stringify(wireReply(answered(wireVisit())))}`);
  const { feed } = await connect((response) => response.setHeader("content-encoding", "gzip").end(body));
  expect(counts(await feed.visitsAt(["100"], "board"))).toEqual([1]);
});

describe.each([
  ["HTTP 500", (response) => response.writeHead(500).end()],
  ["HTTP 302", (response) => response.writeHead(302, { location: "/json?MonitoringRef=1" }).end()],
  ["fetch failed", (response) => response.destroy()],
  ["not JSON", (response) => response.end(`${KEY} is a bad key`)],
  ["not SIRI", (response) => response.end("{}")],
  ["Bad key [key]", (response) => json(response, refused(`Bad key ${KEY}`))],
  ["Key=[key]", (response, _, request) => json(response, refused(request.url))],
  [
    "over 32 MB",
    (response) =>
      response.setHeader("content-encoding", "gzip").end(gzipSync(Buffer.alloc(MAX_REPLY_BYTES + 1, " "))),
  ],
])("a failure (%s)", (reason, fail) => {
  test("gives no answer, is shared, is logged once without the key, and passes", async () => {
    const { feed, upstream, clock, logged } = await connect(fail);
    for (const code of ["1", "1", "2"]) expect(await feed.visitsAt([code], "board")).toEqual([undefined]);
    expect(feed.status()).toBe("down");
    expect(upstream.batches).toEqual([["1"], ["2"]]);

    upstream.answer = oneBusEach;
    clock.now += 15_000;
    expect(counts(await feed.visitsAt(["1"], "board"))).toEqual([1]);
    expect(feed.status()).toBe("ok");
    expect(logged).toEqual([expect.stringContaining(reason), "Live times are back"]);
    expect(logged.join()).not.toContain("s3cret");
  });
});

test("a rider does not wait out a slow reply, which still serves the next one", async () => {
  let release;
  const { feed, upstream } = await connect((...request) => (release = () => oneBusEach(...request)));
  expect(await feed.visitsAt(["1"], "board")).toEqual([undefined]);
  expect(feed.status()).toBe("down");

  release();
  expect(counts(await feed.visitsAt(["1"], "board"))).toEqual([1]);
  expect(upstream.batches).toHaveLength(1);
});

test("a code that fails its batch is set aside for an hour, and the others are answered at once", async () => {
  const { feed, upstream, clock } = await connect((response, codes) =>
    codes.includes("13") ? json(response, refused("No such stop: 13")) : oneBusEach(response, codes),
  );
  const ask = async () => counts(await feed.visitsAt(["1", "13", "2"], "nearby"));
  expect(await ask()).toEqual([1, 0, 1]);
  clock.now += 30_000;
  expect(await ask()).toEqual([1, 0, 1]);
  expect(upstream.batches.map(String)).toEqual(["1,13,2", "1,2", "1,2"]);
  expect(feed.status()).toBe("ok");

  clock.now += 3_600_000;
  await ask();
  expect(upstream.batches[3]).toContain("13");
});

test("behind a long queue a rider takes an answer up to a minute old, without waiting", async () => {
  const { feed, upstream, clock } = await connect(oneBusEach, 0.01);
  await feed.visitsAt(["1"], "board");
  clock.now += 59_000;
  expect(counts(await feed.visitsAt(["1", "2"], "nearby"))).toEqual([1, undefined]);
  clock.now += 1000;
  expect(await feed.visitsAt(["1"], "nearby")).toEqual([undefined]);
  expect(upstream.batches).toHaveLength(1);
  expect(feed.status()).toBe("ok");
});

test("closing releases waiting riders and asks for nothing more", async () => {
  const { feed, upstream, logged } = await connect(() => {});
  const waiting = feed.visitsAt(["1"], "board");
  await vi.waitUntil(() => upstream.batches.length > 0);
  feed.close();
  expect([await waiting, await feed.visitsAt(["2"], "board")]).toEqual([[undefined], [undefined]]);
  expect([upstream.batches.length, logged]).toEqual([1, []]);
});
