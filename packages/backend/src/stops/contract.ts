import { z } from "zod";

import {
  areaQuery,
  errorSchema,
  languageQuery,
  modeSchema,
  numberParameter,
  textParameter,
} from "../http/schemas.ts";

const stopLineSchema = z
  .object({
    id: z.string(),
    shortName: z.string().describe("Empty for a train"),
    operatorName: z.string(),
    destinationName: z.string(),
    mode: modeSchema,
    dropOffOnly: z.boolean(),
  })
  .meta({ id: "StopLine" });

export const stopSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    name: z.string(),
    street: z.string().describe("Without a house number; empty when the feed names none"),
    city: z.string(),
    lat: z.number(),
    lon: z.number(),
    mode: modeSchema,
    bearing: z
      .number()
      .nullable()
      .describe("Direction of travel in degrees from north; null when there is no single one"),
    towards: z.string().nullable().describe("Where its buses head, chosen so that facing stops differ"),
    lineRefs: z.array(z.string()),
    lines: z.array(stopLineSchema).describe("In chip order"),
  })
  .meta({ id: "Stop" });

export const nearbyStopSchema = stopSchema.extend({ distanceM: z.number() }).meta({ id: "NearbyStop" });

export const listStopsContract = {
  operationId: "listStops",
  summary: "The stops around a point, nearest first",
  querystring: areaQuery.extend({
    atLeast: numberParameter(z.number().int().min(0).max(50))
      .default(0)
      .describe("Reach past the radius, up to 20 km, for this many stops"),
  }),
  response: { 200: z.array(nearbyStopSchema), 400: errorSchema },
};

export const getStopContract = {
  operationId: "getStop",
  summary: "One stop, by the code on its sign",
  params: z.object({ code: textParameter }),
  querystring: languageQuery,
  response: { 200: stopSchema, 400: errorSchema, 404: errorSchema },
};
