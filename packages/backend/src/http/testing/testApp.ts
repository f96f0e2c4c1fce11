import { type App, createApp } from "../app.ts";

/**
 * An app with one domain's routes, for `app.inject`. A reply that breaks its contract becomes a 500.
 *
 *     const app = createTestApp((app) => registerStopRoutes(app, { timetable: () => timetable, now }));
 *     const stops = (await app.inject("/stops?lat=32&lon=34.8")).json();
 */
export function createTestApp(registerRoutes: (app: App) => void): App {
  const app = createApp({ logger: { level: "error" } });
  app.addHook("onSend", async (request, reply, payload) => {
    const contract = request.routeOptions.schema?.response?.[reply.statusCode];
    if (contract && !reply.hasHeader("content-encoding")) contract.parse(JSON.parse(String(payload)));
    return payload;
  });
  registerRoutes(app);
  return app;
}
