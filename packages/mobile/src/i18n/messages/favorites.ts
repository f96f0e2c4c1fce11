import type { Messages } from "../message";

export const favorites = {
  tab: { en: "Favorites", he: "מועדפים", ar: "المفضلة" },
} as const satisfies Messages;
