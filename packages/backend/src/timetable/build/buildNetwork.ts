import type { Feed } from "../../integrations/gtfs/types.ts";
import { createTranslator } from "../names/translator.ts";
import { callsAt, linkStops } from "../runs.ts";
import { type Day, israelDayAt } from "../serviceDays.ts";
import type { Mode, Network, Run, Stop } from "../types.ts";
import { bearingAt } from "./bearings.ts";
import { carryOverDays, carryOverLineIds } from "./carryOver.ts";
import { collectCities } from "./cities.ts";
import { draftNetwork, mergeEqualRuns } from "./drafts.ts";
import { groupLines } from "./groupLines.ts";
import { traceStreets } from "./paths.ts";
import { chooseTowards } from "./towards.ts";

/** A stop that several modes serve shows the first of these. */
const MODES_BY_RANK: Mode[] = ["rail", "lightRail", "cable"];

function modeOf(stop: Stop): Mode {
  return MODES_BY_RANK.find((mode) => stop.lines.some(({ line }) => line.mode === mode)) ?? "bus";
}

function dayRangeOf(runs: Pick<Run, "starts">[]): { firstDay: Day; lastDay: Day } {
  const days = new Set(runs.values().flatMap((run) => run.starts.keys()));
  return { firstDay: Math.min(...days), lastDay: Math.max(...days) };
}

/** Yesterday, whose trips may run past midnight. */
export function earliestUsefulDay(now: number): Day {
  return israelDayAt(now) - 1;
}

/** Works out everything that a request would otherwise repeat. */
export function buildNetwork(
  feed: Feed,
  previous: Network | undefined,
  now: number,
): { network: Network; carriedDates: string[] } {
  const translate = createTranslator(feed.translations);
  const draft = draftNetwork(feed, translate);
  const carriedDates = previous
    ? carryOverDays(draft, previous, earliestUsefulDay(now), dayRangeOf(draft.runs).firstDay)
    : [];

  const lines = groupLines(mergeEqualRuns(draft.runs), draft.operators);
  if (previous) carryOverLineIds(lines, previous);
  linkStops(lines);

  const stops = [...draft.stops.values()].sort((a, b) => Number(a.code) - Number(b.code));
  for (const stop of stops) {
    stop.mode = modeOf(stop);
    stop.bearing = bearingAt(stop, callsAt(stop));
  }
  chooseTowards(stops);

  const network: Network = {
    importedAt: now,
    ...dayRangeOf(draft.runs),
    operators: [...draft.operators.values()],
    stops,
    lines,
    cities: collectCities(stops, translate),
    paths: traceStreets(
      lines.flatMap((line) => line.runs),
      stops,
    ),
  };
  return { network, carriedDates };
}
