import { expect, test } from "vitest";

import { draftOf, EMPTY_DRAFT, searchOf } from "./draft";

const typed = (fields) => searchOf({ ...EMPTY_DRAFT, ...fields });

test.each(["", "12a", "1234567"])("%j is not a stop code", (code) => {
  expect(typed({ code })).toBeNull();
});

test("a pasted code in Arabic-Indic digits is the same search as a clean one", () => {
  expect(typed({ code: " \u200F٠٢١٣٠٤ " })).toEqual({ mode: "code", query: { code: "21304" } });
});

test("a line search needs a line but no city", () => {
  expect(typed({ mode: "line", city: "Haifa" })).toBeNull();
  expect(typed({ mode: "line", line: "18 א׳", city: " " })).toStrictEqual({
    mode: "line",
    query: { line: "18א" },
  });
});

test("a street search needs both the street and the city", () => {
  expect(typed({ mode: "street", street: "Herzl", city: " " })).toBeNull();
  expect(typed({ mode: "street", city: "Haifa" })).toBeNull();
});

test("a past search fills the form so that it asks the same again", () => {
  const search = { mode: "street", query: { street: "Herzl 5", city: "Haifa" } };
  expect(searchOf(draftOf(search))).toEqual(search);
});
