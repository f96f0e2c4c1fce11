import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";

import { createApp } from "../http/app.ts";
import { registerRoutes } from "./routes.ts";

const liveStatus = {
  "X-Live-Status": {
    description: "ok, off (the proxy has no key) or down (the times are the timetable's)",
    schema: { $ref: "#/components/schemas/LiveStatus" },
  },
};

const HEADERS_BY_PATH = {
  "/stops/{id}/arrivals": {
    ...liveStatus,
    "X-Next-Departure": {
      description: "On an empty board, the next departure in the timetable, in ISO 8601",
      schema: { type: "string" },
    },
  },
  "/departures": liveStatus,
};

interface Document {
  paths: Record<string, { get: { responses: { 200: object } } }>;
  components: { schemas: Record<string, object> };
}

/** The text of openapi.json, read off the real routes. */
export async function describeApi(): Promise<string> {
  const app = createApp();
  await app.register(swagger, {
    openapi: { openapi: "3.1.0", info: { title: "Transit Realtime proxy", version: "1" } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  const timetable = () => {
    throw new Error("Describing the routes calls none of them");
  };
  registerRoutes(app, { timetable, now: Date.now }, false);
  await app.ready();

  const document = app.swagger() as unknown as Document;
  for (const [path, headers] of Object.entries(HEADERS_BY_PATH)) {
    Object.assign(document.paths[path]!.get.responses[200], { headers });
  }
  // zod describes every named schema twice, as a reply and as a request body. No route takes a body.
  const { schemas } = document.components;
  for (const name of Object.keys(schemas)) if (name.endsWith("Input")) delete schemas[name];
  return `${JSON.stringify(document, null, 2)}\n`;
}
