import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";

import { ZipFile } from "yazl";

/** The first row's keys are the header. */
export type TableRows = Record<string, string | number>[];

/** Writes rows as the Ministry does: CRLF, and no quoting unless a value holds a comma. */
export function formatTable(rows: TableRows): string {
  const columns = Object.keys(rows[0] ?? {});
  const lines = rows.map((row) => columns.map((column) => formatValue(String(row[column] ?? ""))));
  return [columns, ...lines].map((line) => `${line.join(",")}\r\n`).join("");
}

function formatValue(value: string): string {
  return value.includes(",") ? `"${value.replaceAll('"', '""')}"` : value;
}

/** Writes a zip with a member for each key, such as `stops.txt`. Text and bytes go in as they are. */
export async function writeFeedZip(
  path: string,
  members: Record<string, TableRows | string | Buffer>,
): Promise<void> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(members)) {
    zip.addBuffer(Buffer.from(Array.isArray(content) ? formatTable(content) : content), name);
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
}
