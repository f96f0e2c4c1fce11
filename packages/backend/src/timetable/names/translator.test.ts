import { expect, test } from "vitest";

import { REGIONAL_COUNCILS, TOWNS } from "./cityTable.ts";
import { cityKeys } from "./placeKeys.ts";
import { createTranslator } from "./translator.ts";

const translate = createTranslator(
  new Map(
    Object.entries({
      "שד' קק\"ל/העצמאות": { en: "KKL BLVD/HA'ATSMA'UT", ar: "جادة ككال/الاستقلال" },
      איקאה: { en: "IKEA Store" },
      "תל אביב יפו_מסוף כרמלית": { en: "Tl Abib_Carmelit Terminal" },
      נופית_מרכז: { en: "Nofit_Center" },
    }),
  ),
);

test("a name in capitals reads in normal case, and one in mixed case is left alone", () => {
  expect(translate.stop("שד' קק\"ל/העצמאות").en).toBe("KKL Blvd/Ha'atsma'ut");
  expect(translate.stop("איקאה").en).toBe("IKEA Store");
});

test("a street is translated from the stops named after it", () => {
  expect(translate.street("העצמאות")).toEqual({ he: "העצמאות", en: "Ha'atsma'ut", ar: "الاستقلال" });
});

test("a city comes from our table, then from the feed, else stays Hebrew", () => {
  expect(["תל אביב יפו", "נופית", "עדי"].map((city) => translate.city(city).en)).toEqual([
    "Tel Aviv-Yafo",
    "Nofit",
    "עדי",
  ]);
});

test("a headsign reads as town and place, and names the town once", () => {
  expect(translate.headsign("תל אביב יפו_מסוף כרמלית")).toEqual({
    he: "תל אביב יפו, מסוף כרמלית",
    en: "Tel Aviv-Yafo, Carmelit Terminal",
    ar: "تل أبيب يافا، מסוף כרמלית",
  });
  expect(translate.headsign("בית שאן_מסוף בית שאן").he).toBe("מסוף בית שאן");
  expect(translate.headsign("חיפה_חיפה").en).toBe("Haifa");
});

test("an operator that the table lacks keeps its Hebrew name", () => {
  expect([translate.operator("אגד").ar, translate.operator("חדש").en]).toEqual(["إيجد", "חדש"]);
});

test("the table has over 150 towns, and no spelling names two places", () => {
  const keys = [...TOWNS, ...REGIONAL_COUNCILS].flatMap((row) => [
    ...new Set(row.map((text) => cityKeys(text)[0])),
  ]);
  expect(TOWNS.length).toBeGreaterThan(150);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
