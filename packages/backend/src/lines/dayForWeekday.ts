import { type Day, weekdayOf } from "../timetable/serviceDays.ts";
import type { Timetable } from "../timetable/types.ts";

/** The one date that stands for a weekday: the next from today, or the nearest that the timetable has. */
export function dayForWeekday({ firstDay, lastDay }: Timetable, today: Day, weekday: number): Day {
  const from = Math.max(firstDay, Math.min(today, lastDay - 6));
  return from + ((weekday - weekdayOf(from) + 7) % 7);
}
