import { constants, gzipSync } from "node:zlib";

import type { FastifyReply } from "fastify";

const CACHE_CONTROL = {
  /** The same for everyone while the timetable lasts. The app has its own cache, so only a CDN keeps it. */
  timetable: "public, max-age=0, s-maxage=300",
  /** Depends on the minute. The app also sets its clock by these replies, which a cache would make stale. */
  live: "no-store",
};

export type Freshness = keyof typeof CACHE_CONTROL;

/** Below about one packet, compressing saves the rider nothing. */
const MIN_COMPRESSED_LENGTH = 1024;

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;

/**
 * Sends an object, or text or bytes that are JSON already. Replies are not checked against their contract
 * here, which would double their cost; the test app checks them.
 */
export function sendJson(reply: FastifyReply, body: object | string, freshness: Freshness): FastifyReply {
  const json = typeof body === "string" || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  reply
    .header("content-type", "application/json; charset=utf-8")
    .header("cache-control", CACHE_CONTROL[freshness])
    .header("vary", "accept-encoding");

  const accepted = reply.request.headers["accept-encoding"] ?? "";
  if (json.length < MIN_COMPRESSED_LENGTH || !ACCEPTS_GZIP.test(accepted)) return reply.send(json);
  // Synchronous on purpose: at these sizes a trip to the thread pool costs more than the work.
  return reply.header("content-encoding", "gzip").send(gzipSync(json, { level: constants.Z_BEST_SPEED }));
}
