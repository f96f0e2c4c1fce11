import type { Messages } from "../message";

export const settings = {
  tab: { en: "Settings", he: "הגדרות", ar: "الإعدادات" },
} as const satisfies Messages;
