import type { FeedLog } from "./FeedSource.ts";
import { callsOf, type Fragment, type FragmentCall } from "./FragmentBuilder.ts";
import type { Trip } from "./readTrips.ts";
import type { Day, FeedRun, FeedStop, Journey, Pattern } from "./types.ts";

/** Spreads untimed calls evenly between their timed neighbours, and never lets time run backwards. */
function offsetsOf(calls: FragmentCall[], start: number): Int32Array {
  const offsets = new Int32Array(calls.length);
  let lastTimed = 0;
  for (const [position, { time }] of calls.entries()) {
    const before = offsets[lastTimed]!;
    offsets[position] = Math.max(before, time - start);
    if (time < 0) continue;
    const step = (offsets[position] - before) / (position - lastTimed);
    for (let between = lastTimed + 1; between < position; between++) {
      offsets[between] = before + step * (between - lastTimed);
    }
    lastTimed = position;
  }
  return offsets;
}

function patternOf(fragment: Fragment, start: number, stops: FeedStop[]): Pattern | undefined {
  const calls = callsOf(fragment, start);
  if (calls.length < 2 || start < 0) return undefined;
  return {
    stops: calls.map((call) => stops[call.stop]!),
    offsets: offsetsOf(calls, start),
    sequences: Int32Array.from(calls.map((call) => call.sequence)),
    boardable: Uint8Array.from(
      calls.map((call, position) => Number(call.pickup && position < calls.length - 1)),
    ),
  };
}

function startsByDay(trips: Trip[]): Map<Day, Int32Array> {
  const lists = new Map<Day, number[]>();
  for (const { days, start } of trips) {
    for (const day of days) {
      const list = lists.get(day);
      if (list) list.push(start);
      else lists.set(day, [start]);
    }
  }
  const starts = new Map<Day, Int32Array>();
  for (const [day, list] of lists) starts.set(day, new Int32Array(list).sort());
  return starts;
}

/** Folds the trips that differ only in when they start. */
export function collectRuns(trips: Iterable<Trip>, stops: FeedStop[], log: FeedLog): FeedRun[] {
  const runs: FeedRun[] = [];
  const byJourney: Map<Journey, Trip[]> = Map.groupBy(trips, (trip) => trip.journey);
  for (const [journey, journeyTrips] of byJourney) {
    for (const [fragment, runTrips] of Map.groupBy(journeyTrips, (trip) => trip.fragment)) {
      const pattern = fragment && patternOf(fragment, runTrips[0]!.start, stops);
      if (!pattern) {
        runTrips.forEach(() => log.skip("trips with fewer than two calls, or with no times"));
        continue;
      }
      const starts = startsByDay(runTrips);
      if (starts.size > 0) runs.push({ ...journey, ...pattern, starts });
      else runTrips.forEach(() => log.skip("trips that run on no day"));
    }
  }
  return runs;
}
