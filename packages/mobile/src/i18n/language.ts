import { type Language, LANGUAGES } from "@transit/core";

export type LanguageChoice = Language | "auto";

export function isRightToLeft(language: Language): boolean {
  return language !== "en";
}

/** The rider's choice, else the first device language that the app speaks, else English. */
export function resolveLanguage(choice: LanguageChoice, deviceCodes: readonly (string | null)[]): Language {
  if (choice !== "auto") return choice;
  // Android before version 15 still reports Hebrew by its old code.
  const codes = deviceCodes.map((code) => (code === "iw" ? "he" : code));
  return codes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? "en";
}
