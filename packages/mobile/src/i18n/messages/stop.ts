import type { Messages } from "@/i18n/message";

export const stop = {
  notFound: { en: "No stop with this code", he: "אין תחנה עם המספר הזה", ar: "لا توجد محطة بهذا الرقم" },
  notFoundHelp: {
    en: "The code is printed on the stop's sign.",
    he: "מספר התחנה מופיע על השלט שלה.",
    ar: "رقم المحطة مطبوع على لافتتها.",
  },
  title: { en: "Stop {{code}}", he: "תחנה {{code}}", ar: "محطة {{code}}" },
  map: { en: "Map of the stop", he: "מפת התחנה", ar: "خريطة المحطة" },
  arrivals: { en: "Next arrivals", he: "ההגעות הקרובות", ar: "الرحلات القادمة" },
  star: { en: "Add to favorites", he: "הוספה למועדפים", ar: "إضافة إلى المفضلة" },
  unstar: { en: "Remove from favorites", he: "הסרה מהמועדפים", ar: "إزالة من المفضلة" },
} as const satisfies Messages;
