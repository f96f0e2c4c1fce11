import type { Language } from "@transit/core";
import type { FastifyReply } from "fastify";

import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import { badInput, notFound } from "../http/errors.ts";
import { sendJson } from "../http/sendJson.ts";
import type { LiveFeed } from "../integrations/siri/liveFeed.ts";
import type { Priority, Visit } from "../integrations/siri/types.ts";
import type { Stop, Timetable } from "../timetable/types.ts";
import {
  listArrivalsContract,
  listDeparturesContract,
  listNextServiceContract,
  MAX_STOPS_PER_REQUEST,
} from "./contract.ts";
import { fullBoard, nextServiceAround, type View } from "./service.ts";
import { createSharedBoards } from "./sharedBoards.ts";

const NO_VISITS: Visit[] = [];

function parseStopIds(list: string): string[] {
  const ids = new Set(list.split(",").map((id) => id.trim()));
  ids.delete("");
  if (ids.size > MAX_STOPS_PER_REQUEST) throw badInput("stops", `At most ${MAX_STOPS_PER_REQUEST} ids`);
  return [...ids];
}

/** The app sets its clock by `Date`, so that is the instant which the minutes were counted from. */
function sendAt(reply: FastifyReply, now: number, body: object) {
  return sendJson(reply.header("date", new Date(now).toUTCString()), body, "live");
}

export function registerArrivalRoutes(app: App, context: RouteContext, liveFeed: LiveFeed | undefined): void {
  const briefBoards = createSharedBoards();

  /** In whole seconds, as `Date` and the timetable are. */
  function viewOf(timetable: Timetable, lang: Language): View {
    return { timetable, lang, now: Math.floor(context.now() / 1000) * 1000 };
  }

  /** Each stop's visits, with the state of the live feed put on the reply. */
  async function visitsAt(stops: Stop[], priority: Priority, reply: FastifyReply) {
    const codes = stops.map(({ code }) => code);
    const visits = await liveFeed?.visitsAt(codes, priority);
    reply.header("x-live-status", !visits ? "off" : visits.includes(undefined) ? "down" : "ok");
    return stops.map((_, index) => visits?.[index] ?? NO_VISITS);
  }

  app.get("/stops/:id/arrivals", { schema: listArrivalsContract }, async ({ params, query }, reply) => {
    const timetable = context.timetable();
    const stop = timetable.stopById(params.id);
    if (!stop) throw notFound("No stop with this id");
    const line = query.line === undefined ? undefined : timetable.lineById(query.line);
    if (query.line !== undefined && !line) throw notFound("No line with this id");

    const [visits = []] = await visitsAt([stop], "board", reply);
    const view = viewOf(timetable, query.lang);
    const { arrivals, nextDeparture } = fullBoard(view, stop, visits, line);
    if (nextDeparture) reply.header("x-next-departure", nextDeparture);
    return sendAt(reply, view.now, arrivals);
  });

  app.get("/departures", { schema: listDeparturesContract }, async ({ query }, reply) => {
    const timetable = context.timetable();
    const stops = parseStopIds(query.stops).flatMap((id) => timetable.stopById(id) ?? []);
    const visits = await visitsAt(stops, "nearby", reply);
    const view = viewOf(timetable, query.lang);
    return sendAt(reply, view.now, briefBoards(view, stops, visits));
  });

  app.get("/departures/next", { schema: listNextServiceContract }, async ({ query }, reply) => {
    const view = viewOf(context.timetable(), query.lang);
    return sendAt(reply, view.now, nextServiceAround(view, query, query.radius));
  });
}
