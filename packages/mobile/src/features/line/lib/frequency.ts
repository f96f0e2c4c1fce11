import { wallClockAt } from "@/lib/israelTime";
import type { FrequencyBucket } from "@/types/transit";

/** The hours before this one close the previous day's service. */
const FIRST_HOUR = 4;

const BANDS = [
  { fromHour: FIRST_HOUR, toHour: 7 },
  { fromHour: 7, toHour: 10 },
  { fromHour: 10, toHour: 15 },
  { fromHour: 15, toHour: 19 },
  { fromHour: 19, toHour: FIRST_HOUR },
];

export type HourCount = { hour: number; departures: number };

export type Band = { fromHour: number; toHour: number; departures: number; headwayMin: number | undefined };

export type DayFrequency = {
  /** All 24, from 04 round to 03. */
  hours: HourCount[];
  /** Only those with a departure. */
  bands: Band[];
  departures: number;
  firstMin: number;
  lastMin: number;
};

const placeInDay = (hour: number) => (hour + 24 - FIRST_HOUR) % 24;

const total = (hours: readonly HourCount[]) => hours.reduce((sum, { departures }) => sum + departures, 0);

/** 60 over the mean departures of the hours that have any, when that mean is 2 or more. */
function headwayOf(hours: readonly HourCount[]): number | undefined {
  const mean = total(hours) / hours.filter(({ departures }) => departures > 0).length;
  return mean >= 2 ? Math.max(1, Math.round(60 / mean)) : undefined;
}

/** Undefined for a day with no service. */
export function frequencyOn(buckets: readonly FrequencyBucket[], weekday: number): DayFrequency | undefined {
  const served = buckets.filter((bucket) => bucket.weekday === weekday && bucket.departures > 0);
  if (served.length === 0) return undefined;
  const hours = Array.from({ length: 24 }, (_, place) => {
    const hour = (place + FIRST_HOUR) % 24;
    return { hour, departures: served.find((bucket) => bucket.hour === hour)?.departures ?? 0 };
  });
  const bands = BANDS.map((band) => {
    const inBand = hours.slice(placeInDay(band.fromHour), placeInDay(band.toHour - 1) + 1);
    return { ...band, departures: total(inBand), headwayMin: headwayOf(inBand) };
  });
  return {
    hours,
    bands: bands.filter(({ departures }) => departures > 0),
    departures: total(hours),
    firstMin: Math.min(...served.map(({ firstMin }) => firstMin)),
    lastMin: Math.max(...served.map(({ lastMin }) => lastMin)),
  };
}

/** The bar that an instant falls in: 01:00 on Friday is near the end of Thursday's chart. */
export function barAt(instantMs: number): { weekday: number; hour: number } {
  const { weekday, hour } = wallClockAt(instantMs);
  return { weekday: hour < FIRST_HOUR ? (weekday + 6) % 7 : weekday, hour };
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Minutes into a service day as a clock shows them: 1470 is 00:30. */
export function clockTime(minutes: number): string {
  return `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
}
