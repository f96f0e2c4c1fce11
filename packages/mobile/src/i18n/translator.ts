import type { Language } from "@transit/core";
import { I18n } from "i18n-js";
import { ar, en, he } from "make-plural";

import { anchorDirection, isolateForeign } from "@/lib/bidi";

import { catalog, type EnglishByKey } from "./catalog";
import { isRightToLeft } from "./language";
import type { Messages, MessageValues } from "./message";

export type Translate = <Key extends keyof EnglishByKey>(
  key: Key,
  ...values: MessageValues<EnglishByKey[Key]>
) => string;

const PLURAL_RULES = { ar, en, he };

/** Takes its texts as given: the deep merge would load much of lodash before the first frame. */
class UnmergedI18n extends I18n {
  override store(translations: I18n["translations"]): void {
    this.translations = translations;
  }
}

function mapValues<From, To>(record: Record<string, From>, convert: (value: From) => To): Record<string, To> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

export function createTranslator(language: Language): Translate {
  const texts = mapValues<Messages, object>(catalog, (area) =>
    mapValues(area, (message) => message[language]),
  );
  const i18n = new UnmergedI18n({ [language]: texts }, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), "other"]);
  // The library's own substitution rereads what it has put in, and a rider's text must stay text.
  i18n.interpolate = (_i18n, text, values) =>
    text.replace(/{{(\w+)}}/g, (_match, name: string) =>
      isolateForeign(String(values[name]), isRightToLeft(language)),
    );
  return (key, ...[values]) => anchorDirection(i18n.t(key, values), isRightToLeft(language));
}
