import { expect, test } from "vitest";

import { createTranslator } from "./translator";

test.each([
  ["en", 1, "1 stop"],
  ["en", 0, "0 stops"],
  ["he", 1, "תחנה אחת"],
  ["he", 2, "2 תחנות"],
  ["he", 20, "20 תחנות"],
  ["ar", 0, "0 محطة"],
  ["ar", 1, "محطة واحدة"],
  ["ar", 2, "محطتان"],
  ["ar", 10, "10 محطات"],
  ["ar", 11, "11 محطة"],
  ["ar", 103, "103 محطات"],
])("in %s a count of %i takes its own plural form", (language, count, text) => {
  expect(createTranslator(language)("nearby.stopCount", { count })).toBe(text);
});

test.each(["{{time}}", "%{time}", "$& $1 $$", "<b>&amp;</b>"])("a rider's %s stays text", (typed) => {
  const t = createTranslator("en");
  expect(t("time.dayAt", { day: typed, time: "19:30" })).toBe(`on ${typed} at 19:30`);
});

test("a name in another script is isolated from its sentence", () => {
  expect(createTranslator("en")("transit.lineNumber", { number: "18א" })).toBe("line \u206818א\u2069");
});
