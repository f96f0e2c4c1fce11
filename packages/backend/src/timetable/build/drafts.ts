import type { Feed, FeedRoute, FeedStop } from "../../integrations/gtfs/types.ts";
import { withoutBay } from "../names/nameParts.ts";
import type { Translator } from "../names/translator.ts";
import { stopListOf } from "../runs.ts";
import type { Operator, Run, Stop } from "../types.ts";

/** A run that belongs to no line yet. */
export type RunDraft = Omit<Run, "id" | "line" | "routeId"> & { route: FeedRoute; directionId: 0 | 1 };

export type NetworkDraft = {
  /** By agency id. */
  operators: Map<string, Operator>;
  /** By code. */
  stops: Map<string, Stop>;
  runs: RunDraft[];
};

/** The rows of one code are a station and its platforms, or one stop listed twice. */
function mergeStop(rows: FeedStop[], translate: Translator): Stop {
  const main = rows.find((row) => row.isStation) ?? rows[0]!;
  const { street, houseNumber } = main.street ? main : (rows.find((row) => row.street) ?? main);
  return {
    id: `s-${main.code}`,
    code: main.code,
    name: translate.stop(main.name),
    street: translate.street(street),
    houseNumber,
    city: translate.city(main.city || (rows.find((row) => row.city)?.city ?? "")),
    lat: main.lat,
    lon: main.lon,
    isStation: main.isStation,
    mode: "bus",
    bearing: null,
    towards: null,
    lines: [],
    runs: [],
  };
}

export function draftNetwork(feed: Feed, translate: Translator): NetworkDraft {
  const rowsByCode = Map.groupBy(feed.stops, (row) => row.code);
  const stops = new Map(rowsByCode.entries().map(([code, rows]) => [code, mergeStop(rows, translate)]));
  return {
    operators: new Map(
      feed.agencies.entries().map(([id, name]) => [id, { id, name: translate.operator(name) }]),
    ),
    stops,
    runs: feed.runs.map(({ headsign, shapeId, ...run }) => {
      const runStops = run.stops.map((row) => stops.get(row.code)!);
      return {
        ...run,
        stops: runStops,
        destination: withoutBay(headsign ? translate.headsign(headsign) : runStops.at(-1)!.name),
        shape: feed.shapes.get(shapeId) ?? null,
      };
    }),
  };
}

/** Runs that differed only by platform, or by the timetable that they came from, become one. */
export function mergeEqualRuns(runs: RunDraft[]): RunDraft[] {
  const groups = Map.groupBy(runs, (run) =>
    [
      run.route.id,
      run.trainNumber,
      run.destination.he,
      stopListOf(run),
      run.offsets.join(),
      run.sequences.join(),
      run.boardable.join(""),
    ].join("\n"),
  );
  return Array.from(groups.values(), ([first, ...others]) => {
    const starts = new Map(first!.starts);
    for (const [day, more] of others.flatMap((run) => [...run.starts])) {
      starts.set(day, Int32Array.from([...(starts.get(day) ?? []), ...more]).sort());
    }
    return { ...first!, starts };
  });
}
