import type { Messages } from "@/i18n/message";

export const location = {
  searchInstead: { en: "Search instead", he: "חיפוש במקום זאת", ar: "البحث بدلًا من ذلك" },
  openSettings: { en: "Open settings", he: "פתיחת ההגדרות", ar: "فتح الإعدادات" },
  allow: { en: "Use my location", he: "שימוש במיקום שלי", ar: "استخدام موقعي" },
  locating: { en: "Finding your location", he: "מאתרים את המיקום שלך", ar: "جارٍ تحديد موقعك" },
  unasked: { en: "See the stops around you", he: "התחנות שסביבך, במבט אחד", ar: "شاهد المحطات من حولك" },
  why: {
    en: "Your location is used to find the stops near you. Your exact position never leaves this device.",
    he: "המיקום משמש למציאת התחנות הקרובות אליך. המיקום המדויק לא יוצא מהמכשיר.",
    ar: "يُستخدم موقعك للعثور على المحطات القريبة منك. موقعك الدقيق لا يغادر هذا الجهاز.",
  },
  denied: {
    en: "Location is off for this app",
    he: "אין לאפליקציה גישה למיקום",
    ar: "لا يملك التطبيق إذن الوصول إلى الموقع",
  },
  servicesOff: { en: "Location services are off", he: "שירותי המיקום כבויים", ar: "خدمات الموقع متوقفة" },
  servicesOffHelp: {
    en: "Turn on location in your device's settings to see the stops near you.",
    he: "כדי לראות את התחנות הקרובות יש להפעיל את המיקום בהגדרות המכשיר.",
    ar: "فعّل الموقع في إعدادات جهازك لرؤية المحطات القريبة منك.",
  },
  none: { en: "Couldn't find your location", he: "לא הצלחנו למצוא את המיקום שלך", ar: "تعذّر تحديد موقعك" },
  noneHelp: {
    en: "It often works better outdoors.",
    he: "בדרך כלל זה עובד טוב יותר בחוץ.",
    ar: "غالبًا ما يعمل بشكل أفضل في الخارج.",
  },
  outside: {
    en: "You are outside the covered area",
    he: "המיקום שלך מחוץ לאזור הכיסוי",
    ar: "أنت خارج منطقة التغطية",
  },
  outsideHelp: {
    en: "This app covers public transport in Israel.",
    he: "האפליקציה מכסה את התחבורה הציבורית בישראל.",
    ar: "يغطي هذا التطبيق المواصلات العامة في إسرائيل.",
  },
  approximate: { en: "Your location is approximate", he: "המיקום שלך משוער", ar: "موقعك تقريبي" },
  coarseHelp: {
    en: "It may be {{distance}} off. Turn on precise location, or move the map to where you are.",
    he: "ייתכן פער של {{distance}}. אפשר להפעיל מיקום מדויק, או להזיז את המפה למקום שלך.",
    ar: "قد يبعد {{distance}} عن مكانك. فعّل الموقع الدقيق، أو حرّك الخريطة إلى مكانك.",
  },
  staleHelp: {
    en: "Last known position, {{age}}.",
    he: "המיקום הידוע האחרון, {{age}}.",
    ar: "آخر موقع معروف، {{age}}.",
  },
  jammedHelp: {
    en: "GPS suddenly puts you abroad, so this is your last good position.",
    he: "ה־GPS קפץ פתאום לחו״ל, ולכן מוצג המיקום התקין האחרון.",
    ar: "يُظهرك GPS فجأة خارج البلاد، لذا نعرض آخر موقع صحيح.",
  },
  browserTitle: {
    en: "Allow location in your browser",
    he: "אישור מיקום בדפדפן",
    ar: "السماح بالموقع في المتصفح",
  },
  browserHelp: {
    en: "Select the icon beside the address, open this site's permissions and allow Location. Then come back here.",
    he: "יש ללחוץ על הסמל שליד הכתובת, לפתוח את הרשאות האתר ולאשר מיקום. אחר כך אפשר לחזור לכאן.",
    ar: "اضغط على الرمز بجانب العنوان، وافتح أذونات الموقع الإلكتروني واسمح بتحديد الموقع. ثم عُد إلى هنا.",
  },
} as const satisfies Messages;
