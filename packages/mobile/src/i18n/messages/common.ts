import type { Messages } from "@/i18n/message";

export const common = {
  back: { en: "Back", he: "חזרה", ar: "رجوع" },
  close: { en: "Close", he: "סגירה", ar: "إغلاق" },
  cancel: { en: "Cancel", he: "ביטול", ar: "إلغاء" },
  refresh: { en: "Refresh", he: "רענון", ar: "تحديث" },
  retry: { en: "Retry", he: "ניסיון נוסף", ar: "إعادة المحاولة" },
  loading: { en: "Loading", he: "בטעינה", ar: "جارٍ التحميل" },
  loadFailed: { en: "Couldn't load data", he: "לא הצלחנו לטעון נתונים", ar: "تعذّر تحميل البيانات" },
  noConnection: { en: "No connection", he: "אין חיבור", ar: "لا يوجد اتصال" },
  demoData: { en: "Demo data", he: "נתוני הדגמה", ar: "بيانات تجريبية" },
  savedAge: {
    en: "Saved data, updated {{age}}",
    he: "מידע שמור, עודכן {{age}}",
    ar: "بيانات محفوظة، حُدّثت {{age}}",
  },
  notSaved: {
    en: "Nothing is saved for this yet. It will load when you are back online.",
    he: "עדיין אין כאן מידע שמור. הוא ייטען כשהחיבור יחזור.",
    ar: "لا توجد بيانات محفوظة هنا بعد. ستُحمَّل عند عودة الاتصال.",
  },
  saveFailed: {
    en: "Couldn't save your changes on this device",
    he: "לא הצלחנו לשמור את השינויים במכשיר",
    ar: "تعذّر حفظ تغييراتك على هذا الجهاز",
  },
  timetableExpired: {
    en: "The timetable is out of date, so times may be missing",
    he: "לוח הזמנים אינו מעודכן, וייתכן שיחסרו זמנים",
    ar: "جدول المواعيد قديم، وقد تنقص بعض الأوقات",
  },
  noSuchPage: { en: "This page does not exist", he: "הדף הזה לא קיים", ar: "هذه الصفحة غير موجودة" },
  goHome: { en: "Go to nearby stops", he: "לתחנות בסביבה", ar: "إلى المحطات القريبة" },
  appName: { en: "Transit Realtime", he: "Transit Realtime", ar: "Transit Realtime" },
} as const satisfies Messages;
