import { parseStopCode } from "@transit/core";

import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import { badInput, notFound } from "../http/errors.ts";
import { sendJson } from "../http/sendJson.ts";
import { getStopContract, listStopsContract } from "./contract.ts";
import { findNearbyStops } from "./nearbyStops.ts";
import { describeStop, nearbyStopsJson } from "./stopJson.ts";

export function registerStopRoutes(app: App, context: RouteContext): void {
  app.get("/stops", { schema: listStopsContract }, ({ query }, reply) => {
    const found = findNearbyStops(context.timetable(), query, query.radius, query.atLeast);
    sendJson(reply, nearbyStopsJson(found, query.lang), "timetable");
  });

  app.get("/stops/:code", { schema: getStopContract }, ({ params, query }, reply) => {
    const code = parseStopCode(params.code);
    if (code === null) throw badInput("code", "A stop code is 1 to 6 digits");
    const stop = context.timetable().stopByCode(code);
    if (!stop) throw notFound("No stop has this code");
    sendJson(reply, describeStop(stop, query.lang), "timetable");
  });
}
