import { expect, test } from "vitest";

import { readBuildSettings } from "../../scripts/buildSettings.ts";

const RELEASE = { NODE_ENV: "production" };

test("a secret token is refused, and the message does not repeat it", () => {
  const read = () => readBuildSettings({ MAPBOX_TOKEN: " sk.hidden" });
  expect(read).toThrow(/public token/);
  expect(read).not.toThrow(/hidden/);
});

test.each([undefined, "", "http://192.168.1.20:8080"])(
  "a phone release refuses the address %j",
  (PROXY_URL) => {
    expect(() => readBuildSettings({ ...RELEASE, PROXY_URL })).toThrow(/HTTPS address in PROXY_URL/);
  },
);

test("a development build may use http, and the browser build needs no address", () => {
  const PROXY_URL = "http://192.168.1.20:8080";
  expect(readBuildSettings({ NODE_ENV: "development", PROXY_URL }).proxyUrl).toBe(PROXY_URL);
  expect(readBuildSettings({ ...RELEASE, BUILD_TARGET: "web" }).proxyUrl).toBe("");
});

test("an address with no scheme is refused", () => {
  expect(() => readBuildSettings({ PROXY_URL: "localhost:8080" })).toThrow(/full address/);
});

test("pasted spaces and a last slash are dropped", () => {
  const pasted = { ...RELEASE, PROXY_URL: " https://transit.example.org/ ", MAPBOX_TOKEN: "pk.abc\n" };
  expect(readBuildSettings(pasted)).toEqual({
    proxyUrl: "https://transit.example.org",
    mapboxToken: "pk.abc",
  });
});
