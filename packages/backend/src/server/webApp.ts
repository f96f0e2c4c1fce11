import { relative } from "node:path";

import fastifyStatic from "@fastify/static";

import type { App } from "../http/app.ts";

/** The app's own pages. Any other path is a file, an endpoint or a 404. */
const PAGES = ["/search", "/favorites", "/settings", "/street", "/stop/*", "/line/*"];

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

export async function registerWebApp(app: App, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    // Assets that come from packages are exported under a folder called .pnpm.
    dotfiles: "allow",
    cacheControl: false,
    setHeaders(reply, path) {
      const lasting = HAS_CONTENT_HASH.test(relative(root, path));
      reply.header("cache-control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
  for (const page of PAGES) app.get(page, (_request, reply) => reply.sendFile("index.html"));
}
