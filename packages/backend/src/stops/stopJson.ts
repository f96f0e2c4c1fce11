import { type Language, LANGUAGES } from "@transit/core";
import type { z } from "zod";

import { memoizeWeakly } from "../timetable/memoize.ts";
import type { Stop, StopAtDistance, StopLine } from "../timetable/types.ts";
import type { stopSchema } from "./contract.ts";

type StopReply = z.infer<typeof stopSchema>;

function describeStopLine({ line, dropOffOnly }: StopLine, lang: Language): StopReply["lines"][number] {
  return {
    id: line.id,
    shortName: line.shortName,
    operatorName: line.operator.name[lang],
    destinationName: line.destination[lang],
    mode: line.mode,
    dropOffOnly,
  };
}

function describeWithoutLines(stop: Stop, lang: Language): Omit<StopReply, "lines"> {
  return {
    id: stop.id,
    code: stop.code,
    name: stop.name[lang],
    street: stop.street[lang],
    city: stop.city[lang],
    lat: stop.lat,
    lon: stop.lon,
    mode: stop.mode,
    bearing: stop.bearing,
    towards: stop.towards?.[lang] ?? null,
    lineRefs: stop.lines.map(({ line }) => line.id),
  };
}

export function describeStop(stop: Stop, lang: Language): StopReply {
  return {
    ...describeWithoutLines(stop, lang),
    lines: stop.lines.map((line) => describeStopLine(line, lang)),
  };
}

const COMMA = 44;
const LONGEST_ENDING = '],"distanceM":20000},'.length;

// Buffer.from would cut these from its shared pool, and keep the whole pool alive.
const utf8 = new TextEncoder();

/** A stop's JSON as bytes, encoded once: its start, then its lines, which it shares with other stops. */
function createEncoder(lang: Language) {
  const encodeLine = memoizeWeakly((line: StopLine) =>
    utf8.encode(JSON.stringify(describeStopLine(line, lang))),
  );
  return memoizeWeakly((stop: Stop) => {
    const start = utf8.encode(`${JSON.stringify(describeWithoutLines(stop, lang)).slice(0, -1)},"lines":[`);
    const lines = stop.lines.map(encodeLine);
    return {
      start,
      lines,
      maxSize: lines.reduce((size, line) => size + line.length + 1, start.length + LONGEST_ENDING),
    };
  });
}

const encoders = new Map(LANGUAGES.map((lang) => [lang, createEncoder(lang)]));

/** What `describeStop` gives, with distances. Serialising it anew would cost more than the rest of the request. */
export function nearbyStopsJson(found: StopAtDistance[], lang: Language): Buffer {
  const encode = encoders.get(lang)!;
  const json = Buffer.allocUnsafe(found.reduce((size, { stop }) => size + encode(stop).maxSize, "[]".length));
  let at = json.write("[");

  function append(bytes: Uint8Array, indexInList: number): void {
    if (indexInList > 0) json[at++] = COMMA;
    json.set(bytes, at);
    at += bytes.length;
  }

  for (const [index, { stop, distanceM }] of found.entries()) {
    const { start, lines } = encode(stop);
    append(start, index);
    lines.forEach(append);
    at += json.write(`],"distanceM":${Math.round(distanceM)}}`, at, "latin1");
  }
  return json.subarray(0, at + json.write("]", at));
}
