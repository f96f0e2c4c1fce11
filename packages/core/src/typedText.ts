const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ACCENTS_AND_VOWEL_POINTS = /[\p{M}\u0640]/gu;
const QUOTES = /['"`׳״‘’“”]/g;
const NOT_LETTER_OR_DIGIT = /[^\p{L}\p{N}]+/gu;

/** Removes what a keyboard or a paste adds unseen, and writes digits as 0-9. */
export function cleanTypedText(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, "")
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
}

/** A key under which the usual spellings of a name are equal. It is for matching, never for display. */
export function foldText(text: string): string {
  return cleanTypedText(text)
    .replace(QUOTES, "")
    .normalize("NFKD")
    .replace(ACCENTS_AND_VOWEL_POINTS, "")
    .toLowerCase()
    .replace(NOT_LETTER_OR_DIGIT, " ")
    .replace(/([וי])\1+/g, "$1")
    .trim();
}

function dropLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d)/, "");
}

/** The code as the sign has it, or null unless the text is 1 to 6 digits. */
export function parseStopCode(text: string): string | null {
  const code = cleanTypedText(text);
  return /^\d{1,6}$/.test(code) ? dropLeadingZeros(code) : null;
}

/** The line number in one spelling (18א, 4A), or null unless the text is 1 to 5 letters and digits. */
export function parseLineNumber(text: string): string | null {
  const number = cleanTypedText(text)
    .replace(QUOTES, "")
    .replace(ACCENTS_AND_VOWEL_POINTS, "")
    .replace(/\s/g, "")
    .toUpperCase();
  return /^[\p{L}\d]{1,5}$/u.test(number) ? dropLeadingZeros(number) : null;
}
