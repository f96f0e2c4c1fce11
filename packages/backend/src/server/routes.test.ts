import * as fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import openApi from "../../openapi.json" with { type: "json" };
import { startSandbox } from "../cli/startSandbox.ts";
import { createTestApp } from "../http/testing/testApp.ts";
import { registerRoutes } from "./routes.ts";
import { NOW } from "./testing/fixtures.ts";

let sandbox, app;

beforeAll(async () => {
  sandbox = await startSandbox({ now: () => NOW });
  app = createTestApp((api) => registerRoutes(api, { timetable: sandbox.timetable, now: () => NOW }, true));
});
afterAll(() => sandbox.close());

const AWKWARD = [
  "",
  " ",
  "0",
  "-0",
  "-90",
  "90",
  "180",
  "1e309",
  "NaN",
  "0x10",
  "1,,2",
  "__proto__",
  "constructor",
];
const AWKWARD_TEXT = [
  "'\"",
  "(",
  "[a-",
  "\\",
  "%",
  "\u0000",
  "\r\n",
  "\u200f",
  "٢١٣٠٤",
  "רחוב",
  "9".repeat(101),
];

const awkward = fc.oneof(
  fc.constantFrom(...AWKWARD, ...AWKWARD_TEXT),
  fc.string({ unit: "binary" }),
  fc.double().map(String),
);

/** Mostly valid, so that a request gets past validation with one odd value in it. */
function valueOf(name: string, path: string) {
  const valid = {
    lat: "32.0629",
    lon: "34.7711",
    radius: "2000",
    atLeast: "50",
    lang: "ar",
    code: "21304",
    id: path.startsWith("/lines") ? sandbox.timetable().lines[0].id : "s-21304",
    line: sandbox.timetable().lines[0].id,
    stop: "s-21304",
    stops: "s-21304,s-1",
    direction: "1",
    short: "18",
    street: "Herzl 5",
    city: "Tel Aviv",
    q: "ת",
  };
  return fc.oneof({ arbitrary: fc.constant(valid[name]), weight: 2 }, awkward);
}

const endpoints = Object.entries(openApi.paths).filter(([, { get }]) => get.parameters);

test.each(endpoints)("%s answers any parameters within its contract", async (path, { get }) => {
  // Each parameter is usually given once, and sometimes never or twice.
  const given = (name) =>
    fc.oneof(
      { arbitrary: fc.tuple(valueOf(name, path)), weight: 6 },
      fc.array(valueOf(name, path), { maxLength: 2 }),
    );
  const parameters = fc.record(Object.fromEntries(get.parameters.map(({ name }) => [name, given(name)])));
  const statuses = new Set();

  await fc.assert(
    fc.asyncProperty(parameters, async (values) => {
      const query = Object.entries(values).flatMap(([name, list]) => list.map((value) => [name, value]));
      const filled = path.replace(/\{(\w+)\}/, (_, name) => encodeURIComponent(values[name][0] ?? ""));
      const reply = await app.inject(`${filled}?${new URLSearchParams(query)}`);
      statuses.add(reply.statusCode);
      expect(reply.statusCode).toBeOneOf([200, 400, 404]);
    }),
    { seed: 21_304, numRuns: 400 },
  );
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
});
