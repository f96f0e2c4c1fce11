import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createStopQueue, STOPS_PER_REQUEST } from "./stopQueue.ts";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function queueAt(requestsPerSecond) {
  const sent = [];
  const queue = createStopQueue(requestsPerSecond, (codes) => sent.push({ codes, at: performance.now() }));
  const addMany = (count, priority, prefix = "") => {
    for (let index = 0; index < count; index++) queue.add(`${prefix}${index}`, priority);
  };
  return { queue, sent, addMany };
}

test.each([0.5, 1, 5, 20])("no load passes a budget of %d requests a second", (budget) => {
  const { sent, addMany } = queueAt(budget);
  for (let tick = 0; tick < 2000; tick++) {
    addMany(tick % 40, tick % 3 ? "nearby" : "board", `${tick}-`);
    vi.advanceTimersByTime(tick % 11);
  }
  vi.runAllTimers();

  expect(sent.flatMap(({ codes }) => codes)).toHaveLength(39_000);
  expect(Math.max(...sent.map(({ codes }) => codes.length))).toBe(STOPS_PER_REQUEST);
  const gaps = sent.slice(1).map(({ at }, index) => at - sent[index].at);
  expect(Math.min(...gaps)).toBeGreaterThan(1000 / budget);
});

test("a quiet spell earns no burst", () => {
  const { sent, addMany } = queueAt(5);
  vi.advanceTimersByTime(60_000);
  addMany(1000, "board");
  vi.advanceTimersByTime(1000);
  expect(sent).toHaveLength(5);
});

test("a board goes ahead of waiting nearby stops, which fill the rest of its batch", () => {
  const { queue, sent, addMany } = queueAt(5);
  addMany(200, "nearby");
  queue.add("board", "board");
  queue.promote("199");
  vi.advanceTimersByTime(1);
  expect(sent[0].codes.slice(0, 3)).toEqual(["board", "199", "0"]);
  expect(sent[0].codes).toHaveLength(STOPS_PER_REQUEST);
});

test("nearby stops do not count towards a board's wait", () => {
  const { queue, addMany } = queueAt(1);
  addMany(3 * STOPS_PER_REQUEST, "nearby");
  queue.add("board", "board");
  expect([queue.backlogMs("board"), queue.backlogMs("nearby")]).toEqual([0, 3150]);
});
