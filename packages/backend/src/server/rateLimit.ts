import rateLimit from "@fastify/rate-limit";

import type { App } from "../http/app.ts";
import { HttpError } from "../http/errors.ts";

/** A mobile carrier puts many phones behind one address, so this is sized for a crowd. */
export const DEFAULT_REQUESTS_PER_MINUTE = 12_000;

const REMEMBERED_ADDRESSES = 50_000;

export async function registerRateLimit(app: App, requestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: 60_000,
    cache: REMEMBERED_ADDRESSES,
    // A CDN would hand one client's count to all the others.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
    errorResponseBuilder: (_request, { max, after }) =>
      new HttpError(429, "rate_limited", `Over ${max} requests a minute from one address; retry in ${after}`),
  });
  // A hook of the whole app, so that unknown paths count too.
  app.addHook("onRequest", app.rateLimit());
}
