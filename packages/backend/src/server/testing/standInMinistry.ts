import { createHash } from "node:crypto";
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";

import { onTestFinished } from "vitest";

import { feedAddresses } from "../../integrations/gtfs/download.ts";

/** How the Ministry's file server is known to go wrong. */
export const FAULTS = {
  webPage: (reply) => reply.writeHead(200, { "content-type": "text/html" }).end("<html>בתחזוקה</html>"),
  webPageCalledZip: (reply) => reply.end("<html>בתחזוקה</html>"),
  unavailable: (reply) => reply.writeHead(503).end(),
  cutShort: (reply, zip) =>
    reply.writeHead(200, { "content-length": zip.length }).write(zip.subarray(0, 500), () => reply.destroy()),
  cutShortSilently: (reply, zip) => reply.end(zip.subarray(0, 500)),
  stalled: (reply, zip) => reply.writeHead(200, { "content-length": zip.length }).write(zip.subarray(0, 500)),
};

/** A file server on loopback that lasts for the test. Set its `feed`, `sideFile` and `fault` at any time. */
export async function standInMinistry(feed: Buffer) {
  const state = {
    feed,
    sideFile: undefined as Buffer | undefined,
    fault: undefined as keyof typeof FAULTS | undefined,
    requests: [] as { url: string; headers: IncomingHttpHeaders }[],
  };
  const server = createServer(({ url, headers }, reply) => {
    state.requests.push({ url, headers });
    const zip = url.includes("RouteNetworks") ? state.sideFile : state.feed;
    if (!zip) return reply.writeHead(404).end();
    reply.setHeader("content-type", "application/x-zip-compressed");
    if (state.fault) return FAULTS[state.fault](reply, zip);

    const etag = `"${createHash("sha256").update(zip).digest("hex")}"`;
    if (headers["if-none-match"] === etag) return reply.writeHead(304).end();
    reply.writeHead(200, { etag, "content-length": zip.length }).end(zip);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const source = feedAddresses(`http://127.0.0.1:${server.address().port}/gtfsfiles/Gtfs_10_days.zip`);
  return Object.assign(state, { source });
}
