import { expect, test } from "vitest";

import { anchorDirection, isolateForeign, leftToRight } from "./bidi";

const isolated = (text) => `\u2068${text}\u2069`;

test("a range of times is held left-to-right", () => {
  expect(leftToRight("07:00–07:59")).toBe("\u206607:00–07:59\u2069");
});

test.each([
  ["הרצל", false],
  ["يافا", false],
  ["18א", false],
  ["Herzl", true],
])("%s is isolated only in a sentence of the other direction", (name, inRtl) => {
  expect(isolateForeign(name, inRtl)).toBe(isolated(name));
  expect(isolateForeign(name, !inRtl)).toBe(name);
});

test("a number needs no isolation", () => {
  expect([isolateForeign("480", true), isolateForeign("480", false)]).toEqual(["480", "480"]);
});

test("only a sentence that opens with an isolated name gets its direction's mark", () => {
  expect(anchorDirection(`${isolated("Dan")} בדרך`, true)).toBe(`\u200F${isolated("Dan")} בדרך`);
  expect(anchorDirection(`${isolated("דן")} is due`, false)).toBe(`\u200E${isolated("דן")} is due`);
  expect(anchorDirection(`אל ${isolated("Dan")}`, true)).toBe(`אל ${isolated("Dan")}`);
});
