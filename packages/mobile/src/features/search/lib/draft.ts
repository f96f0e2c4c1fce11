import { cleanTypedText, parseLineNumber, parseStopCode } from "@transit/core";

import type { Search } from "@/store/history";

/** The form as typed. Each mode keeps its text while another is on show. */
export type Draft = { mode: Search["mode"]; code: string; line: string; street: string; city: string };

export const EMPTY_DRAFT: Draft = { mode: "code", code: "", line: "", street: "", city: "" };

export const MAX_PLACE_LENGTH = 100;

/** The search that the form asks for, or null while it is incomplete or malformed. */
export function searchOf(draft: Draft): Search | null {
  const city = cleanTypedText(draft.city);
  switch (draft.mode) {
    case "code": {
      const code = parseStopCode(draft.code);
      return code === null ? null : { mode: "code", query: { code } };
    }
    case "line": {
      const line = parseLineNumber(draft.line);
      return line === null ? null : { mode: "line", query: city ? { line, city } : { line } };
    }
    case "street": {
      const street = cleanTypedText(draft.street);
      return street && city ? { mode: "street", query: { street, city } } : null;
    }
  }
}

export function draftOf({ mode, query }: Search): Draft {
  return { ...EMPTY_DRAFT, mode, ...query };
}
