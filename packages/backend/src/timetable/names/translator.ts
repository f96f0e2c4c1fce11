import { foldText } from "@transit/core";

import { splitHeadsign } from "../../integrations/gtfs/spelling.ts";
import type { Translation } from "../../integrations/gtfs/types.ts";
import { memoize } from "../memoize.ts";
import type { Name } from "../types.ts";
import { knownCity } from "./knownCities.ts";
import { nameFrom, splitAtSlashes } from "./nameParts.ts";
import { OPERATORS } from "./operatorTable.ts";

export type Translator = Record<
  "stop" | "street" | "city" | "operator" | "headsign",
  (hebrew: string) => Name
>;

const OPERATORS_BY_NAME = new Map(OPERATORS.map((row) => [foldText(row[0]), row]));

const WORD = /[A-Z]+(?:['"’][A-Z]+)*/g;
/** No vowel, as in KKL, marks initials; these are only shortened words. */
const INITIALS = /^(?!(?:ST|RD|SD|DR|MT|JCT|BLVD)$)[^AEIOUY]+$/;

function withoutShouting(text: string): string {
  if (/[a-z]/.test(text)) return text;
  return text.replace(WORD, (word) => (INITIALS.test(word) ? word : word[0] + word.slice(1).toLowerCase()));
}

const piecesOf = (text: string) => text.split("_").flatMap(splitAtSlashes);

/** The feed translates no street and few cities, but they are the pieces of the names that it does. */
function translatePieces(translations: Map<string, Translation>): Map<string, Translation> {
  const byPiece = new Map<string, Translation>();
  for (const [hebrew, translation] of translations) {
    const pieces = piecesOf(hebrew);
    for (const language of ["en", "ar"] as const) {
      const translated = piecesOf(translation[language] ?? "");
      if (translated.length !== pieces.length) continue;
      for (const [index, piece] of pieces.entries()) {
        const known = byPiece.get(piece) ?? {};
        known[language] ||= translated[index];
        byPiece.set(piece, known);
      }
    }
  }
  return byPiece;
}

/** Names in three languages: from our tables, then from the feed, else in Hebrew. */
export function createTranslator(translations: Map<string, Translation>): Translator {
  const byPiece = translatePieces(translations);

  const fromFeed = memoize((he: string): Name => {
    const whole = translations.get(he);
    const piece = byPiece.get(he);
    return { he, en: withoutShouting(whole?.en || piece?.en || "") || he, ar: whole?.ar || piece?.ar || he };
  });

  const fromTable = (he: string, row?: [string, string, string, ...string[]]): Name =>
    row ? { he, en: row[1], ar: row[2] } : fromFeed(he);
  const city = memoize((he: string) => fromTable(he, knownCity(he)));

  return {
    stop: fromFeed,
    street: fromFeed,
    city,
    operator: (he) => fromTable(he, OPERATORS_BY_NAME.get(foldText(he))),
    headsign: memoize((he) => {
      const sign = splitHeadsign(he);
      const whole = fromFeed(he);
      return nameFrom((language) => {
        const isTranslated = whole[language] !== he;
        const translated = splitHeadsign(whole[language]);
        const place = isTranslated ? translated.place : fromFeed(sign.place)[language];
        if (!sign.city) return place;
        const town = city(sign.city)[language];
        if (!place || sign.place === sign.city) return town;
        // "Beit She'an, Beit She'an Terminal" says the town twice, and so does a translation with no cut in it.
        if (sign.place.includes(sign.city) || (isTranslated && !translated.city)) return place;
        return `${town}${language === "ar" ? "،" : ","} ${place}`;
      });
    }),
  };
}
