import { readFileSync, writeFileSync } from "node:fs";

import { z } from "zod";

const lastDownloadSchema = z.object({
  version: z.literal(1),
  url: z.string(),
  edition: z.object({ etag: z.string().nullable(), lastModified: z.string().nullable() }),
  stops: z.number(),
});

/** Where the stored timetable was downloaded from. Losing this costs one download. */
export type LastDownload = Omit<z.infer<typeof lastDownloadSchema>, "version">;

export function readLastDownload(path: string): LastDownload | undefined {
  try {
    return lastDownloadSchema.parse(JSON.parse(readFileSync(path, "utf8")));
  } catch {
    return undefined;
  }
}

export function writeLastDownload(path: string, download: LastDownload): void {
  writeFileSync(path, JSON.stringify({ version: 1, ...download }));
}
