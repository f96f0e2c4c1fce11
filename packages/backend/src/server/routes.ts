import { registerArrivalRoutes } from "../arrivals/routes.ts";
import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import type { LiveFeed } from "../integrations/siri/liveFeed.ts";
import { registerLineRoutes } from "../lines/routes.ts";
import { registerPlaceRoutes } from "../places/routes.ts";
import { registerStopRoutes } from "../stops/routes.ts";
import { registerHealthRoutes } from "./healthRoutes.ts";

export function registerRoutes(app: App, context: RouteContext, demo: boolean, liveFeed?: LiveFeed): void {
  registerStopRoutes(app, context);
  registerArrivalRoutes(app, context, liveFeed);
  registerLineRoutes(app, context);
  registerPlaceRoutes(app, context);
  registerHealthRoutes(app, context, demo, liveFeed);
}
