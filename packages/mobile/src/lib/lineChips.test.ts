import { expect, test } from "vitest";

import { chipsOf, countFitting, isIdle } from "./lineChips";

const line = (shortName, operatorName, dropOffOnly = false) => ({
  shortName,
  operatorName,
  dropOffOnly,
  mode: "bus",
});

test("one operator's number is one chip, and another operator's is a second", () => {
  const chips = chipsOf([line("5", "Dan"), line("37", "Dan"), line("37", "Dan"), line("37", "Egged")]);
  expect(chips.map(({ key, sharesNumber }) => [key, sharesNumber])).toEqual([
    ["Dan/5", false],
    ["Dan/37", true],
    ["Egged/37", true],
  ]);
});

test("a chip is drop-off only when no direction of it can be boarded", () => {
  const chips = chipsOf([line("1", "Dan", true), line("1", "Dan"), line("2", "Dan", true)]);
  expect(chips.map((chip) => chip.dropOffOnly)).toEqual([false, true]);
});

test("a line is idle only once the times are in and hold none of its buses", () => {
  const [chip] = chipsOf([line("1", "Dan")]);
  expect([undefined, [line("1", "Dan")], [line("1", "Egged")]].map((times) => isIdle(chip, times))).toEqual([
    false,
    false,
    true,
  ]);
});

test("room is left for the fold button only when some chip does not fit", () => {
  expect([countFitting([40, 40, 40], 120, 44), countFitting([40, 40, 40, 40], 130, 44)]).toEqual([3, 2]);
});
