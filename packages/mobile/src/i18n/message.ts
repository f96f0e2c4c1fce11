type Forms<Category extends string> = Record<Category, string>;

/** One text in every language, so that a missing translation or plural form does not compile. */
export type Message =
  | { en: string; he: string; ar: string }
  | {
      en: Forms<"one" | "other">;
      he: Forms<"one" | "two" | "other">;
      ar: Forms<"one" | "two" | "few" | "many" | "other">;
    };

export type Messages = Record<string, Message>;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** The values that a message needs: its placeholders, and a count if it has plural forms. */
export type MessageValues<English> = English extends { other: infer Text }
  ? [values: Record<Placeholders<Text>, string | number> & { count: number }]
  : [Placeholders<English>] extends [never]
    ? []
    : [values: Record<Placeholders<English>, string | number>];
