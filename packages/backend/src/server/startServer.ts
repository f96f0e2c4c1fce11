import type { AddressInfo } from "node:net";

import type { FastifyServerOptions } from "fastify";

import { type App, createApp } from "../http/app.ts";
import { notFound } from "../http/errors.ts";
import { createLiveFeed } from "../integrations/siri/liveFeed.ts";
import { describeTimetable } from "./healthRoutes.ts";
import { DEFAULT_REQUESTS_PER_MINUTE, registerRateLimit } from "./rateLimit.ts";
import { PrivateRequestLog } from "./requestLog.ts";
import { registerRoutes } from "./routes.ts";
import { registerSecurityHeaders } from "./securityHeaders.ts";
import { dataFolder } from "./store/dataFolder.ts";
import { watchTimetable } from "./store/watchTimetable.ts";
import { registerWebApp } from "./webApp.ts";

const REQUEST_TIMEOUT_MS = 10_000;
/** Longer than the two seconds that a board may wait for live times. */
const DRAIN_MS = 3000;

export interface ServerOptions {
  dataDir: string;
  now: () => number;
  host?: string;
  port?: number;
  demo?: boolean;
  siri?: { key: string; url?: string; requestsPerSecond?: number };
  /** The built browser app. */
  webRoot?: string;
  /** Requests a minute from one address; 0 for no limit. */
  rateLimit?: number;
  /** The reverse proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  logger?: FastifyServerOptions["logger"];
}

export async function startServer(options: ServerOptions) {
  const { dataDir, now, siri, webRoot, demo = false, rateLimit = DEFAULT_REQUESTS_PER_MINUTE } = options;
  const app = createApp({
    logger: options.logger,
    logController: new PrivateRequestLog(),
    trustProxy: options.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // No route takes a body.
    bodyLimit: 1,
    // A request that arrives on an open connection during a stop is still answered.
    return503OnClosing: false,
  });

  const timetable = watchTimetable(dataFolder(dataDir).snapshot, {
    onReplaced: (next) => app.log.info(describeTimetable(next, now()), "timetable replaced"),
    onUnreadable: (err) => app.log.error({ err }, "the snapshot cannot be read; serving the one in memory"),
  });
  const liveFeed = siri && createLiveFeed({ ...siri, now, log: app.log });

  async function close() {
    await drain(app);
    timetable.close();
    liveFeed?.close();
  }

  try {
    await registerSecurityHeaders(app);
    if (rateLimit > 0) await registerRateLimit(app, rateLimit);
    registerRoutes(app, { timetable: timetable.current, now }, demo, liveFeed);
    if (webRoot) await registerWebApp(app, webRoot);
    app.setNotFoundHandler(() => {
      throw notFound("No such endpoint");
    });
    await app.listen({ host: options.host ?? "127.0.0.1", port: options.port ?? 0 });
  } catch (error) {
    await close();
    throw error;
  }

  return {
    url: urlOf(app.server.address() as AddressInfo),
    log: app.log,
    timetable: timetable.current,
    close,
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;

function urlOf({ address, family, port }: AddressInfo): string {
  const host = address === "127.0.0.1" ? "localhost" : address;
  return `http://${family === "IPv6" ? `[${host}]` : host}:${port}`;
}

/** Node closes only the connections that are idle when the stop begins; the rest would be kept alive. */
async function drain(app: App): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
