import type { z } from "zod";

import type { Day } from "../timetable/serviceDays.ts";
import type { Line, Timetable } from "../timetable/types.ts";
import type { frequencyBucketSchema } from "./contract.ts";
import { dayForWeekday } from "./dayForWeekday.ts";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** Every variant's departures by hour, on one date for each weekday: adding two would let a holiday distort both. */
export function frequencyOf(
  timetable: Timetable,
  line: Line,
  today: Day,
): z.infer<typeof frequencyBucketSchema>[] {
  return WEEKDAYS.flatMap((weekday) => {
    const day = dayForWeekday(timetable, today, weekday);
    const minutes = line.runs.flatMap((run) =>
      Array.from(timetable.startsOn(run, day), (seconds) => Math.floor(seconds / 60)),
    );
    return Array.from(
      Map.groupBy(minutes, (minute) => Math.floor(minute / 60) % 24),
      ([hour, inHour]) => ({
        lineId: line.id,
        weekday,
        hour,
        departures: inHour.length,
        firstMin: Math.min(...inHour),
        lastMin: Math.max(...inHour),
      }),
    ).sort((a, b) => a.hour - b.hour);
  });
}
