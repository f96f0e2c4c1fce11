import { once } from "node:events";
import { renameSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { dataFolder } from "./store/dataFolder.ts";
import { importLine, NEARBY, NOW, servedLine, testServer } from "./testing/fixtures.ts";

/** A live service that takes requests and never answers. */
async function silentSiri() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { server, siri: { key: "secret-key", url: `http://127.0.0.1:${server.address().port}/json` } };
}

test("health gives the timetable's dates, and says when they have passed", async () => {
  let now = NOW;
  const { get } = await testServer({ now: () => now });
  expect(await (await get("/health")).json()).toEqual({
    demo: false,
    live: "off",
    timetable: {
      firstDate: "2027-01-03",
      lastDate: "2027-01-12",
      expired: false,
      importedAt: "2027-01-06T07:50:00+02:00",
    },
  });
  now = Date.parse("2027-01-13T12:00:00+02:00");
  expect((await (await get("/health")).json()).timetable.expired).toBe(true);
});

describe("the snapshot", () => {
  test("a new one is taken up without a failed request", async () => {
    const { url, dataDir } = await testServer();
    const importing = importLine("2", dataDir);
    const served = new Set();
    while (!served.has("2")) served.add(await servedLine(url));
    await importing;
    expect([...served]).toEqual(["1", "2"]);
  });

  test("a damaged one is reported, and the last good one serves until the next", async () => {
    const { url, dataDir, lines } = await testServer();
    const { snapshot } = dataFolder(dataDir);
    writeFileSync(`${snapshot}.new`, "half a copy");
    renameSync(`${snapshot}.new`, snapshot);
    await vi.waitFor(() => expect(lines.join()).toContain("cannot be read"), 20_000);
    expect(await servedLine(url)).toBe("1");

    await importLine("2", dataDir);
    await vi.waitFor(async () => expect(await servedLine(url)).toBe("2"), 20_000);
  });
});

describe("headers", () => {
  test("a CDN may keep the timetable, but nothing that depends on the minute", async () => {
    const { get } = await testServer();
    const policy = async (path) => (await get(path)).headers.get("cache-control");
    expect(await policy(NEARBY)).toBe("public, max-age=0, s-maxage=300");
    for (const path of ["/stops/s-11/arrivals", "/departures?stops=s-11", "/health", "/stops/999"]) {
      expect(await policy(path), path).toBe("no-store");
    }
  });

  test("a page on another origin can read the clock and the live status, refusals included", async () => {
    const { get } = await testServer();
    for (const path of ["/stops/s-11/arrivals", "/stops", "/nothing"]) {
      const { headers } = await get(path, { headers: { origin: "https://app.example" } });
      expect(headers.get("access-control-allow-origin")).toBe("*");
      expect(headers.get("access-control-expose-headers")).toMatch(/Date.*X-Live-Status.*X-Next-Departure/);
      expect(headers.get("x-content-type-options")).toBe("nosniff");
    }
  });

  test("the content policy allows no inline script and does not force HTTPS on a LAN", async () => {
    const { get } = await testServer();
    const policy = (await get("/health")).headers.get("content-security-policy");
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/script-src|upgrade-insecure-requests/);
  });
});

describe("limits", () => {
  const from = (address) => ({ headers: { "x-forwarded-for": address } });

  test("past its limit an address is told when to retry, whatever path it asked for", async () => {
    const { get } = await testServer({ rateLimit: 2 });
    await get("/nothing");
    expect((await get("/health")).status).toBe(200);
    const refused = await get("/health");
    expect([refused.status, (await refused.json()).error.code]).toEqual([429, "rate_limited"]);
    expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
  });

  test("X-Forwarded-For is not believed from an undeclared proxy", async () => {
    const { get } = await testServer({ rateLimit: 1 });
    await get("/health", from("192.0.2.1"));
    expect((await get("/health", from("192.0.2.2"))).status).toBe(429);
  });

  test("behind a declared proxy each client has its own count, by the address that the proxy added", async () => {
    const { get } = await testServer({ rateLimit: 1, trustProxy: ["127.0.0.1"] });
    await get("/health", from("192.0.2.1"));
    expect((await get("/health", from("192.0.2.2"))).status).toBe(200);
    expect((await get("/health", from("192.0.2.3, 192.0.2.1"))).status).toBe(429);
  });

  test("an oversized address or any body is refused", async () => {
    const { get } = await testServer();
    expect((await get(`/cities?q=${"a".repeat(20_000)}`)).status).toBe(431);
    expect((await get("/stops", { method: "POST", body: "text" })).status).toBeOneOf([404, 413]);
  });
});

test("the log has a line for each request, with no position, stop, search, address or key", async () => {
  const { siri } = await silentSiri();
  const { get, lines } = await testServer({ siri, trustProxy: ["127.0.0.1"] });
  const paths = [
    NEARBY,
    "/stops?lat=32.0629&lon=private",
    "/geocode?street=private&city=private",
    "/stops/s-11/arrivals",
    "/private/%E0%A4%A",
    "/private",
  ];
  for (const path of paths) await get(path, { headers: { "x-forwarded-for": "192.0.2.77" } });

  const requests = lines.map((line) => JSON.parse(line)).filter(({ msg }) => msg === "request");
  expect(requests[0]).toMatchObject({ route: "/stops", status: 200, ms: expect.any(Number) });
  expect(requests.at(-1).status).toBe(404);
  expect(lines.join()).not.toMatch(/32\.0629|private|s-11|192\.0\.2\.77|secret-key/);
});

test("a stop lets a request in flight finish, and then takes no more", async () => {
  const { server: upstream, siri } = await silentSiri();
  const { get, close } = await testServer({ siri });
  const board = get("/stops/s-11/arrivals");
  await once(upstream, "request");

  await close();
  expect(await (await board).json()).toHaveLength(1);
  await expect(get("/health")).rejects.toThrow("fetch failed");
});
