import { FeedError } from "./FeedError.ts";
import { FEED_LIMITS } from "./limits.ts";

/** Some calls of one trip, packed, in order of sequence, with times counted from the first that has one. */
export type Fragment = Int32Array;

/** `stop` is an index. `time` is in seconds, and -1 where the feed gives none. */
export type FragmentCall = { sequence: number; stop: number; time: number; pickup: boolean };

const FIELDS = 4;
const UNTIMED = -(2 ** 30);

export function callsOf(fragment: Fragment, start: number): FragmentCall[] {
  const calls: FragmentCall[] = [];
  for (let at = 0; at < fragment.length; at += FIELDS) {
    const offset = fragment[at + 2]!;
    calls.push({
      sequence: fragment[at]!,
      stop: fragment[at + 1]!,
      time: offset === UNTIMED ? -1 : start + offset,
      pickup: fragment[at + 3] === 1,
    });
  }
  return calls;
}

/** Collects calls, and turns them into a fragment that is one object with every equal fragment. */
export class FragmentBuilder {
  /** The time that the last fragment counts from, or -1 if it has none. */
  start = -1;
  readonly #calls = new Int32Array(FEED_LIMITS.calls * FIELDS);
  #length = 0;
  #isInOrder = true;
  #last: Fragment = new Int32Array(0);
  readonly #known = new Map<string, Fragment>();

  add(sequence: number, stop: number, time: number, pickup: boolean): void {
    const calls = this.#calls;
    const at = this.#length;
    if (at === calls.length) {
      throw new FeedError(`A trip in stop_times.txt has over ${FEED_LIMITS.calls} calls, the limit.`);
    }
    if (at === 0 || this.start < 0) this.start = time;
    if (at > 0 && sequence <= calls[at - FIELDS]!) this.#isInOrder = false;
    calls[at] = sequence;
    calls[at + 1] = stop;
    calls[at + 2] = time < 0 ? UNTIMED : time - this.start;
    calls[at + 3] = pickup ? 1 : 0;
    this.#length = at + FIELDS;
  }

  finish(): Fragment {
    const calls = this.#calls;
    const length = this.#length;
    this.#length = 0;
    if (!this.#isInOrder) {
      this.#isInOrder = true;
      return this.build(callsOf(calls.subarray(0, length), this.start));
    }

    const last = this.#last;
    let same = 0;
    if (last.length === length) while (same < length && calls[same] === last[same]) same++;
    if (same === length) return last;

    const key = Buffer.from(calls.buffer, 0, length * calls.BYTES_PER_ELEMENT).toString("latin1");
    this.#last = this.#known.get(key) ?? calls.slice(0, length);
    this.#known.set(key, this.#last);
    return this.#last;
  }

  /** A fragment of calls in any order. Of two with one sequence, the first is kept. */
  build(calls: FragmentCall[]): Fragment {
    calls.sort((a, b) => a.sequence - b.sequence);
    for (const [index, { sequence, stop, time, pickup }] of calls.entries()) {
      if (sequence !== calls[index - 1]?.sequence) this.add(sequence, stop, time, pickup);
    }
    return this.finish();
  }
}
