import * as fc from "fast-check";
import { expect, test } from "vitest";

import { ABSENT, Row } from "./Row.ts";

function rowOf(line: string): Row {
  const row = new Row();
  row.load(Buffer.from(`${line}\n`));
  row.moveTo(0);
  return row;
}

const fieldsOf = (row: Row) => Array.from({ length: row.length }, (_, column) => row.text(column));

test.each([
  ['1,שדרות קק"ל,בי"ס,2', ["1", 'שדרות קק"ל', 'בי"ס', "2"]],
  ['1,"הגן" שלי,2', ["1", '"הגן" שלי', "2"]],
  ['1,"הגן,קק"ל', ["1", '"הגן', 'קק"ל']],
  ['"1","a, b","קק""ל",""\r', ["1", "a, b", 'קק"ל', ""]],
  [" 1 , a ,\r", ["1", "a", ""]],
])("a quote mark is text unless it wraps a whole field: %s", (line, fields) => {
  expect(fieldsOf(rowOf(line))).toEqual(fields);
});

test("any fields, quoted as CSV quotes them, read back the same", async () => {
  const field = fc.string({ unit: fc.constantFrom('"', ",", "א", "1", "'") });
  await fc.assert(
    fc.property(fc.array(field, { minLength: 1 }), (fields) => {
      const line = fields.map((text) => `"${text.replaceAll('"', '""')}"`).join();
      expect(fieldsOf(rowOf(line))).toEqual(fields);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test("a number reads the same on the fast path and off it", () => {
  const row = rowOf('32.183939,"32.183939", 32.183939,32.183939000000002,-0.5,1.0,,x,1.2.3');
  expect([0, 1, 2, 3, 4, 5, 6, 7, 8].map((column) => row.decimal(column))).toEqual([
    32.183939,
    32.183939,
    32.183939,
    32.183939,
    -0.5,
    1,
    NaN,
    NaN,
    NaN,
  ]);
  expect([row.integer(5), row.integer(6)]).toEqual([1, NaN]);
});

test("a time may pass midnight, or lack its leading zero or its seconds", () => {
  const row = rowOf("25:30:01,8:00:00,08:00,,08:61:00,ab:cd:ef");
  expect([0, 1, 2, 3, 4, 5].map((column) => row.seconds(column))).toEqual([
    91_801, 28_800, 28_800, -1, -1, -1,
  ]);
});

test("ids are equal exactly when their text is", () => {
  const row = rowOf('7,"7",007,0,7_1,12345678901234567');
  expect([0, 1, 2, 3, 4, 5].map((column) => row.id(column))).toEqual([
    7,
    7,
    "007",
    0,
    "7_1",
    "12345678901234567",
  ]);
});

test("a column that the table lacks is blank", () => {
  const row = rowOf("1,2");
  expect([row.text(ABSENT), row.id(ABSENT), row.integer(ABSENT), row.seconds(ABSENT)]).toEqual([
    "",
    "",
    NaN,
    -1,
  ]);
});
