import { MINUTE_MS } from "@transit/core";

import { fetchReply, MINISTRY_SIRI_URL } from "./fetchReply.ts";
import { readReply } from "./readReply.ts";
import { createStopQueue } from "./stopQueue.ts";
import type { Priority, Visit } from "./types.ts";

export const DEFAULT_REQUESTS_PER_SECOND = 5;

/** How long riders share one answer, or one failure. */
const SHARED_MS = 15_000;
/** How long a code that the service does not know is kept out of batches. */
const UNKNOWN_STOP_MS = 60 * MINUTE_MS;
/** Leaves room to build the board within two seconds. */
const RIDER_WAIT_MS = 1800;
/** Behind a longer queue a rider does not wait, and takes the last answer if it is recent enough. */
const MAX_BACKLOG_MS = 1100;
const MAX_AGE_BEHIND_BACKLOG_MS = MINUTE_MS;
const MAX_REASON_LENGTH = 300;

export interface LiveFeedOptions {
  key: string;
  /** The full address, up to the `?`. */
  url?: string;
  requestsPerSecond?: number;
  now: () => number;
  log?: Record<"info" | "warn", (message: string) => void>;
}

export interface LiveFeed {
  /** Each stop's visits, in the order asked; undefined where there is no answer in time. Never rejects. */
  visitsAt(codes: string[], priority: Priority): Promise<(Visit[] | undefined)[]>;
  /** How the service last behaved. */
  status(): "ok" | "down";
  close(): void;
}

type Answer = { visits: Visit[] | undefined; at: number };

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A host with several addresses fails with one error for each, and no message of its own.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

async function isSettledWithin(promises: Promise<void>[], ms: number): Promise<boolean> {
  const { promise, resolve } = Promise.withResolvers<boolean>();
  const timer = setTimeout(resolve, ms, false);
  void Promise.all(promises).then(() => resolve(true));
  return promise.finally(() => clearTimeout(timer));
}

/** The Ministry's SIRI service, shared among riders and held to a budget of requests. */
export function createLiveFeed({
  key,
  url = MINISTRY_SIRI_URL,
  requestsPerSecond = DEFAULT_REQUESTS_PER_SECOND,
  now,
  log,
}: LiveFeedOptions): LiveFeed {
  /** Oldest first. */
  const answers = new Map<string, Answer>();
  const unknownSince = new Map<string, number>();
  const awaited = new Map<string, PromiseWithResolvers<void>>();
  const queue = createStopQueue(requestsPerSecond, (codes) => void ask(codes));
  const closing = new AbortController();
  let isDown = false;

  /** Logs changes only, so that an outage is two lines and not thousands. */
  function report(reason: string | undefined) {
    if (closing.signal.aborted || isDown === (reason !== undefined)) return;
    isDown = !isDown;
    if (reason === undefined) return log?.info("Live times are back");
    const redacted = reason.replaceAll(key, "[key]").replaceAll(encodeURIComponent(key), "[key]");
    log?.warn(`Live times are down. ${redacted.slice(0, MAX_REASON_LENGTH)}`);
  }

  function isWithin(ms: number, at = -Infinity): boolean {
    // A clock that was set back must not keep an answer for longer.
    return Math.abs(now() - at) < ms;
  }

  function settle(code: string, visits: Visit[] | undefined) {
    answers.delete(code);
    answers.set(code, { visits, at: now() });
    awaited.get(code)?.resolve();
    awaited.delete(code);
  }

  function forgetOldAnswers() {
    for (const [code, { at }] of answers) {
      if (isWithin(MAX_AGE_BEHIND_BACKLOG_MS, at)) break;
      answers.delete(code);
    }
  }

  async function ask(codes: string[]) {
    forgetOldAnswers();
    try {
      const reply = readReply(await fetchReply({ url, key }, codes, closing.signal), now());
      if (!reply) throw new Error("The reply is not SIRI");
      const unknown = codes.filter((code) => reply.unknownCodes.includes(code));
      if (reply.refusal && unknown.length === 0) throw new Error(`The service refused: ${reply.refusal}`);
      for (const code of unknown) unknownSince.set(code, now());
      for (const code of codes) {
        // An unknown code may fail its whole batch. The others have waited once, so they go first.
        if (reply.refusal && !unknown.includes(code)) queue.add(code, "board");
        else settle(code, reply.visits.get(code) ?? []);
      }
      report(undefined);
    } catch (error) {
      for (const code of codes) settle(code, undefined);
      report(describeError(error));
    }
  }

  function answerOf(code: string, maxAgeMs: number): Pick<Answer, "visits"> | undefined {
    if (isWithin(UNKNOWN_STOP_MS, unknownSince.get(code))) return { visits: [] };
    const answer = answers.get(code);
    return isWithin(maxAgeMs, answer?.at) ? answer : undefined;
  }

  function refresh(code: string, priority: Priority): Promise<void> {
    if (!awaited.has(code)) {
      awaited.set(code, Promise.withResolvers());
      queue.add(code, priority);
    } else if (priority === "board") {
      queue.promote(code);
    }
    return awaited.get(code)!.promise;
  }

  return {
    async visitsAt(codes, priority) {
      const shared = codes.map((code) => answerOf(code, SHARED_MS));
      const missing = closing.signal.aborted ? [] : codes.filter((_, index) => !shared[index]);
      const refreshes = missing.map((code) => refresh(code, priority));
      const isCrowded = queue.backlogMs(priority) > MAX_BACKLOG_MS;
      if (refreshes.length > 0 && !isCrowded && !(await isSettledWithin(refreshes, RIDER_WAIT_MS))) {
        report("The service is slow");
      }
      const maxAgeMs = isCrowded ? MAX_AGE_BEHIND_BACKLOG_MS : SHARED_MS;
      return codes.map((code, index) => (shared[index] ?? answerOf(code, maxAgeMs))?.visits);
    },
    status: () => (isDown ? "down" : "ok"),
    close() {
      closing.abort();
      queue.clear();
      for (const code of awaited.keys()) settle(code, undefined);
    },
  };
}
