import { z } from "zod";

import {
  areaQuery,
  errorSchema,
  idParams,
  israelTimeSchema,
  languageQuery,
  modeSchema,
  textParameter,
} from "../http/schemas.ts";

export const MAX_STOPS_PER_REQUEST = 20;

export const arrivalSchema = z
  .object({
    stopId: z.string(),
    lineId: z.string(),
    tripId: z.string().describe("Lasts only as long as the timetable"),
    scheduledAt: israelTimeSchema,
    estimatedAt: israelTimeSchema.nullable(),
    isLive: z.boolean(),
    minutesAway: z.number().int(),
    shortName: z.string(),
    operatorName: z.string(),
    destinationName: z.string(),
    mode: modeSchema,
    lastBeforeGap: z.boolean().describe("The line does not leave this stop again for three hours or more"),
  })
  .meta({ id: "Arrival" });

export const stopDeparturesSchema = z
  .object({
    stopId: z.string(),
    arrivals: z
      .array(arrivalSchema)
      .describe("The soonest six, then the next one of each other running line"),
    nextDeparture: israelTimeSchema.nullable().describe("Set when nothing leaves within 90 minutes"),
  })
  .meta({ id: "StopDepartures" });

export const nextServiceSchema = z
  .object({ stopId: z.string(), at: israelTimeSchema })
  .meta({ id: "NextService" });

export const listArrivalsContract = {
  operationId: "listArrivals",
  summary: "A stop's board: at most 20 arrivals within 90 minutes",
  description: "`X-Live-Status` is ok, off or down. An empty board carries `X-Next-Departure`.",
  params: idParams,
  querystring: languageQuery.extend({ line: textParameter.optional().describe("Keep one line, by id") }),
  response: { 200: z.array(arrivalSchema), 400: errorSchema, 404: errorSchema },
};

export const listDeparturesContract = {
  operationId: "listDepartures",
  summary: "The next departures of several stops",
  description: "`X-Live-Status` is ok, off or down. An unknown stop is left out.",
  querystring: languageQuery.extend({
    stops: z.string().min(1).max(400).describe(`Up to ${MAX_STOPS_PER_REQUEST} stop ids, comma-separated`),
  }),
  response: { 200: z.array(stopDeparturesSchema), 400: errorSchema },
};

export const listNextServiceContract = {
  operationId: "listNextService",
  summary: "The next timetabled departure of each stop around a point",
  description: "A stop with none left in the timetable is left out.",
  querystring: areaQuery,
  response: { 200: z.array(nextServiceSchema), 400: errorSchema },
};
