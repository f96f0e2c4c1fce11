import type { Messages } from "@/i18n/message";

export const favorites = {
  tab: { en: "Favorites", he: "מועדפים", ar: "المفضلة" },
  stops: { en: "Stops", he: "תחנות", ar: "المحطات" },
  lines: { en: "Lines", he: "קווים", ar: "الخطوط" },
  emptyTitle: { en: "Nothing saved yet", he: "עדיין לא שמרת כלום", ar: "لم تحفظ شيئًا بعد" },
  empty: {
    en: "Tap the star on a stop or line to save it here.",
    he: "הקישו על הכוכב בתחנה או בקו כדי לשמור אותם כאן.",
    ar: "اضغط على النجمة في محطة أو خط للحفظ هنا.",
  },
  gone: { en: "No longer served", he: "כבר לא בשירות", ar: "لم يعد في الخدمة" },
  edit: { en: "Edit {{label}}", he: "עריכת {{label}}", ar: "تعديل {{label}}" },
  editTitle: { en: "Edit favorite", he: "עריכת מועדף", ar: "تعديل عنصر المفضلة" },
  label: { en: "Label", he: "כינוי", ar: "التسمية" },
  badLabel: {
    en: "A label is 1 to {{most}} characters",
    he: "יש להזין כינוי באורך של עד {{most}} תווים",
    ar: "أدخل تسمية لا تزيد على {{most}} حرفًا",
  },
  save: { en: "Save", he: "שמירה", ar: "حفظ" },
  position: {
    en: "Position {{place}} of {{total}}",
    he: "מקום {{place}} מתוך {{total}}",
    ar: "الترتيب {{place}} من {{total}}",
  },
  moveUp: { en: "Move up", he: "הזזה למעלה", ar: "نقل للأعلى" },
  moveDown: { en: "Move down", he: "הזזה למטה", ar: "نقل للأسفل" },
  remove: { en: "Remove", he: "הסרה", ar: "إزالة" },
} as const satisfies Messages;
