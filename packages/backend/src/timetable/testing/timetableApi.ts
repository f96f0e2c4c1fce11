import { createTestApp } from "../../http/testing/testApp.ts";
import { registerLineRoutes } from "../../lines/routes.ts";
import { registerPlaceRoutes } from "../../places/routes.ts";
import { registerStopRoutes } from "../../stops/routes.ts";
import type { Timetable } from "../types.ts";
import { FIRST_DATE } from "./feedTables.ts";

/** The routes that need only a timetable, with the clock at 06:00 on a date. */
export function timetableApi(timetable: Timetable, today = FIRST_DATE) {
  const context = { timetable: () => timetable, now: () => Date.parse(`${today}T06:00:00+02:00`) };
  const app = createTestApp((routes) => {
    for (const register of [registerStopRoutes, registerLineRoutes, registerPlaceRoutes])
      register(routes, context);
  });
  const request = (path: string, query: Record<string, unknown> = {}) =>
    app.inject(`${path}?${new URLSearchParams(query)}`);

  return {
    request,
    async get(path: string, query?: Record<string, unknown>) {
      const reply = await request(path, query);
      if (reply.statusCode !== 200) throw new Error(`${path}: ${reply.statusCode} ${reply.body}`);
      return reply.json();
    },
  };
}
