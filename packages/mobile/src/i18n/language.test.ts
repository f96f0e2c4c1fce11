import { expect, test } from "vitest";

import { resolveLanguage } from "./language";

test.each([
  ["the rider's choice wins over the device", "ar", ["he"], "ar"],
  ["the first device language that the app speaks is taken", "auto", ["ru", null, "ar", "he"], "ar"],
  ["Android's old code for Hebrew is Hebrew", "auto", ["iw", "en"], "he"],
  ["any other language gives English", "auto", ["fr"], "en"],
  ["no language gives English", "auto", [], "en"],
])("%s", (_rule, choice, deviceCodes, language) => {
  expect(resolveLanguage(choice, deviceCodes)).toBe(language);
});
