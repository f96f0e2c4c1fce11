import { metresBetween } from "@transit/core";
import { expect, test } from "vitest";

import { tablesOfZip } from "../arrivals/testing/tablesOfZip.ts";
import { realFeedPath, timetableOfZip } from "../timetable/testing/testTimetable.ts";
import { timetableApi } from "../timetable/testing/timetableApi.ts";

/** Each served code with its position and lines, read row by row with none of the importer's code. */
function servedStops(tables) {
  const byId = (table: string, id: string) => new Map(tables[table].map((row) => [row[id], row]));
  const [stops, routes, trips] = [
    byId("stops.txt", "stop_id"),
    byId("routes.txt", "route_id"),
    byId("trips.txt", "trip_id"),
  ];
  const agencies = byId("agency.txt", "agency_id");
  const served = new Map();

  for (const [tripId, calls] of Map.groupBy(tables["stop_times.txt"], (row) => row.trip_id)) {
    const route = routes.get(trips.get(tripId).route_id);
    const [catalogue, direction] = route.route_desc.split("-");
    const last = Math.max(...calls.map((call) => Number(call.stop_sequence)));
    for (const call of calls) {
      const own = stops.get(call.stop_id);
      const { stop_lat, stop_lon, stop_name } = stops.get(own.parent_station) ?? own;
      const stop = served.get(own.stop_code) ?? {
        lat: Number(stop_lat),
        lon: Number(stop_lon),
        stop_name,
        lines: new Map(),
      };
      served.set(own.stop_code, stop);
      const line = stop.lines.get(`${catalogue}-${direction}`) ?? {
        label: `${agencies.get(route.agency_id).agency_name} ${route.route_short_name}`,
        dropOffOnly: true,
      };
      stop.lines.set(`${catalogue}-${direction}`, line);
      if (call.pickup_type !== "1" && Number(call.stop_sequence) !== last) line.dropOffOnly = false;
    }
  }
  return served;
}

const withoutMarks = (name: string) => name.replace(/['"\s]/g, "");

test.for(["yavne-2019.zip", "ten-routes-2016.zip"])(
  "the stops and lines around every served stop equal a brute-force reading of %s",
  async (name, { skip }) => {
    const path = realFeedPath(name);
    skip(!path, "REAL_FEEDS_DIR does not name the folder of the real extracts");
    const served = servedStops(await tablesOfZip(path));
    const api = timetableApi(await timetableOfZip(path));
    expect(served.size).toBeGreaterThan(40);

    for (const { lat, lon } of served.values()) {
      const center = { lat: lat + 0.001, lon: lon - 0.001 };
      const expected = [...served]
        .filter(([, stop]) => metresBetween(center, stop) <= 680)
        .sort(([, a], [, b]) => metresBetween(center, a) - metresBetween(center, b))
        .map(([code, stop]) => ({
          code,
          name: withoutMarks(stop.stop_name),
          lines: [...stop.lines.values()].map((line) => `${line.label} ${line.dropOffOnly}`).sort(),
        }));
      const found = (await api.get("/stops", { ...center, radius: 680 })).map((stop) => ({
        code: stop.code,
        name: withoutMarks(stop.name),
        lines: stop.lines.map((line) => `${line.operatorName} ${line.shortName} ${line.dropOffOnly}`).sort(),
      }));
      expect(found).toEqual(expected);
    }
  },
);
