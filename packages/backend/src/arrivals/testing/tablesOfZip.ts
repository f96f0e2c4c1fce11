import { text } from "node:stream/consumers";

import yauzl from "yauzl";

/** A feed's tables as rows of text. The real extracts quote nothing, so commas alone split them. */
export async function tablesOfZip(path: string) {
  const zip = await yauzl.openPromise(path);
  const tables = {};
  for await (const entry of zip.eachEntry()) {
    const content = await text(await zip.openReadStreamPromise(entry));
    const [header, ...rows] = content
      .trim()
      .split(/[\r\n]+/)
      .map((line) => line.split(","));
    tables[entry.fileName] = rows.map((row) => Object.fromEntries(header.map((name, i) => [name, row[i]])));
  }
  return tables;
}
