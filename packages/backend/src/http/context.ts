import type { Timetable } from "../timetable/types.ts";

export interface RouteContext {
  /** The timetable can be replaced between requests: ask once in each, and keep it no longer. */
  timetable(): Timetable;
  /** Milliseconds since the epoch. */
  now(): number;
}
