import cors from "@fastify/cors";
import helmet from "helmet";

import type { App } from "../http/app.ts";

const MAPBOX = "https://api.mapbox.com";

const setHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its styles inline, and Mapbox's logo comes in its stylesheet.
      styleSrc: ["'self'", "'unsafe-inline'", MAPBOX],
      imgSrc: ["'self'", "data:", "blob:", MAPBOX],
      connectSrc: ["'self'", MAPBOX],
      workerSrc: ["'self'", "blob:"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // A Mapbox token can be tied to an origin. The rest of the address names the rider's stop or street.
  referrerPolicy: { policy: "strict-origin" },
  xFrameOptions: { action: "deny" },
  // These need HTTPS, which is the reverse proxy's; on a plain LAN address browsers report them as errors.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // These speak only to browsers and plug-ins that cannot run the app.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

export async function registerSecurityHeaders(app: App): Promise<void> {
  app.addHook("onRequest", (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
  // The data is public and there are no cookies, so any page may read it.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "HEAD"],
    exposedHeaders: ["Date", "Retry-After", "X-Live-Status", "X-Next-Departure"],
    maxAge: 86_400,
    strictPreflight: false,
  });
}
