import { DAY_MS } from "@transit/core";
import { LRUCache } from "lru-cache";

import type { Day } from "../integrations/gtfs/types.ts";

export type { Day };

const HOUR_MS = 3_600_000;
const WEEKDAY_OF_DAY_ZERO = 4;

const israelHourOfDay = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Asia/Jerusalem",
  hour: "numeric",
  hourCycle: "h23",
});

// Israel's clocks change on the hour, so one slow look-up serves a whole hour.
const offsetsByHour = new LRUCache<number, number>({
  max: 10_000,
  memoMethod: (hour) => (Number(israelHourOfDay.format(hour * HOUR_MS)) - (hour % 24) + 24) % 24,
});

const isoDates = new LRUCache<Day, string>({
  max: 1000,
  memoMethod: (day) => new Date(day * DAY_MS).toISOString().slice(0, 10),
});

function offsetHoursAt(instant: number): number {
  const hour = Math.floor(instant / HOUR_MS);
  return offsetsByHour.get(hour) ?? offsetsByHour.memo(hour);
}

/** `2027-01-06` */
export function isoDateOf(day: Day): string {
  return isoDates.get(day) ?? isoDates.memo(day);
}

export function dayOfIsoDate(isoDate: string): Day {
  return Date.parse(isoDate) / DAY_MS;
}

/** The date in Israel at an instant. */
export function israelDayAt(instant: number): Day {
  return Math.floor((instant + offsetHoursAt(instant) * HOUR_MS) / DAY_MS);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (day + WEEKDAY_OF_DAY_ZERO) % 7;
}

/** The instant that a day's times count from: noon less 12 hours, which is not midnight when clocks change. */
export function serviceDayStart(day: Day): number {
  return day * DAY_MS - offsetHoursAt(day * DAY_MS + 12 * HOUR_MS) * HOUR_MS;
}

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** `2027-01-06T08:10:00+02:00` */
export function toIsraelIso(instant: number): string {
  const offset = offsetHoursAt(instant);
  const local = instant + offset * HOUR_MS;
  const seconds = Math.floor((local % DAY_MS) / 1000);
  const time = `${twoDigits(Math.floor(seconds / 3600))}:${twoDigits(Math.floor(seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return `${isoDateOf(Math.floor(local / DAY_MS))}T${time}+${twoDigits(offset)}:00`;
}
