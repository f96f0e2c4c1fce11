import type { Messages } from "@/i18n/message";

export const settings = {
  tab: { en: "Settings", he: "הגדרות", ar: "الإعدادات" },
  language: { en: "Language", he: "שפה", ar: "اللغة" },
  deviceLanguage: { en: "Device", he: "לפי המכשיר", ar: "لغة الجهاز" },
  radius: { en: "Search radius", he: "רדיוס החיפוש", ar: "نطاق البحث" },
  radiusDetail: {
    en: "How far to look for stops around you or an address.",
    he: "עד איזה מרחק לחפש תחנות סביבך או סביב כתובת.",
    ar: "مدى البحث عن المحطات حولك أو حول عنوان.",
  },
  history: { en: "Search history", he: "היסטוריית החיפוש", ar: "سجل البحث" },
  historyDetail: {
    en: "History, favorites and settings are kept only on this device.",
    he: "ההיסטוריה, המועדפים וההגדרות נשמרים רק במכשיר הזה.",
    ar: "يُحفظ السجل والمفضلة والإعدادات على هذا الجهاز فقط.",
  },
  clearHistory: { en: "Clear history", he: "ניקוי ההיסטוריה", ar: "مسح السجل" },
} as const satisfies Messages;
