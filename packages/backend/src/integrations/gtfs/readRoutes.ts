import { parseLineNumber } from "@transit/core";

import type { FeedSource } from "./FeedSource.ts";
import { FEED_LIMITS } from "./limits.ts";
import { tidyName } from "./spelling.ts";
import type { FeedId, FeedRoute, Mode } from "./types.ts";

/** Every other `route_type` is a bus of some kind: shared taxis and on-demand lines among them. */
const MODES: Record<number, Mode> = {
  0: "lightRail",
  1: "lightRail",
  2: "rail",
  5: "cable",
  6: "cable",
  7: "cable",
};

/** The legacy `route_desc`: catalogue number, direction, alternative. */
const CATALOGUE = /^(\d+)-(\d)-/;

export async function readAgencies(source: FeedSource): Promise<Map<string, string>> {
  const agencies = new Map<string, string>();
  await source.read(
    "agency.txt",
    (header) => {
      const idColumn = header.required("agency_id");
      const nameColumn = header.required("agency_name");
      return (row) => agencies.set(row.text(idColumn), tidyName(row.text(nameColumn)));
    },
    FEED_LIMITS.records,
  );
  return agencies;
}

export async function readRoutes(
  source: FeedSource,
  agencies: Map<string, string>,
): Promise<Map<FeedId, FeedRoute>> {
  const routes = new Map<FeedId, FeedRoute>();
  await source.read(
    "routes.txt",
    (header) => {
      const idColumn = header.required("route_id");
      const agencyColumn = header.required("agency_id");
      const numberColumn = header.required("route_short_name");
      const typeColumn = header.required("route_type");
      const descriptionColumn = header.optional("route_desc");
      return (row) => {
        const id = row.id(idColumn);
        const agencyId = row.text(agencyColumn);
        if (!agencies.has(agencyId)) return source.log.skip("routes of an unknown agency");
        if (routes.has(id)) return source.log.skip("routes with a repeated id");
        const mode = MODES[row.integer(typeColumn)] ?? "bus";
        const shortName = mode === "rail" ? "" : row.text(numberColumn);
        const [, number, direction] = CATALOGUE.exec(row.text(descriptionColumn)) ?? [];
        routes.set(id, {
          id: String(id),
          agencyId,
          shortName: parseLineNumber(shortName) ?? tidyName(shortName),
          mode,
          catalogue: number && direction ? { number, direction } : null,
        });
      };
    },
    FEED_LIMITS.records,
  );
  return routes;
}
