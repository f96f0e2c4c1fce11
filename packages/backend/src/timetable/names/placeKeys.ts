import { foldText } from "@transit/core";

/** Letters that transliterations and keyboards choose between: Petach Tiqwah is Petah Tikva. */
const INTERCHANGEABLE: [RegExp, string][] = [
  [/[ck]h/g, "h"],
  [/[cq]/g, "k"],
  [/t[sz]/g, "z"],
  [/ph/g, "f"],
  [/w/g, "v"],
  [/y/g, "i"],
  [/ei/g, "e"],
  [/([a-z])\1+/g, "$1"],
  [/(?<=[aeiou])h\b/g, ""],
  [/ة/g, "ه"],
  [/ى/g, "ي"],
];

const STREET_WORD = /^(רחוב|רח|شارع) (?=.)| (street|st)$/g;
const BOULEVARD = /(?<=^| )(שד|sderot|sd|blvd|boulevard)(?= |$)/g;

function loosen(folded: string): string {
  return INTERCHANGEABLE.reduce((text, [letters, letter]) => text.replace(letters, letter), folded);
}

/** A city's spelling as typed, then with the choices of a transliteration taken out. */
export function cityKeys(text: string): [close: string, loose: string] {
  const close = foldText(text);
  return [close, loosen(close).replaceAll(" ", "")];
}

/** Words, with no "street" among them and one spelling of "boulevard". */
export function streetKey(text: string): string {
  return loosen(foldText(text).replace(STREET_WORD, "").replace(BOULEVARD, "שדרות"));
}
