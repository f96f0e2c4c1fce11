import { existsSync } from "node:fs";
import { join } from "node:path";

import { z } from "zod";

import { type FeedAddresses, feedAddresses } from "../integrations/gtfs/download.ts";
import type { ServerOptions } from "../server/startServer.ts";

/** The word that stands for the Ministry's feed where a zip's path is expected. */
export const MINISTRY = "ministry";

const address = z.url({ protocol: /^https?$/, error: "must be a full http or https address" }).optional();

const environmentSchema = z.object({
  GTFS_URL: address,
  GTFS_NETWORKS_URL: address,
  SIRI_KEY: z.string().optional(),
  SIRI_URL: address,
  SIRI_REQUESTS_PER_SECOND: z.coerce.number("must be a number").positive("must be above 0").optional(),
});

function readEnvironment() {
  // A variable that is set to nothing is unset, and a pasted key often ends in a line break.
  const trimmed = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(" "));
  return data;
}

export function feedSource(feed: string): string | FeedAddresses {
  if (feed !== MINISTRY) return feed;
  const { GTFS_URL, GTFS_NETWORKS_URL } = readEnvironment();
  return feedAddresses(GTFS_URL, GTFS_NETWORKS_URL);
}

export function siriSettings(): ServerOptions["siri"] {
  const { SIRI_KEY: key, SIRI_URL: url, SIRI_REQUESTS_PER_SECOND: requestsPerSecond } = readEnvironment();
  return key ? { key, url, requestsPerSecond } : undefined;
}

/** The browser app's folder, if it is built. The package keeps its bundle at this file's depth. */
export function builtWebRoot(): string | undefined {
  const root = join(import.meta.dirname, "../../../mobile/dist/web");
  return existsSync(join(root, "index.html")) ? root : undefined;
}
