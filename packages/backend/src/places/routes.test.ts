import { metresBetween } from "@transit/core";
import { expect, test } from "vitest";

import { pointAt, testTimetable } from "../timetable/testing/testTimetable.ts";
import { timetableApi } from "../timetable/testing/timetableApi.ts";

const api = timetableApi(
  await testTimetable({
    days: 1,
    stops: [
      { code: "1", name: "הרצל/אחד העם", street: "הרצל 10", at: [0, 0] },
      { code: "2", name: "הרצל/ויצמן", street: "הרצל 50", at: [0, 400] },
      { code: "3", name: "הרצל/מטלון", street: "מטלון 12", at: [0, 900] },
      { code: "4", name: "שד' ירושלים/הורדה", street: "שדרות ירושלים", at: [2000, 0] },
      { code: "5", street: "ירושלים", at: [3000, 0] },
      { code: "6", street: "דרך מנחם בגין 4", at: [4000, 0] },
      { code: "7", street: "שדרות רוטשילד", at: [5000, 0] },
      { code: "8", street: "הרצל", city: "פתח תקווה", at: [9000, 0] },
      { code: "9", street: "קרן היסוד", city: "קרית אונו", at: [7000, 0] },
      { code: "10", street: "90", city: "עדי", at: [8000, 0] },
    ],
    routes: [{ id: "1", calls: ["1", "2", "8"] }],
    translations: {
      "הרצל/אחד העם": { en: "HERZL/AHAD HA'AM", ar: "هرتسل/أحاد هعام" },
      "הרצל/ויצמן": { en: "Hertsel/Weizmann" },
    },
  }),
);

async function expectAt(street: string, city: string, [east, north]: number[]) {
  expect(metresBetween(await api.get("/geocode", { street, city }), pointAt(east, north))).toBeLessThan(1);
}

test.each([
  ...["הרצל", " רחוב הרצל ", "רח׳ הֶרְצְל", "Herzl", "herzl st.", "Hertzel", "شارع هرتسل"].map((text) => [
    text,
    [0, 400],
  ]),
  ["וייצמן", [0, 400]],
  ["Weitzman", [0, 400]],
  ["ahad haam", [0, 0]],
  ["שד׳ ירושלים", [2000, 0]],
  ["ירושלים", [3000, 0]],
  ["בגין", [4000, 0]],
  ["רוטשילד", [5000, 0]],
  ["שד׳ מטלון", [0, 900]],
])("a street is found as people type it: %s", (street, at) => expectAt(street, "תל אביב", at));

test.each([
  ["הרצל 10", [0, 0]],
  ["הרצל 20", [0, 100]],
  ["הרצל 20ב", [0, 100]],
  ["הרצל 20/3", [0, 100]],
  ["30 Herzl Street", [0, 200]],
  ["Herzl St 30", [0, 200]],
  ["הרצל ١٢", [0, 20]],
  ["הרצל 999", [0, 400]],
  ["רוטשילד 5", [5000, 0]],
])("a house lies between the numbers that stops give: %s", (street, at) => expectAt(street, "Tel Aviv", at));

test.each(["פתח תקוה", "פתח-תקווה", 'פ"ת', "Petah Tikva", "PETACH TIQWA", "بيتح تكفا"])(
  "a city is found in any language and usual spelling: %s",
  (city) => expectAt("Herzl", city, [9000, 0]),
);

test("a road's number is its name, not a house", () => expectAt("כביש 90", "עדי", [8000, 0]));

test.each([
  ["אין כזה", "תל אביב"],
  ["הרצל", "קריית אונו"],
  ["הרצל", "Atlantis"],
  ["הרצ", "תל אביב"],
  ["הורדה", "תל אביב"],
  ["שדרות", "תל אביב"],
  ["12", "תל אביב"],
  ["?!", "תל אביב"],
  ["הרצל", "?!"],
])("what is not there is an empty result: %s in %s", async (street, city) => {
  expect(await api.get("/geocode", { street, city })).toEqual({});
});

test("cities come best served first, in the language asked for", async () => {
  expect(await api.get("/cities", { lang: "en" })).toEqual([
    "Tel Aviv-Yafo",
    "Petah Tikva",
    "Kiryat Ono",
    "עדי",
  ]);
});

test.each([
  ["Qirya", ["קרית אונו"]],
  ["קריית", ["קרית אונו"]],
  ["אביב", ["תל אביב יפו"]],
  ["t", ["תל אביב יפו", "פתח תקווה"]],
  ["?", []],
])("the start of any word of any spelling suggests a city: %s", async (q, names) => {
  expect(await api.get("/cities", { q })).toEqual(names);
});
