import type { Messages } from "../message";

export const stop = {
  notFound: { en: "No stop with this code", he: "אין תחנה עם המספר הזה", ar: "لا توجد محطة بهذا الرقم" },
} as const satisfies Messages;
