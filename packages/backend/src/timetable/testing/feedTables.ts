import { DEMO_CENTER, movePoint } from "@transit/core";

import type { TableRows } from "../../integrations/gtfs/writeFeedZip.ts";
import { dayOfIsoDate, isoDateOf, weekdayOf } from "../serviceDays.ts";

export type Dialect = "tenDay" | "legacy";

export const DIALECTS: Dialect[] = ["tenDay", "legacy"];

export type TestStop = {
  code: string;
  /** What calls name it by. The code, unless two rows share one. */
  key?: string;
  name?: string;
  street?: string;
  city?: string;
  /** Metres east and north of DEMO_CENTER. By default stops stand 300 m apart, going north. */
  at?: [east: number, north: number];
  isStation?: boolean;
  /** Its station's key. */
  parent?: string;
};

/** A stop's key, reached two minutes after the one before; or the same in detail. */
export type TestCall = string | { stop: string; minute?: number; pickup?: boolean; sequence?: number };

export type TestRoute = {
  id: string;
  /** The route's id by default; empty for a train. */
  number?: string;
  /** 3 (Egged) by default, and 2 for a train. Agencies 2, 3, 5 and 15 exist. */
  agency?: string;
  /** GTFS route_type: 3 by default, 2 for a train. */
  type?: number;
  directionId?: 0 | 1;
  /** Catalogue number, direction and alternative: `10001-1-#`. */
  catalogue?: string;
  /** For a train, its number. */
  headsign?: string;
  calls: TestCall[];
  /** `08:00`, `25:30` or `08:00:30`. One at 08:00 by default. */
  departures?: string[];
  /** ISO dates. Every day of the feed by default. */
  dates?: string[];
  /** 0 is Sunday. */
  weekdays?: number[];
  /** Metres east and north of DEMO_CENTER. */
  shape?: [east: number, north: number][];
};

export type TestFeed = {
  /** Sunday 2027-01-03 by default. */
  firstDate?: string;
  /** 10 by default. */
  days?: number;
  /** A stop that a route names and this list does not is made up. */
  stops?: TestStop[];
  /** List an id twice to give one route two runs. */
  routes: TestRoute[];
  /** By the Hebrew stop name or headsign. */
  translations?: Record<string, { en?: string; ar?: string }>;
};

export const FIRST_DATE = "2027-01-03";

const AGENCIES = { 2: "רכבת ישראל", 3: "אגד", 5: "דן", 15: "מטרופולין" };
const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];

export function pointAt(east: number, north: number) {
  const { lat, lon } = movePoint(movePoint(DEMO_CENTER, 90, east), 0, north);
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

const detailed = (call: TestCall) => (typeof call === "string" ? { stop: call } : call);
const compactDate = (day: number) => isoDateOf(day).replaceAll("-", "");

function clockAfter(departure: string, minutes: number): string {
  const [h = 0, m = 0, s = 0] = departure.split(":").map(Number);
  const seconds = h * 3600 + m * 60 + s + Math.round(minutes * 60);
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
}

function allStops(feed: TestFeed): TestStop[] {
  const stops = new Map((feed.stops ?? []).map((stop) => [stop.key ?? stop.code, stop]));
  for (const { stop } of feed.routes.flatMap((route) => route.calls.map(detailed))) {
    if (!stops.has(stop)) stops.set(stop, { code: stop });
  }
  return [...stops.values()];
}

/** The members of a feed's zip in one of the Ministry's dialects, and the rows of its side file. */
export function feedTables(feed: TestFeed, dialect: Dialect = "tenDay") {
  const legacy = dialect === "legacy";
  const firstDay = dayOfIsoDate(feed.firstDate ?? FIRST_DATE);
  const days = Array.from({ length: feed.days ?? 10 }, (_, index) => firstDay + index);
  const routes = [...new Map(feed.routes.map((route) => [route.id, route])).values()];
  const testStops = allStops(feed);
  const stopId = (key: string) =>
    (legacy ? 1000 : 5000) + testStops.findIndex((stop) => (stop.key ?? stop.code) === key);

  const stops = testStops.map(({ code, key, name, street = "", city = "תל אביב יפו", ...stop }, index) => {
    const { lat, lon } = pointAt(...(stop.at ?? [0, index * 300]));
    return {
      stop_id: stopId(key ?? code),
      stop_code: code,
      stop_name: (name ?? `תחנה ${code}`).replaceAll('"', legacy ? "''" : '"'),
      stop_desc: legacy
        ? `רחוב: ${street} עיר: ${city} רציף:  קומה: `
        : `Street: ${street} City: ${city} Platform:  Floor:`,
      stop_lat: lat,
      stop_lon: lon,
      location_type: stop.isStation ? 1 : 0,
      parent_station: stop.parent ? stopId(stop.parent) : "",
    };
  });

  const trips: TableRows = [];
  const stopTimes: TableRows = [];
  for (const [index, route] of feed.routes.entries()) {
    const running = (route.dates?.map(dayOfIsoDate) ?? days).filter(
      (day) => route.weekdays?.includes(weekdayOf(day)) ?? true,
    );
    for (const day of running) {
      for (const departure of route.departures ?? ["08:00"]) {
        const tripId = legacy ? `${trips.length + 1}_030127` : 1_232_000_001 + trips.length;
        trips.push({
          route_id: route.id,
          service_id: compactDate(day),
          trip_id: tripId,
          trip_headsign: route.headsign ?? "",
          direction_id: route.directionId ?? 0,
          shape_id: route.shape ? index + 1 : "",
        });
        for (const [position, call] of route.calls.map(detailed).entries()) {
          const time = clockAfter(departure, call.minute ?? position * 2);
          stopTimes.push({
            trip_id: tripId,
            arrival_time: time,
            departure_time: time,
            stop_id: stopId(call.stop),
            stop_sequence: call.sequence ?? position + 1,
            pickup_type: call.pickup === false ? 1 : 0,
          });
        }
      }
    }
  }

  const shapes = feed.routes.flatMap((route, index) =>
    (route.shape ?? []).map(([east, north], position) => ({
      shape_id: index + 1,
      shape_pt_lat: pointAt(east, north).lat,
      shape_pt_lon: pointAt(east, north).lon,
      shape_pt_sequence: position + 1,
    })),
  );

  const translations = Object.entries(feed.translations ?? {}).flatMap(([hebrew, texts]) =>
    Object.entries(texts).flatMap(([code, translation]): TableRows => {
      const language = code.toUpperCase();
      if (legacy) return [{ trans_id: hebrew, lang: language, translation }];
      const row = (table_name: string, field_name: string, record_id: string | number) => ({
        table_name,
        field_name,
        language,
        translation,
        record_id,
      });
      return [
        ...stops.filter((s) => s.stop_name === hebrew).map((s) => row("stops", "stop_name", s.stop_id)),
        ...trips
          .filter((t) => t.trip_headsign === hebrew)
          .map((t) => row("trips", "trip_headsign", t.trip_id)),
      ];
    }),
  );

  const members: Record<string, TableRows> = {
    "agency.txt": Object.entries(AGENCIES).map(([agency_id, agency_name]) => ({ agency_id, agency_name })),
    "stops.txt": stops,
    "routes.txt": routes.map(({ id, type = 3, ...route }) => ({
      route_id: id,
      agency_id: route.agency ?? (type === 2 ? "2" : "3"),
      route_short_name: route.number ?? (type === 2 ? "" : id),
      route_desc: legacy ? (route.catalogue ?? "") : "",
      route_type: type,
    })),
    "trips.txt": trips,
    "stop_times.txt": stopTimes,
    [legacy ? "calendar.txt" : "calendar_dates.txt"]: days.map(compactDate).map((date) =>
      legacy
        ? {
            service_id: date,
            ...Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1])),
            start_date: date,
            end_date: date,
          }
        : { service_id: date, date, exception_type: 1 },
    ),
    ...(shapes.length > 0 && { "shapes.txt": shapes }),
    ...(translations.length > 0 && { "translations.txt": translations }),
  };

  const sideRows = routes.flatMap(({ id, catalogue }) => {
    if (legacy || !catalogue) return [];
    const [OfficeLineId, Direction, LineAlternative] = catalogue.split("-");
    return [{ RouteId: id, OfficeLineId, Direction, LineAlternative }];
  });

  return { members, sideRows };
}
