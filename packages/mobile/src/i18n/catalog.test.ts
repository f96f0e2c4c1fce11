import { LANGUAGES } from "@transit/core";
import { expect, test } from "vitest";

import { catalog } from "./catalog";
import { createTranslator } from "./translator";

const messages = Object.entries(catalog).flatMap(([area, entries]) =>
  Object.entries(entries).map(([name, message]) => ({ key: `${area}.${name}`, message })),
);

const formsOf = (text) => (typeof text === "string" ? { other: text } : text);
const placeholdersOf = (text) => [...new Set(text.match(/(?<={{)\w+(?=}})/g))].sort();

test.each(LANGUAGES)("every %s text has the placeholders of the English one", (language) => {
  const mismatched = messages.flatMap(({ key, message }) =>
    Object.entries(formsOf(message[language])).flatMap(([form, text]) => {
      // "One" and "two" may be words in place of the count.
      const needed = (name) => name !== "count" || !["one", "two"].includes(form);
      const [found, wanted] = [text, formsOf(message.en).other].map((each) =>
        placeholdersOf(each).filter(needed).join(),
      );
      return found === wanted ? [] : [`${key} ${form}`];
    }),
  );
  expect(mismatched).toEqual([]);
});

test.each(LANGUAGES)("every %s text is found and filled in", (language) => {
  const t = createTranslator(language);
  const broken = messages.filter(({ key, message }) => {
    const values = Object.fromEntries(placeholdersOf(formsOf(message.en).other).map((name) => [name, 7]));
    return /^$|[{}]|undefined|\[missing/.test(t(key, { count: 7, ...values }));
  });
  expect(broken.map(({ key }) => key)).toEqual([]);
});
