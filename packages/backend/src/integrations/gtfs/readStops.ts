import { parseStopCode } from "@transit/core";

import type { FeedSource } from "./FeedSource.ts";
import { FEED_LIMITS } from "./limits.ts";
import { parseAddress, tidyName } from "./spelling.ts";
import type { FeedId, FeedStop } from "./types.ts";

const STATION = 1;

export function isOnEarth(lat: number, lon: number): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

export async function readStops(source: FeedSource): Promise<Map<FeedId, FeedStop>> {
  const stops = new Map<FeedId, FeedStop>();
  const parentsOfCodeless = new Map<FeedId, FeedId>();

  await source.read(
    "stops.txt",
    (header) => {
      const idColumn = header.required("stop_id");
      const codeColumn = header.required("stop_code");
      const nameColumn = header.required("stop_name");
      const latColumn = header.required("stop_lat");
      const lonColumn = header.required("stop_lon");
      const descriptionColumn = header.optional("stop_desc");
      const typeColumn = header.optional("location_type");
      const parentColumn = header.optional("parent_station");
      return (row) => {
        const id = row.id(idColumn);
        const type = row.integer(typeColumn);
        const lat = row.decimal(latColumn);
        const lon = row.decimal(lonColumn);
        if (type > STATION) return source.log.skip("entrances and other parts of stations");
        if (!isOnEarth(lat, lon)) return source.log.skip("stops with no position");
        if (stops.has(id)) return source.log.skip("stops with a repeated id");
        const code = parseStopCode(row.text(codeColumn)) ?? "";
        if (!code) parentsOfCodeless.set(id, row.id(parentColumn));
        stops.set(id, {
          code,
          name: tidyName(row.text(nameColumn)),
          ...parseAddress(row.text(descriptionColumn)),
          lat: Number(lat.toFixed(6)),
          lon: Number(lon.toFixed(6)),
          isStation: type === STATION,
        });
      };
    },
    FEED_LIMITS.records,
  );

  for (const [id, parentId] of parentsOfCodeless) {
    const station = stops.get(parentId);
    if (station?.code) {
      stops.set(id, station);
    } else {
      stops.delete(id);
      source.log.skip("stops with no code");
    }
  }
  return stops;
}
