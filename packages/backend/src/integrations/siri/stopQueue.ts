import type { Priority } from "./types.ts";

/** The Ministry states no maximum. Other clients send 70 to 120. */
export const STOPS_PER_REQUEST = 50;

/** Keeps the pace within the budget as the service counts it, though one request travels faster than another. */
const PACE_MARGIN = 1.05;

/**
 * Gathers stop codes into batches and hands them over at an even pace. A code waits at most once, so the
 * queue is bounded by the number of stops. The pace is in real time, whatever clock the proxy is given.
 */
export function createStopQueue(requestsPerSecond: number, send: (codes: string[]) => void) {
  const gapMs = (1000 * PACE_MARGIN) / requestsPerSecond;
  const board = new Set<string>();
  const nearby = new Set<string>();
  let nextTurnAt = 0;
  let timer: NodeJS.Timeout | undefined;

  const untilNextTurnMs = () => Math.max(0, nextTurnAt - performance.now());

  function scheduleTurn() {
    if (board.size + nearby.size > 0) timer ??= setTimeout(takeTurn, untilNextTurnMs());
  }

  function takeTurn() {
    timer = undefined;
    // A timer counts from the start of the event loop's round, so under load it fires early.
    if (untilNextTurnMs() === 0) {
      const batch: string[] = [];
      for (const waiting of [board, nearby]) {
        for (const code of waiting.values().take(STOPS_PER_REQUEST - batch.length)) {
          waiting.delete(code);
          batch.push(code);
        }
      }
      send(batch);
      nextTurnAt = performance.now() + gapMs;
    }
    scheduleTurn();
  }

  return {
    add(code: string, priority: Priority): void {
      (priority === "board" ? board : nearby).add(code);
      scheduleTurn();
    },
    /** Moves a code ahead, if it is still waiting. */
    promote(code: string): void {
      if (nearby.delete(code)) board.add(code);
    },
    /** How long until all that now waits at this priority has been sent. */
    backlogMs(priority: Priority): number {
      const waiting = board.size + (priority === "nearby" ? nearby.size : 0);
      return waiting && untilNextTurnMs() + (Math.ceil(waiting / STOPS_PER_REQUEST) - 1) * gapMs;
    },
    clear(): void {
      clearTimeout(timer);
      timer = undefined;
      board.clear();
      nearby.clear();
    },
  };
}
