export const LANGUAGES = ["he", "en", "ar"] as const;

export type Language = (typeof LANGUAGES)[number];
