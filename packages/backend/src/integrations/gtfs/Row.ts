import { FEED_LIMITS } from "./limits.ts";
import type { FeedId } from "./types.ts";

const NEWLINE = 10;
const RETURN = 13;
const QUOTE = 34;
const COMMA = 44;
const POINT = 46;
const ZERO = 48;
const COLON = 58;

const EXACT_DIGITS = 15;
const PLAIN_INTEGER = /^(0|[1-9]\d{0,14})$/;
const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const CLOCK = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
const POWERS_OF_TEN = Float64Array.from({ length: EXACT_DIGITS + 1 }, (_, power) => 10 ** power);

/** The index of a column that the table lacks. It reads as blank. */
export const ABSENT = FEED_LIMITS.columns;

/**
 * A cursor over the rows in a block of bytes. A general CSV parser does not fit: the Ministry leaves quote
 * marks unescaped, even at the start of a field, and making a string of each of 400 million fields takes
 * several times as long as the rest of the import. Each reader has a fast path for the Ministry's own
 * spelling and falls back on `text`.
 */
export class Row {
  /** How many fields the row has. */
  length = 0;
  #bytes: Buffer = Buffer.alloc(0);
  /** Field n lies between cuts n and n + 1. */
  readonly #cuts = new Int32Array(FEED_LIMITS.columns + 1);
  readonly #lastTexts = Array.from({ length: FEED_LIMITS.columns }, () => ({ start: 0, end: 0, text: "" }));

  /** The block must end in a newline. */
  load(bytes: Buffer): void {
    this.#bytes = bytes;
    for (const last of this.#lastTexts) {
      last.end = last.start;
      last.text = "";
    }
  }

  /** Moves to the row that begins at `start`, and returns where the next begins. */
  moveTo(start: number): number {
    const bytes = this.#bytes;
    const cuts = this.#cuts;
    let fields = 1;
    let at = start;
    cuts[0] = start - 1;
    for (; ; at++) {
      // The import's hottest loop. With no call and no branch in it, it runs twice as fast.
      for (let byte; (byte = bytes[at]!) > QUOTE; at++) {
        cuts[fields] = at;
        fields += +(byte === COMMA);
      }
      if (bytes[at] === NEWLINE) break;
      if (bytes[at] === QUOTE && cuts[fields - 1] === at - 1) at = closingQuote(bytes, at);
    }
    cuts[fields] = at > start && bytes[at - 1] === RETURN ? at - 1 : at;
    this.length = fields;
    return at + 1;
  }

  /** Whether every field from this column on is empty. */
  isBlankFrom(column: number): boolean {
    for (let next = column; next < this.length; next++) if (this.text(next) !== "") return false;
    return true;
  }

  /** Trimmed and unquoted. A field that repeats the one above it costs no new string. */
  text(column: number): string {
    if (column >= this.length) return "";
    const bytes = this.#bytes;
    const start = this.#cuts[column]! + 1;
    const end = this.#cuts[column + 1]!;
    const last = this.#lastTexts[column]!;
    if (end - start === last.end - last.start) {
      let at = start;
      for (let above = last.start; at < end && bytes[at] === bytes[above]; above++) at++;
      if (at === end) return last.text;
    }
    const isQuoted = end - start > 1 && bytes[start] === QUOTE && closingQuote(bytes, start) === end - 1;
    const text = isQuoted
      ? bytes.toString("utf8", start + 1, end - 1).replaceAll('""', '"')
      : bytes.toString("utf8", start, end);
    last.start = start;
    last.end = end;
    return (last.text = text.trim());
  }

  id(column: number): FeedId {
    const number = this.#digits(column);
    // 007 is not 7.
    if (number > 0 && this.#bytes[this.#cuts[column]! + 1] !== ZERO) return number;
    const text = this.text(column);
    return PLAIN_INTEGER.test(text) ? Number(text) : text;
  }

  /** NaN when the field is blank or no number. */
  integer(column: number): number {
    const number = this.#digits(column);
    return number >= 0 ? number : Math.trunc(this.decimal(column));
  }

  /** NaN when the field is blank or no number. */
  decimal(column: number): number {
    if (column >= this.length) return NaN;
    const bytes = this.#bytes;
    const start = this.#cuts[column]! + 1;
    const end = this.#cuts[column + 1]!;
    if (start === end) return NaN;
    let value = 0;
    let point = -1;
    let at = start;
    for (; at < end; at++) {
      const byte = bytes[at]!;
      if (isDigit(byte)) value = value * 10 + byte - ZERO;
      else if (byte === POINT && point < 0 && at > start) point = at;
      else break;
    }
    if (at === end && end - start <= EXACT_DIGITS) {
      return point < 0 ? value : value / POWERS_OF_TEN[end - point - 1]!;
    }
    const text = this.text(column);
    return DECIMAL.test(text) ? Number(text) : NaN;
  }

  /** `25:30:00` as seconds; -1 when the field is no time. */
  seconds(column: number): number {
    if (column >= this.length) return -1;
    const bytes = this.#bytes;
    const at = this.#cuts[column]! + 1;
    if (this.#cuts[column + 1] === at + 8 && bytes[at + 2] === COLON && bytes[at + 5] === COLON) {
      const hours = twoDigits(bytes, at);
      const minutes = twoDigits(bytes, at + 3);
      const seconds = twoDigits(bytes, at + 6);
      if (hours < 60 && minutes < 60 && seconds < 60) return hours * 3600 + minutes * 60 + seconds;
    }
    const clock = CLOCK.exec(this.text(column));
    return clock ? Number(clock[1]) * 3600 + Number(clock[2]) * 60 + Number(clock[3] ?? 0) : -1;
  }

  /** The field's value if it is nothing but digits, else -1. */
  #digits(column: number): number {
    if (column >= this.length) return -1;
    const bytes = this.#bytes;
    const start = this.#cuts[column]! + 1;
    const end = this.#cuts[column + 1]!;
    if (start === end || end - start > EXACT_DIGITS) return -1;
    let value = 0;
    for (let at = start; at < end; at++) {
      const byte = bytes[at]!;
      if (!isDigit(byte)) return -1;
      value = value * 10 + byte - ZERO;
    }
    return value;
  }
}

function isDigit(byte: number): boolean {
  return byte >= ZERO && byte <= ZERO + 9;
}

/** 100 when they are not digits. */
function twoDigits(bytes: Buffer, at: number): number {
  const tens = bytes[at]!;
  const units = bytes[at + 1]!;
  return isDigit(tens) && isDigit(units) ? (tens - ZERO) * 10 + units - ZERO : 100;
}

/** A quote opens a quoted field only if its partner ends the field. Otherwise it is text, and `open` returns. */
function closingQuote(bytes: Buffer, open: number): number {
  for (let at = open + 1; bytes[at] !== NEWLINE; at++) {
    if (bytes[at] !== QUOTE) continue;
    const next = bytes[at + 1];
    if (next !== QUOTE) return next === COMMA || next === RETURN || next === NEWLINE ? at : open;
    at++;
  }
  return open;
}
