import { parseLineNumber } from "@transit/core";

import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import { badInput, notFound } from "../http/errors.ts";
import { sendJson } from "../http/sendJson.ts";
import { israelDayAt, weekdayOf } from "../timetable/serviceDays.ts";
import type { Line, Timetable } from "../timetable/types.ts";
import {
  getLineContract,
  getLineFrequencyContract,
  getLineRouteContract,
  listLinesContract,
  listPathsContract,
} from "./contract.ts";
import { dayForWeekday } from "./dayForWeekday.ts";
import { describeLine, findLines } from "./findLines.ts";
import { frequencyOf } from "./frequency.ts";
import { describeRoute, representativeRun } from "./lineRoute.ts";
import { pathsAround } from "./pathsAround.ts";

function requireLine(timetable: Timetable, id: string): Line {
  const line = timetable.lineById(id);
  if (!line) throw notFound("No line has this id");
  return line;
}

export function registerLineRoutes(app: App, context: RouteContext): void {
  app.get("/lines", { schema: listLinesContract }, ({ query }, reply) => {
    const shortName = parseLineNumber(query.short);
    if (shortName === null) throw badInput("short", "A line number is 1 to 5 letters and digits");
    const lines = findLines(context.timetable(), shortName, query.city).map((line) =>
      describeLine(line, query.lang),
    );
    sendJson(reply, lines, "timetable");
  });

  app.get("/lines/:id", { schema: getLineContract }, ({ params, query }, reply) => {
    sendJson(reply, describeLine(requireLine(context.timetable(), params.id), query.lang), "timetable");
  });

  app.get("/lines/:id/route", { schema: getLineRouteContract }, ({ params, query }, reply) => {
    const timetable = context.timetable();
    const named = requireLine(timetable, params.id);
    const line = (query.direction ?? named.directionId) === named.directionId ? named : named.opposite;
    if (!line) throw notFound("This line runs in one direction only");
    const today = israelDayAt(context.now());
    const via = query.stop === undefined ? undefined : timetable.stopById(query.stop);
    const run = representativeRun(line, dayForWeekday(timetable, today, weekdayOf(today)), via);
    sendJson(reply, describeRoute(run, query.lang), "timetable");
  });

  app.get("/lines/:id/frequency", { schema: getLineFrequencyContract }, ({ params }, reply) => {
    const timetable = context.timetable();
    const line = requireLine(timetable, params.id);
    sendJson(reply, frequencyOf(timetable, line, israelDayAt(context.now())), "timetable");
  });

  app.get("/paths", { schema: listPathsContract }, ({ query }, reply) => {
    sendJson(reply, pathsAround(context.timetable(), query, query.radius), "timetable");
  });
}
