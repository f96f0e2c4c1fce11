import { http, HttpResponse } from "msw";
import { setupServer } from "msw/node";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { createProxyTransitApi } from "./proxyTransitApi";

const PROXY_URL = "http://127.0.0.1/transit";
const NOW_MS = Date.parse("2027-01-06T08:00:00+02:00");

const server = setupServer();
const api = createProxyTransitApi(PROXY_URL, "ar");

beforeAll(() => server.listen());
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

/** Gives every request the same reply, and returns the list of the addresses asked. */
function replyWith(reply) {
  const asked = [];
  server.resetHandlers(
    http.all("*", ({ request }) => {
      asked.push(new URL(request.url));
      return reply();
    }),
  );
  return asked;
}

const refusal = (status) => () =>
  HttpResponse.json({ error: { code: status === 404 ? "not_found" : "other" } }, { status });

test("a request carries the language, and a rider's text as it was typed", async () => {
  const asked = replyWith(() => HttpResponse.json({ lat: 32.06, lon: 34.77 }));
  const street = 'רש"י 5 &lang=en#+%';
  expect(await api.geocode(street, "בת ים")).toEqual({ lat: 32.06, lon: 34.77 });
  expect(asked[0].pathname).toBe("/transit/geocode");
  expect(Object.fromEntries(asked[0].searchParams)).toEqual({ street, city: "בת ים", lang: "ar" });
});

test("an id from a link stays one part of the path", async () => {
  const asked = replyWith(refusal(404));
  await api.line("../health?x#y");
  expect(asked[0].pathname).toBe("/transit/lines/..%2Fhealth%3Fx%23y");
});

test("an address that is not found is null", async () => {
  replyWith(() => HttpResponse.json({}));
  expect(await api.geocode("Nowhere", "Haifa")).toBeNull();
});

test("a 404 means no such stop or line, and is a failure for anything else", async () => {
  replyWith(refusal(404));
  expect(await api.stop("999")).toBeNull();
  expect(await api.line("l-0")).toBeNull();
  await expect(api.arrivals("s-999")).rejects.toThrow("404");
});

test.each([400, 429, 500, 503])("a %i is a failure, never a missing stop", async (status) => {
  replyWith(refusal(status));
  await expect(api.stop("21304")).rejects.toThrow(String(status));
});

test("a broken connection is a failure", async () => {
  replyWith(() => HttpResponse.error());
  await expect(api.stop("21304")).rejects.toMatchObject({ isAxiosError: true });
});

test.each([200, 404])(
  "a web page with status %i is a failure, not data or a missing stop",
  async (status) => {
    replyWith(() => HttpResponse.html("<h1>Sign in to use this network</h1>", { status }));
    await expect(api.stop("21304")).rejects.toThrow("JSON");
  },
);

test("a board takes its live status and next departure from the headers", async () => {
  const nextDeparture = "2027-01-09T19:30:00+02:00";
  const headers = { "X-Live-Status": "down", "X-Next-Departure": nextDeparture };
  replyWith(() => HttpResponse.json([], { headers }));
  expect(await api.arrivals("s-21304")).toMatchObject({ arrivals: [], liveStatus: "down", nextDeparture });
});

test("without its headers a board claims no live times and no clock skew", async () => {
  replyWith(() => HttpResponse.json([]));
  expect(await api.arrivals("s-21304")).toMatchObject({
    liveStatus: "off",
    nextDeparture: null,
    clockSkewMs: 0,
  });
});

test.each([
  ["within the header's rounding is ignored", -2000, 0],
  ["of a slow phone is measured", 600_000, 601_000],
  ["of a fast phone is measured", -600_000, -599_000],
])("a clock skew %s", async (_rule, proxyAheadMs, clockSkewMs) => {
  vi.setSystemTime(NOW_MS);
  replyWith(() =>
    HttpResponse.json([], { headers: { Date: new Date(NOW_MS + proxyAheadMs).toUTCString() } }),
  );
  expect(await api.departures(["s-1", "s-2"])).toMatchObject({ receivedAtMs: NOW_MS, clockSkewMs });
});
