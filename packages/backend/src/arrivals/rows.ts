import type { Visit } from "../integrations/siri/types.ts";
import { lineIdOfRoute } from "../timetable/runs.ts";
import type { Line, Name, Stop, Timetable } from "../timetable/types.ts";
import { type Match, matchVisits } from "./matchVisits.ts";
import { type PlannedCall, PlannedCallSet } from "./plannedCalls.ts";

export type RowLine = Pick<Line, "id" | "shortName" | "operator" | "mode">;

/** A chance to board. */
export type Row = {
  line: RowLine;
  destination: Name;
  /** The timetable's trip, or an id for a bus that it does not have. */
  trip: PlannedCall | string;
  scheduledAt: number;
  /** The live estimate if there is one, else `scheduledAt`. */
  at: number;
  isLive: boolean;
};

const bySoonest = (a: Row, b: Row) => a.at - b.at;

function untranslated(text: string): Name {
  return { he: text, en: text, ar: text };
}

function plannedRow(planned: PlannedCall, estimatedAt?: number): Row {
  const { line, destination } = planned.call.run;
  const isLive = estimatedAt !== undefined;
  return { line, destination, trip: planned, scheduledAt: planned.at, at: estimatedAt ?? planned.at, isLive };
}

/** A line that is on the road before it is in the timetable, as the live feed describes it. */
function unlistedLine(timetable: Timetable, { routeId, shortName, operatorId, trainNumber }: Visit): RowLine {
  const operator = timetable.operatorById(operatorId) ?? { id: operatorId, name: untranslated("") };
  if (trainNumber !== null) {
    return { id: lineIdOfRoute(`train-${trainNumber}`), shortName, operator, mode: "rail" };
  }
  return timetable.lineByRouteId(routeId) ?? { id: lineIdOfRoute(routeId), shortName, operator, mode: "bus" };
}

function liveRow(timetable: Timetable, { visit, call, planned }: Match): Row {
  if (planned) return plannedRow(planned, visit.expectedAt);
  const { routeId, startsAt, vehicleId, expectedAt, destinationCode } = visit;
  return {
    line: call?.run.line ?? unlistedLine(timetable, visit),
    destination: call?.run.destination ?? timetable.stopByCode(destinationCode)?.name ?? untranslated(""),
    trip: `live-${routeId}-${startsAt}-${vehicleId}`,
    scheduledAt: call && startsAt !== null ? startsAt + call.offset * 1000 : expectedAt,
    at: expectedAt,
    isLive: true,
  };
}

function canBoard({ visit, call }: Match, stop: Stop): boolean {
  return call?.boardable ?? (visit.order === 1 || visit.destinationCode !== stop.code);
}

/** The live rows at a stop, and the timetable's calls that they replace or that are cancelled. */
type Corrections = { stop: Stop; liveRows: Row[]; overruled: PlannedCallSet };

function correctionsFrom(timetable: Timetable, stop: Stop, visits: Visit[]): Corrections {
  const liveRows: Row[] = [];
  const overruled = new PlannedCallSet();
  for (const match of matchVisits(visits, timetable.callsAt(stop))) {
    const { state } = match.visit;
    if (match.planned && state !== "planned") overruled.add(match.planned);
    if (state === "live" && canBoard(match, stop)) liveRows.push(liveRow(timetable, match));
  }
  return { stop, liveRows, overruled };
}

// Riders share the live feed's answer, so they share the matching too, until the timetable is replaced.
const sharedCorrections = new WeakMap<Visit[], Corrections>();

/** Planned calls and live visits as one list, soonest first. */
export function mergeRows(timetable: Timetable, stop: Stop, planned: PlannedCall[], visits: Visit[]): Row[] {
  if (visits.length === 0) return planned.map((call) => plannedRow(call)).sort(bySoonest);
  let corrections = sharedCorrections.get(visits);
  if (corrections?.stop !== stop) {
    corrections = correctionsFrom(timetable, stop, visits);
    sharedCorrections.set(visits, corrections);
  }
  const { liveRows, overruled } = corrections;
  const standing = planned.filter((call) => !overruled.has(call)).map((call) => plannedRow(call));
  return [...liveRows, ...standing].sort(bySoonest);
}
