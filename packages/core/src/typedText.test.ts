import { expect, test } from "vitest";

import { foldText, parseLineNumber, parseStopCode } from "./typedText.ts";

test.each([
  [" תל-אביב  יפו\u200f", "תל אביב יפו"],
  ["תל־אביב", "תל אביב"],
  ["הֶרְצֵל", "הרצל"],
  ["קריית אונו", "קרית אונו"],
  ["פתח תקווה", "פתח תקוה"],
  ["כפר חב''ד", "כפר חב״ד"],
  ["BE’ER SHEVA", "beer sheva"],
  ["أُم الفحم", "ام الفحم"],
])("%s folds like %s", (typed, clean) => {
  expect(foldText(typed)).toBe(foldText(clean));
});

test.each([
  ["\u200e021304 ", "21304"],
  ["٢١٣٠٤", "21304"],
  ["۲۱۳", "213"],
  ["0", "0"],
  ["1234567", null],
  ["21a", null],
  ["", null],
])("stop code %j reads as %j", (typed, code) => {
  expect(parseStopCode(typed)).toBe(code);
});

test.each([
  ["18 א׳", "18א"],
  ["٠٥", "5"],
  ["4a", "4A"],
  ["123456", null],
  ["1%", null],
  [" ", null],
])("line %j reads as %j", (typed, number) => {
  expect(parseLineNumber(typed)).toBe(number);
});
