import { formatInTimeZone, fromZonedTime } from "date-fns-tz";

const MINUTE_MS = 60_000;
const HALF_DAY_MS = 12 * 60 * MINUTE_MS;
const LONGEST_RETRY_MS = 120 * MINUTE_MS;

const ISRAEL = "Asia/Jerusalem";
/** The Ministry rewrites its feed at about 03:45, and few ride before five. */
const REFRESH_TIME = "04:30";

function untilNextRefresh(nowMs: number): number {
  for (let dayMs = nowMs; ; dayMs += HALF_DAY_MS) {
    const date = formatInTimeZone(dayMs, ISRAEL, "yyyy-MM-dd");
    const wait = fromZonedTime(`${date}T${REFRESH_TIME}`, ISRAEL).getTime() - nowMs;
    if (wait > 0) return wait;
  }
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
