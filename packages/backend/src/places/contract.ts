import { z } from "zod";

import { errorSchema, languageQuery, textParameter } from "../http/schemas.ts";

export const geocodeContract = {
  operationId: "geocode",
  summary: "The position of a street, with or without a house number; {} when there is none",
  querystring: languageQuery.extend({ street: textParameter, city: textParameter }),
  response: {
    200: z
      .object({ lat: z.number().optional(), lon: z.number().optional() })
      .meta({ id: "GeocodedPosition" }),
    400: errorSchema,
  },
};

export const listCitiesContract = {
  operationId: "listCities",
  summary: "City names for autocomplete, the best served first",
  querystring: languageQuery.extend({
    q: textParameter.optional().describe("Keep the cities that match this start of a name, in any language"),
  }),
  response: { 200: z.array(z.string()), 400: errorSchema },
};
