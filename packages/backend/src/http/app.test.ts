import { gunzipSync } from "node:zlib";

import { expect, test } from "vitest";
import { z } from "zod";

import { createApp } from "./app.ts";
import { notFound } from "./errors.ts";
import { areaQuery, idParams } from "./schemas.ts";
import { sendJson } from "./sendJson.ts";
import { createTestApp } from "./testing/testApp.ts";

const names = Array.from({ length: 200 }, (_, index) => `הרצל ${index}`);
const bodies = { object: names, text: JSON.stringify(names), bytes: Buffer.from(JSON.stringify(names)) };

const app = createTestApp((routes) => {
  routes.get("/area", { schema: { querystring: areaQuery } }, (request, reply) =>
    sendJson(reply, request.query, "live"),
  );
  routes.get(
    "/names/:id",
    { schema: { params: idParams, response: { 200: z.array(z.string()) } } },
    (request, reply) => {
      if (!bodies[request.params.id]) throw notFound("No such body");
      return sendJson(reply, bodies[request.params.id], "timetable");
    },
  );
});

test.each(Object.keys(bodies))("a reply given as %s arrives the same, compressed or not", async (kind) => {
  const plain = await app.inject(`/names/${kind}`);
  const packed = await app.inject({ url: `/names/${kind}`, headers: { "accept-encoding": "br, gzip" } });
  expect(plain.json()).toEqual(names);
  expect(JSON.parse(gunzipSync(packed.rawPayload).toString())).toEqual(names);
  expect(packed.headers).toMatchObject({ "content-encoding": "gzip", vary: "accept-encoding" });
});

test.each([
  ["gzip;q=0", undefined],
  ["gzip; q=0.0, br", undefined],
  ["identity", undefined],
  ["gzip;q=0.5", "gzip"],
])("Accept-Encoding: %s is honoured", async (accepted, encoding) => {
  const reply = await app.inject({ url: "/names/text", headers: { "accept-encoding": accepted } });
  expect(reply.headers["content-encoding"]).toBe(encoding);
});

test.each([
  ["/area?lon=34", "lat"],
  ["/area?lat=&lon=34", "lat"],
  ["/area?lat=32&lon=34&radius=2001", "radius"],
  ["/area?lat=32&lon=34&lang=fr", "lang"],
  [`/names/${"9".repeat(101)}`, "id"],
])("bad input names its parameter: %s", async (url, parameter) => {
  const reply = await app.inject(url);
  expect(reply.statusCode).toBe(400);
  expect(reply.json().error).toEqual({
    code: "bad_input",
    message: expect.stringMatching(`^${parameter}: `),
  });
});

test("a refusal has the one error shape and is never cached", async () => {
  const missing = await app.inject("/names/other");
  expect([missing.statusCode, missing.headers["cache-control"]]).toEqual([404, "no-store"]);
  expect(missing.json()).toEqual({ error: { code: "not_found", message: "No such body" } });
  expect((await app.inject("/names/%E0%A4%A")).json().error.code).toBe("bad_request");
});

test("a fault in a route is a 500 that gives nothing away", async () => {
  const faulty = createApp().get("/", () => {
    throw new Error("/secret/path");
  });
  const reply = await faulty.inject("/");
  expect(reply.statusCode).toBe(500);
  expect(reply.body).not.toContain("secret");
});
