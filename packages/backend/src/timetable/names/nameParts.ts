import { type Language, LANGUAGES } from "@transit/core";

import type { Name } from "../types.ts";

/** What a terminal's stop adds to the terminal's name: set-down, pick-up, platforms. */
const BAY = /^(הורדה|איסוף|רציפים|רציף)( |$)/;

export function nameFrom(textIn: (language: Language) => string): Name {
  return { he: textIn("he"), en: textIn("en"), ar: textIn("ar") };
}

export function splitAtSlashes(text: string): string[] {
  return text.split("/").map((part) => part.trim());
}

export function namesAPlace(hebrewPart: string): boolean {
  return hebrewPart !== "" && !BAY.test(hebrewPart);
}

/** A destination is the terminal, not its set-down bay. */
export function withoutBay(name: Name): Name {
  const parts = splitAtSlashes(name.he);
  if (parts.length < 2 || namesAPlace(parts.at(-1)!)) return name;
  return nameFrom((language) => name[language].replace(/\s*\/[^/]*$/, ""));
}

/** The places in `street/cross street`. A name whose translations split otherwise stays whole. */
export function placesIn(name: Name): Name[] {
  const parts = { he: splitAtSlashes(name.he), en: splitAtSlashes(name.en), ar: splitAtSlashes(name.ar) };
  if (LANGUAGES.some((language) => parts[language].length !== parts.he.length)) return [name];
  return parts.he
    .map((_, index) => nameFrom((language) => parts[language][index]!))
    .filter(({ he }) => namesAPlace(he));
}
