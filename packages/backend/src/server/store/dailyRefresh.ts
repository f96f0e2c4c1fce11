import { MINUTE_MS } from "@transit/core";

import { israelDayAt, serviceDayStart } from "../../timetable/serviceDays.ts";

const LONGEST_RETRY_MS = 120 * MINUTE_MS;

/** 04:30 in Israel: the Ministry rewrites its feed at about 03:45, and few ride before five. */
const REFRESH_TIME_MS = 270 * MINUTE_MS;

function untilNextRefresh(now: number): number {
  const today = israelDayAt(now);
  const waitFor = (day: number) => serviceDayStart(day) + REFRESH_TIME_MS - now;
  return waitFor(today) > 0 ? waitFor(today) : waitFor(today + 1);
}

interface DailyRefresh {
  refresh(): Promise<void>;
  onFailure(error: unknown, retryInMs: number): void;
  now(): number;
  signal: AbortSignal;
}

/** Refreshes now and every night. A failure is retried after a minute, then two, up to two hours. */
export function refreshDaily({ refresh, onFailure, now, signal }: DailyRefresh): void {
  let timer: NodeJS.Timeout | undefined;
  signal.addEventListener("abort", () => clearTimeout(timer));

  async function attempt(retryInMs: number) {
    try {
      await refresh();
      if (!signal.aborted) timer = setTimeout(attempt, untilNextRefresh(now()), MINUTE_MS);
    } catch (error) {
      if (signal.aborted) return;
      onFailure(error, retryInMs);
      timer = setTimeout(attempt, retryInMs, Math.min(retryInMs * 2, LONGEST_RETRY_MS));
    }
  }
  void attempt(MINUTE_MS);
}
