import type { Messages } from "../message";

export const line = {
  notFound: { en: "No longer served", he: "לא פעיל עוד", ar: "لم يعد في الخدمة" },
} as const satisfies Messages;
