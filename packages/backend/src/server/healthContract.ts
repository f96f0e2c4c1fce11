import { z } from "zod";

import { liveStatusSchema } from "../http/schemas.ts";

export const healthSchema = z
  .object({
    demo: z.boolean(),
    live: liveStatusSchema,
    timetable: z.object({
      firstDate: z.iso.date(),
      lastDate: z.iso.date(),
      expired: z.boolean(),
      importedAt: z.string(),
    }),
  })
  .meta({ id: "Health" });

export const getHealthContract = {
  operationId: "getHealth",
  summary: "The timetable's dates and the state of the live feed",
  response: { 200: healthSchema },
};
