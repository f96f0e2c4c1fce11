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

/** A stop's JSON after its opening brace, encoded once in each language. */
const encoders = new Map(
  LANGUAGES.map((lang) => [
    lang,
    memoizeWeakly((stop: Stop) => Buffer.from(JSON.stringify(describeStop(stop, lang)).slice(1))),
  ]),
);

export function nearbyStopsJson(found: StopAtDistance[], lang: Language): Buffer {
  const encode = encoders.get(lang)!;
  const parts = found.flatMap(({ stop, distanceM }, index) => [
    Buffer.from(`${index > 0 ? "," : ""}{"distanceM":${Math.round(distanceM)},`),
    encode(stop),
  ]);
  return Buffer.concat([Buffer.from("["), ...parts, Buffer.from("]")]);
}
