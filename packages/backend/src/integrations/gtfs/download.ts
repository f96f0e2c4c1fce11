import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { FeedError } from "./FeedError.ts";
import { FEED_LIMITS } from "./limits.ts";

const MINISTRY_FEED_URL = "https://gtfs.mot.gov.il/gtfsfiles/Gtfs_10_days.zip";

/** The side file that says which routes are one line. The importer looks for it beside the feed. */
export const NETWORKS_FILE_NAME = "RouteNetworksByDate_10_Days.zip";

const MAX_DOWNLOAD_MS = 60 * 60_000;

export interface FeedAddresses {
  feedUrl: string;
  networksUrl: string;
}

export function feedAddresses(feedUrl = MINISTRY_FEED_URL, networksUrl?: string): FeedAddresses {
  return { feedUrl, networksUrl: networksUrl ?? new URL(NETWORKS_FILE_NAME, feedUrl).href };
}

/** What the server called the copy it sent, for the next conditional GET. */
export interface Edition {
  etag: string | null;
  lastModified: string | null;
}

interface DownloadRequest {
  url: string;
  path: string;
  known?: Edition;
  maxBytes?: number;
  onProgress?: (fraction: number) => void;
}

/** Saves `url` at `path`, or returns nothing when the server still has the `known` edition. */
export async function downloadZip(request: DownloadRequest): Promise<Edition | undefined> {
  const connection = new AbortController();
  try {
    return await transfer(
      request,
      AbortSignal.any([connection.signal, AbortSignal.timeout(MAX_DOWNLOAD_MS)]),
    );
  } catch (error) {
    const { host, pathname } = new URL(request.url);
    throw new FeedError(`Could not download ${host}${pathname}: ${reasonOf(error as Error)}.`);
  } finally {
    // A refused reply that was never read would hold its connection open.
    connection.abort();
  }
}

async function transfer(request: DownloadRequest, signal: AbortSignal) {
  const { url, path, known, maxBytes = FEED_LIMITS.zipBytes, onProgress } = request;
  // Always a GET: the Ministry answers HEAD with a web page.
  const response = await fetch(url, {
    signal,
    headers: {
      "user-agent": "transit-realtime",
      "accept-encoding": "identity",
      ...(known?.etag && { "if-none-match": known.etag }),
      ...(known?.lastModified && { "if-modified-since": known.lastModified }),
    },
  });
  if (response.status === 304 && known) return undefined;

  const { headers, body } = response;
  if (response.status !== 200 || !body) throw new Error(`the server answered ${response.status}`);
  if (headers.get("content-type")?.includes("html")) throw new Error("it sent a web page, not a zip file");

  const total = Number(headers.get("content-length"));
  await pipeline(async function* () {
    let received = 0;
    for await (const chunk of body) {
      received += chunk.length;
      if (Math.max(received, total) > maxBytes) {
        throw new Error(`it is over the limit of ${maxBytes / 1e6} MB`);
      }
      onProgress?.(total && received / total);
      yield chunk;
    }
  }, createWriteStream(path));
  return { etag: headers.get("etag"), lastModified: headers.get("last-modified") };
}

/** fetch says only "fetch failed" or "terminated", and keeps the reason in `cause`. */
function reasonOf({ message, cause }: Error): string {
  if (message === "terminated") return "the transfer was cut short";
  return cause instanceof Error ? cause.message || cause.name : message;
}
