import { ARRIVAL_WINDOW, MINUTE_MS } from "@transit/core";

export const MINISTRY_SIRI_URL = "https://moran.mot.gov.il/Channels/HTTPChannel/SmQuery/2.8/json";

/** After decompression. A full batch of the country's busiest stops should come to about 10 MB. */
export const MAX_REPLY_BYTES = 32 * 2 ** 20;

/** Riders stop waiting long before this, but a late answer still serves the next one. */
const TIMEOUT_MS = 10_000;

async function readText(body: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    if (bytes > MAX_REPLY_BYTES) throw new Error(`The reply is over ${MAX_REPLY_BYTES / 2 ** 20} MB`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Asks about some stops and gives the reply's JSON. */
export async function fetchReply(
  { url, key }: { url: string; key: string },
  codes: string[],
  signal: AbortSignal,
): Promise<unknown> {
  const stops = codes.map(encodeURIComponent).join(",");
  const interval = `PT${ARRIVAL_WINDOW.aheadMs / MINUTE_MS}M`;
  const response = await fetch(
    `${url}?Key=${encodeURIComponent(key)}&MonitoringRef=${stops}&PreviewInterval=${interval}`,
    // A redirect could take the key to another host, and would be a request outside the budget.
    { redirect: "manual", signal: AbortSignal.any([signal, AbortSignal.timeout(TIMEOUT_MS)]) },
  );
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`The service answered HTTP ${response.status}`);
  }
  const text = await readText(response.body);
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which may hold part of the key.
    throw new Error("The reply is not JSON");
  }
}
