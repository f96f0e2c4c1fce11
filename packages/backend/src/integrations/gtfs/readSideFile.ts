import { readdir } from "node:fs/promises";
import { dirname, join } from "node:path";

import { listMembers } from "./archive.ts";
import { FeedError } from "./FeedError.ts";
import { type FeedLog, FeedSource } from "./FeedSource.ts";
import { FEED_LIMITS } from "./limits.ts";
import type { Catalogue, FeedId, FeedRoute } from "./types.ts";

const SIDE_FILE = /^RouteNetworksByDate.*\.zip$/i;

async function readCatalogues(path: string, log: FeedLog): Promise<Map<FeedId, Catalogue>> {
  const members = await listMembers(path);
  const table = [...members.keys()].find((name) => name.startsWith("routenetworks"));
  if (!table) throw new FeedError("It holds no RouteNetworksByDate.txt.");

  const catalogues = new Map<FeedId, Catalogue>();
  await new FeedSource(members, { ...log, progress() {} }).read(
    table,
    (header) => {
      const routeColumn = header.required("RouteId");
      const numberColumn = header.required("OfficeLineId");
      const directionColumn = header.required("Direction");
      return (row) => {
        const catalogue = { number: row.text(numberColumn), direction: row.text(directionColumn) };
        if (catalogue.number && catalogue.direction) catalogues.set(row.id(routeColumn), catalogue);
      };
    },
    FEED_LIMITS.records,
  );
  return catalogues;
}

/** The ten-day format keeps catalogue numbers in a second zip. Lines can do without, so its faults are notes. */
export async function addCataloguesFromSideFile(
  feedPath: string,
  routes: Map<FeedId, FeedRoute>,
  log: FeedLog,
): Promise<void> {
  if (routes.values().some((route) => route.catalogue)) return;
  const folder = dirname(feedPath);
  const name = (await readdir(folder)).sort().findLast((file) => SIDE_FILE.test(file));
  if (!name)
    return log.note("No RouteNetworksByDate zip is beside the feed, so lines are grouped by their stops.");
  try {
    const catalogues = await readCatalogues(join(folder, name), log);
    for (const [id, route] of routes) route.catalogue = catalogues.get(id) ?? null;
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    log.note(`${name} was not used, so lines are grouped by their stops. ${error.message}`);
  }
}
