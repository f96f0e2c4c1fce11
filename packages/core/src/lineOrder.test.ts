import { expect, test } from "vitest";

import { compareLineNumbers } from "./lineOrder.ts";

test("lines sort by number, then letter, with unnumbered ones last", () => {
  const lines = ["10", "", "2", "1א", "100", "18א", "18", "1"];
  expect(lines.toSorted(compareLineNumbers)).toEqual(["1", "1א", "2", "10", "18", "18א", "100", ""]);
});
