import type { Language } from "@transit/core";
import { createContext, type ReactNode, use } from "react";

import { isRightToLeft } from "./language";
import { createTranslator, type Translate } from "./translator";

type Locale = { language: Language; isRtl: boolean; t: Translate };

const LocaleContext = createContext<Locale | null>(null);

export function LanguageProvider({ language, children }: { language: Language; children: ReactNode }) {
  const locale = { language, isRtl: isRightToLeft(language), t: createTranslator(language) };
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error("useLocale needs a LanguageProvider above it");
  return locale;
}
