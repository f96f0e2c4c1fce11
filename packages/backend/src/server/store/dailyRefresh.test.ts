import { afterEach, expect, test, vi } from "vitest";

import { toIsraelIso } from "../../timetable/serviceDays.ts";
import { refreshDaily } from "./dailyRefresh.ts";

const HOUR_MS = 3_600_000;

afterEach(() => vi.useRealTimers());

function start(at: string, failures = 0) {
  vi.useFakeTimers({ now: Date.parse(at) });
  const attempts: string[] = [];
  const stop = new AbortController();
  async function refresh() {
    if (attempts.push(toIsraelIso(Date.now()).slice(5, 16)) <= failures) throw new Error("down");
  }
  refreshDaily({ refresh, onFailure() {}, now: Date.now, signal: stop.signal });
  return { attempts, stop };
}

test("it refreshes at once and then at 04:30 in Israel, across a clock change", async () => {
  const { attempts } = start("2027-03-25T03:00:00+02:00");
  await vi.advanceTimersByTimeAsync(60 * HOUR_MS);
  expect(attempts).toEqual(["03-25T03:00", "03-25T04:30", "03-26T04:30", "03-27T04:30"]);
});

test("retries double up to two hours, and a success returns to the nightly time", async () => {
  const { attempts } = start("2027-01-06T10:00:00+02:00", 9);
  await vi.advanceTimersByTimeAsync(24 * HOUR_MS);
  expect(attempts.map((time) => time.slice(6)).join(" ")).toBe(
    "10:00 10:01 10:03 10:07 10:15 10:31 11:03 12:07 14:07 16:07 04:30",
  );
});

test("a stop leaves no timer to keep the process alive", async () => {
  const { stop } = start("2027-01-06T10:00:00+02:00");
  await vi.advanceTimersByTimeAsync(1);
  stop.abort();
  expect(vi.getTimerCount()).toBe(0);
});
