import { type Day, israelDayAt, serviceDayStart } from "../timetable/serviceDays.ts";
import type { Call, Run, Timetable } from "../timetable/types.ts";

/** One trip's call at a stop: the trip is the `index`th of its run on `day`. */
export type PlannedCall = { call: Call; day: Day; index: number; at: number };

/** A set of planned calls, which are equal by value. */
export class PlannedCallSet {
  readonly #byRun = new Map<Run, PlannedCall[]>();

  add(planned: PlannedCall): void {
    const { run } = planned.call;
    this.#byRun.set(run, [...(this.#byRun.get(run) ?? []), planned]);
  }

  has({ call, day, index }: PlannedCall): boolean {
    const others = this.#byRun.get(call.run) ?? [];
    return others.some(
      (other) => other.index === index && other.day === day && other.call.position === call.position,
    );
  }
}

/** The position of the first start at or after some second. */
function firstFrom(starts: Int32Array, second: number): number {
  let low = 0;
  let high = starts.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (starts[middle]! < second) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A service day's calls run past midnight, but never past the midnight after. */
const firstDayFor = (at: number): Day => israelDayAt(at) - 1;

/** The timetable's calls from one instant to another, both included, in no order. */
export function plannedBetween(calls: Call[], from: number, until: number): PlannedCall[] {
  const planned: PlannedCall[] = [];
  for (let day = firstDayFor(from); serviceDayStart(day) <= until; day++) {
    const dayStart = serviceDayStart(day);
    for (const call of calls) {
      const starts = call.run.starts.get(day);
      if (!starts) continue;
      const zero = dayStart + call.offset * 1000;
      for (let index = firstFrom(starts, (from - zero) / 1000); index < starts.length; index++) {
        const at = zero + starts[index]! * 1000;
        if (at > until) break;
        planned.push({ call, day, index, at });
      }
    }
  }
  return planned;
}

/** When the first of these calls is planned at or after an instant; Infinity if the timetable has none. */
export function firstPlannedAt({ firstDay, lastDay }: Timetable, calls: Call[], from: number): number {
  let first = Infinity;
  for (let day = Math.max(firstDay, firstDayFor(from)); day <= lastDay; day++) {
    const dayStart = serviceDayStart(day);
    if (dayStart >= first) break;
    for (const { run, offset } of calls) {
      const starts = run.starts.get(day);
      const start = starts?.[firstFrom(starts, (from - dayStart) / 1000 - offset)];
      if (start !== undefined) first = Math.min(first, dayStart + (start + offset) * 1000);
    }
  }
  return first;
}
