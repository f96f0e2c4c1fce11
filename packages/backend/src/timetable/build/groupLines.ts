import { metresBetween } from "@transit/core";

import type { Catalogue } from "../../integrations/gtfs/types.ts";
import { withoutBay } from "../names/nameParts.ts";
import { compareLines, lineIdOfRoute, stopListOf, totalTrips } from "../runs.ts";
import type { Line, Operator, Stop } from "../types.ts";
import type { RunDraft } from "./drafts.ts";

/** The way back seldom uses the same stops, but it passes this close to them. */
const OPPOSITE_KERB_M = 400;

/** The runs of one line to be. */
type Group = { catalogue: Catalogue | null; runs: RunDraft[] };

function busiestFirst(groups: Iterable<RunDraft[]>): RunDraft[][] {
  const label = ([run]: RunDraft[]) => `${run!.route.id} ${stopListOf(run!)}`;
  return [...groups].sort((a, b) => totalTrips(b) - totalTrips(a) || (label(a) < label(b) ? -1 : 1));
}

/** The length of the longest rising sequence. A negative position is a stop with no match. */
function countInOrder(positions: number[]): number {
  const lowestEnds: number[] = [];
  for (const position of positions) {
    if (position >= 0) lowestEnds[lowestEnds.findLastIndex((end) => end < position) + 1] = position;
  }
  return lowestEnds.length;
}

function sharesHalfItsStops(a: RunDraft, b: RunDraft): boolean {
  const shared = countInOrder(a.stops.map((stop) => b.stops.indexOf(stop)));
  return (
    a.directionId === b.directionId && shared >= Math.max(2, Math.min(a.stops.length, b.stops.length) / 2)
  );
}

/** Folds the routes of one operator and number into lines: by catalogue where there is one, else by stops. */
function groupVariants(runs: RunDraft[]): Group[] {
  const routes = busiestFirst(Map.groupBy(runs, (run) => run.route.id).values());
  const catalogued = routes.flat().filter((run) => run.route.catalogue);
  const groups: Group[] = Array.from(
    Map.groupBy(
      catalogued,
      ({ route }) => `${route.catalogue?.number}-${route.catalogue?.direction}`,
    ).values(),
    (lineRuns) => ({ catalogue: lineRuns[0]!.route.catalogue, runs: lineRuns }),
  );
  for (const routeRuns of routes.filter(([run]) => !run!.route.catalogue)) {
    const group = groups.find((other) => other.runs.some((run) => sharesHalfItsStops(run, routeRuns[0]!)));
    if (group) group.runs.push(...routeRuns);
    else groups.push({ catalogue: null, runs: routeRuns });
  }
  return groups;
}

function trainLineId(from: Stop, to: Stop): string {
  return `l-rail-${from.code}-${to.code}`;
}

function lineOf(group: Group, operators: Map<string, Operator>): Line {
  const drafts = busiestFirst(Map.groupBy(group.runs, stopListOf).values()).flatMap((variant) =>
    busiestFirst(variant.map((run) => [run])).flat(),
  );
  const { route, directionId, stops, destination } = drafts[0]!;
  const line: Line = {
    id: route.mode === "rail" ? trainLineId(stops[0]!, stops.at(-1)!) : lineIdOfRoute(route.id),
    formerIds: [],
    shortName: route.shortName,
    operator: operators.get(route.agencyId)!,
    mode: route.mode,
    directionId,
    origin: withoutBay(stops[0]!.name),
    destination,
    opposite: null,
    runs: [],
  };
  line.runs = drafts.map((draft) => ({ ...draft, id: 0, line, routeId: draft.route.id }));
  return line;
}

/** The share of the shorter line's stops that the other passes in reverse order. */
function retracedShare(a: Line, b: Line): number {
  const [shorter, longer] = [a.runs[0]!.stops, b.runs[0]!.stops].sort((x, y) => x.length - y.length);
  const positions = shorter!.toReversed().map((stop) => {
    const distances = longer!.map((other) => metresBetween(stop, other));
    const nearest = Math.min(...distances);
    return nearest <= OPPOSITE_KERB_M ? distances.indexOf(nearest) : -1;
  });
  const retraced = countInOrder(positions);
  return retraced < 2 || retraced < countInOrder(positions.reverse()) ? 0 : retraced / shorter!.length;
}

/** One-way streets can part the two directions for most of the way. A loop's ends are no evidence. */
function swapsEnds(a: Line, b: Line): boolean {
  const endsOf = ({ runs }: Line) => [runs[0]!.stops[0]!, runs[0]!.stops.at(-1)!] as const;
  const isNear = (x: Stop, y: Stop) => metresBetween(x, y) <= OPPOSITE_KERB_M;
  const [[from, to], [otherFrom, otherTo]] = [endsOf(a), endsOf(b)];
  return isNear(from, otherTo) && isNear(to, otherFrom) && !isNear(from, otherFrom);
}

function mostRetraced(line: Line, candidates: Line[], atLeast: number): Line | null {
  if (atLeast === 0 && candidates.length === 1) return candidates[0]!;
  const scored = candidates.map((other) => ({ other, share: retracedShare(line, other) }));
  return (
    scored
      .filter(({ other, share }) => share >= atLeast || swapsEnds(line, other))
      .sort((a, b) => b.share - a.share)[0]?.other ?? null
  );
}

const numberKey = (agencyId: string, shortName: string) => `${agencyId}\n${shortName}`;

/** `direction_id` cannot tell: the Ministry gives both directions of some lines the same one. */
function pairOpposites(catalogues: Map<Line, Catalogue | null>): void {
  const lines = [...catalogues.keys()];
  const byId = new Map(lines.map((line) => [line.id, line]));
  const byCatalogue = Map.groupBy(lines, (line) => catalogues.get(line)?.number);
  const byNumber = Map.groupBy(lines, (line) => numberKey(line.operator.id, line.shortName));

  for (const [line, catalogue] of catalogues) {
    const namesakes = byNumber
      .get(numberKey(line.operator.id, line.shortName))!
      .filter((other) => other !== line);
    if (line.mode === "rail") {
      const { stops } = line.runs[0]!;
      const back = byId.get(trainLineId(stops.at(-1)!, stops[0]!));
      line.opposite = back && back !== line ? back : null;
    } else if (catalogue) {
      const others = byCatalogue
        .get(catalogue.number)!
        .filter((other) => catalogues.get(other)?.direction !== catalogue.direction);
      const sameNumber = others.filter((other) => namesakes.includes(other));
      const uncatalogued = namesakes.filter((other) => !catalogues.get(other));
      line.opposite =
        mostRetraced(line, sameNumber.length > 0 ? sameNumber : others, 0) ??
        mostRetraced(line, uncatalogued, 0.5);
    } else {
      line.opposite = mostRetraced(line, namesakes, 0.5);
    }
  }
}

/** The lines, in chip order. */
export function groupLines(runs: RunDraft[], operators: Map<string, Operator>): Line[] {
  const { trains = [], others = [] } = Object.groupBy(runs, (run) =>
    run.route.mode === "rail" ? "trains" : "others",
  );
  const groups = [
    ...Map.groupBy(others, ({ route }) => numberKey(route.agencyId, route.shortName))
      .values()
      .flatMap(groupVariants),
    ...Map.groupBy(trains, ({ stops }) => trainLineId(stops[0]!, stops.at(-1)!))
      .values()
      .map((trainRuns) => ({ catalogue: null, runs: trainRuns })),
  ];
  const catalogues = new Map(groups.map((group) => [lineOf(group, operators), group.catalogue]));
  pairOpposites(catalogues);

  const lines = [...catalogues.keys()].sort(
    (a, b) => compareLines(a, b) || a.directionId - b.directionId || (a.id < b.id ? -1 : 1),
  );
  for (const [id, run] of lines.flatMap((line) => line.runs).entries()) run.id = id;
  return lines;
}
