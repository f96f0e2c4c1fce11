import type { Messages } from "@/i18n/message";

export const time = {
  sunday: { en: "Sunday", he: "יום ראשון", ar: "الأحد" },
  monday: { en: "Monday", he: "יום שני", ar: "الاثنين" },
  tuesday: { en: "Tuesday", he: "יום שלישי", ar: "الثلاثاء" },
  wednesday: { en: "Wednesday", he: "יום רביעי", ar: "الأربعاء" },
  thursday: { en: "Thursday", he: "יום חמישי", ar: "الخميس" },
  friday: { en: "Friday", he: "יום שישי", ar: "الجمعة" },
  saturday: { en: "Saturday", he: "שבת", ar: "السبت" },
  todayAt: { en: "today at {{time}}", he: "היום בשעה {{time}}", ar: "اليوم الساعة {{time}}" },
  dayAt: { en: "on {{day}} at {{time}}", he: "ב{{day}} בשעה {{time}}", ar: "يوم {{day}} الساعة {{time}}" },
  now: { en: "Now", he: "עכשיו", ar: "الآن" },
  minuteUnit: { en: "min", he: "דק׳", ar: "د" },
  justNow: { en: "just now", he: "ממש עכשיו", ar: "قبل لحظات" },
  minutesAgo: {
    en: { one: "1 minute ago", other: "{{count}} minutes ago" },
    he: { one: "לפני דקה", two: "לפני שתי דקות", other: "לפני {{count}} דקות" },
    ar: {
      one: "قبل دقيقة",
      two: "قبل دقيقتين",
      few: "قبل {{count}} دقائق",
      many: "قبل {{count}} دقيقة",
      other: "قبل {{count}} دقيقة",
    },
  },
  hoursAgo: {
    en: { one: "1 hour ago", other: "{{count}} hours ago" },
    he: { one: "לפני שעה", two: "לפני שעתיים", other: "לפני {{count}} שעות" },
    ar: {
      one: "قبل ساعة",
      two: "قبل ساعتين",
      few: "قبل {{count}} ساعات",
      many: "قبل {{count}} ساعة",
      other: "قبل {{count}} ساعة",
    },
  },
  daysAgo: {
    en: { one: "1 day ago", other: "{{count}} days ago" },
    he: { one: "לפני יום", two: "לפני יומיים", other: "לפני {{count}} ימים" },
    ar: {
      one: "قبل يوم",
      two: "قبل يومين",
      few: "قبل {{count}} أيام",
      many: "قبل {{count}} يومًا",
      other: "قبل {{count}} يوم",
    },
  },
  inMinutes: {
    en: { one: "in 1 minute", other: "in {{count}} minutes" },
    he: { one: "בעוד דקה", two: "בעוד שתי דקות", other: "בעוד {{count}} דקות" },
    ar: {
      one: "بعد دقيقة",
      two: "بعد دقيقتين",
      few: "بعد {{count}} دقائق",
      many: "بعد {{count}} دقيقة",
      other: "بعد {{count}} دقيقة",
    },
  },
} as const satisfies Messages;
