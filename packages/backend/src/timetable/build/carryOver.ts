import { idsOf } from "../runs.ts";
import { type Day, isoDateOf } from "../serviceDays.ts";
import type { Line, Network, Stop } from "../types.ts";
import type { NetworkDraft } from "./drafts.ts";

/**
 * Adds the previous timetable's trips on the days from `keepFrom` until the new feed starts. The Ministry's
 * feed may start tomorrow, and even one that starts today lacks yesterday's trips that run past midnight.
 * Returns the dates that it added.
 */
export function carryOverDays(
  draft: NetworkDraft,
  previous: Network,
  keepFrom: Day,
  feedFirst: Day,
): string[] {
  const routes = new Map(draft.runs.map(({ route }) => [route.id, route]));
  const carried = new Set<Day>();

  function currentStop(stop: Stop): Stop {
    if (!draft.stops.has(stop.code)) draft.stops.set(stop.code, { ...stop, lines: [], runs: [] });
    return draft.stops.get(stop.code)!;
  }

  for (const { line, routeId, ...run } of previous.lines.flatMap(({ runs }) => runs)) {
    const starts = new Map(run.starts.entries().filter(([day]) => day >= keepFrom && day < feedFirst));
    if (starts.size === 0) continue;
    for (const day of starts.keys()) carried.add(day);
    const { operator, shortName, mode, directionId } = line;
    if (!draft.operators.has(operator.id)) draft.operators.set(operator.id, operator);
    const current = routes.get(routeId);
    draft.runs.push({
      ...run,
      starts,
      directionId,
      stops: run.stops.map(currentStop),
      route:
        current?.mode === mode
          ? current
          : { id: routeId, agencyId: operator.id, shortName, mode, catalogue: null },
    });
  }
  return [...carried].map(isoDateOf).sort();
}

/** A saved id keeps opening its line after that variant is withdrawn, as long as another variant lasts. */
export function carryOverLineIds(lines: Line[], previous: Network): void {
  const linesById = new Map(lines.flatMap((line) => idsOf(line).map((id) => [id, line] as const)));
  for (const ids of previous.lines.map(idsOf)) {
    const heir = ids.map((id) => linesById.get(id)).find((line) => line !== undefined);
    heir?.formerIds.push(...ids.filter((id) => !linesById.has(id)));
  }
}
