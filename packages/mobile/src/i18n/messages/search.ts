import type { Messages } from "../message";

export const search = {
  tab: { en: "Search", he: "חיפוש", ar: "بحث" },
} as const satisfies Messages;
