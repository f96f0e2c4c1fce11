import { join } from "node:path";

import { writeDemoFeed } from "../demo/demoFeed.ts";
import { startStandInSiri } from "../demo/standInSiri.ts";
import { type Server, type ServerOptions, startServer } from "../server/startServer.ts";
import { updateTimetable } from "../server/store/updateTimetable.ts";
import { scratchData } from "./scratchData.ts";
import { builtWebRoot } from "./settings.ts";

interface SandboxOptions extends Partial<Omit<ServerOptions, "dataDir" | "siri">> {
  /** The demo network when left out. */
  feedPath?: string;
}

/**
 * The app and the proxy in this process, with live times from the stand-in SIRI server. It contacts nothing
 * outside and leaves no file behind. It is the demo, and what the browser tests run against.
 */
export async function startSandbox({ feedPath, now = Date.now, ...options }: SandboxOptions = {}) {
  const { path: dataDir, remove } = scratchData();
  const source = feedPath ?? join(dataDir, "demo.zip");
  if (!feedPath) await writeDemoFeed(source, now());
  await updateTimetable({ source, dataDir, now: now() });

  const siri = await startStandInSiri({ timetable: () => server.timetable(), now });
  const server: Server = await startServer({
    demo: !feedPath,
    webRoot: builtWebRoot(),
    ...options,
    dataDir,
    now,
    siri: { key: siri.key, url: siri.url },
  });

  async function close() {
    await server.close();
    await siri.close();
    remove();
  }
  return { ...server, siri, close };
}
