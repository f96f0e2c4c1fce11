import { type Language, LANGUAGES } from "@transit/core";
import type { z } from "zod";

import { memoizeWeakly } from "../timetable/memoize.ts";
import type { Stop, StopAtDistance } from "../timetable/types.ts";
import type { stopSchema } from "./contract.ts";

export function describeStop(stop: Stop, lang: Language): z.infer<typeof stopSchema> {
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
    lines: stop.lines.map(({ line, dropOffOnly }) => ({
      id: line.id,
      shortName: line.shortName,
      operatorName: line.operator.name[lang],
      destinationName: line.destination[lang],
      mode: line.mode,
      dropOffOnly,
    })),
  };
}

const utf8 = new TextEncoder();

/** A stop's JSON without its closing brace, encoded once in each language. Buffer.from would pin its shared pool. */
const encoders = new Map(
  LANGUAGES.map((lang) => [
    lang,
    memoizeWeakly((stop: Stop) => utf8.encode(JSON.stringify(describeStop(stop, lang)).slice(0, -1))),
  ]),
);

const LONGEST_ENDING = ',"distanceM":20000},'.length;

export function nearbyStopsJson(found: StopAtDistance[], lang: Language): Buffer {
  const encode = encoders.get(lang)!;
  const json = Buffer.allocUnsafe(
    found.reduce((size, { stop }) => size + encode(stop).length + LONGEST_ENDING, 2),
  );
  let at = json.write("[");
  for (const [index, { stop, distanceM }] of found.entries()) {
    const encoded = encode(stop);
    json.set(encoded, at);
    at += encoded.length;
    at += json.write(
      `,"distanceM":${Math.round(distanceM)}}${index < found.length - 1 ? "," : ""}`,
      at,
      "latin1",
    );
  }
  return json.subarray(0, at + json.write("]", at));
}
