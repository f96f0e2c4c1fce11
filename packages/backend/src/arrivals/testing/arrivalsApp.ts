import { createTestApp } from "../../http/testing/testApp.ts";
import { registerArrivalRoutes } from "../routes.ts";

/** An instant from Israel's winter clock: `08:10` on Sunday 2027-01-03, or on another date. */
export const at = (clock: string, date = "2027-01-03") => Date.parse(`${date}T${clock}+02:00`);

/** The arrival routes over a timetable, with a clock that the test sets. */
export function arrivalsApp(timetable, now: number, liveFeed?) {
  const clock = { now };
  const context = { timetable: () => timetable, now: () => clock.now };
  const app = createTestApp((app) => registerArrivalRoutes(app, context, liveFeed));
  return { clock, get: (url: string) => app.inject(url) };
}

/** `5 08:10`, and `5 08:10 live 08:13` for a bus that reports. */
export function describeRow({ shortName, scheduledAt, estimatedAt }): string {
  const planned = `${shortName} ${scheduledAt.slice(11, 16)}`;
  return estimatedAt ? `${planned} live ${estimatedAt.slice(11, 16)}` : planned;
}
