import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import { sendJson } from "../http/sendJson.ts";
import type { LiveFeed } from "../integrations/siri/liveFeed.ts";
import { isoDateOf, israelDayAt, toIsraelIso } from "../timetable/serviceDays.ts";
import type { Timetable } from "../timetable/types.ts";
import { getHealthContract } from "./healthContract.ts";

export function describeTimetable({ firstDay, lastDay, importedAt }: Timetable, now: number) {
  return {
    firstDate: isoDateOf(firstDay),
    lastDate: isoDateOf(lastDay),
    expired: israelDayAt(now) > lastDay,
    importedAt: toIsraelIso(importedAt),
  };
}

export function registerHealthRoutes(app: App, context: RouteContext, demo: boolean, liveFeed?: LiveFeed) {
  app.get("/health", { schema: getHealthContract }, async (_request, reply) => {
    const timetable = describeTimetable(context.timetable(), context.now());
    return sendJson(reply, { demo, live: liveFeed?.status() ?? "off", timetable }, "live");
  });
}
