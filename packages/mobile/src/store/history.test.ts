import { beforeEach, expect, test } from "vitest";

import { createDevice, heldBy } from "./testing/device";

let app;
beforeEach(async () => {
  app = await createDevice().launch();
});

const shown = () => heldBy(app.historyStore).map(({ displayText }) => displayText);
const searchCode = (code) => app.recordSearch({ mode: "code", query: { code } }, code);

test("the newest 50 searches are kept, newest first", () => {
  for (let code = 1; code <= 51; code++) searchCode(String(code));
  expect(shown()).toEqual(Array.from({ length: 50 }, (_, index) => String(51 - index)));
});

test("a repeat moves to the top, however it was typed", () => {
  app.recordSearch({ mode: "street", query: { street: "Herzl", city: "Tel Aviv-Yafo" } }, "first");
  searchCode("21304");
  app.recordSearch({ mode: "street", query: { city: "tel aviv yafo", street: " HERZL" } }, "repeat");
  expect(shown()).toEqual(["repeat", "21304"]);
});

test("another mode, letter or city is another search", () => {
  searchCode("18");
  app.recordSearch({ mode: "line", query: { line: "18" } }, "line");
  app.recordSearch({ mode: "line", query: { line: "18א" } }, "letter");
  app.recordSearch({ mode: "line", query: { line: "18", city: "חיפה" } }, "city");
  expect(shown()).toEqual(["city", "letter", "line", "18"]);
});

test("one entry can be forgotten, or all of them", () => {
  for (const code of ["1", "2", "3"]) searchCode(code);
  app.forgetSearch(heldBy(app.historyStore)[1].id);
  expect(shown()).toEqual(["3", "1"]);
  app.clearSearchHistory();
  expect(shown()).toEqual([]);
});
