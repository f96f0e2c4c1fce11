import { isUtf8 } from "node:buffer";

import type { Member } from "./archive.ts";
import { FeedError } from "./FeedError.ts";
import { FEED_LIMITS } from "./limits.ts";
import { ABSENT, Row } from "./Row.ts";

const NEWLINE = 10;
const LONE_RETURN = /\r[^\r\n]/;
const BYTE_ORDER_MARK = Buffer.from("\uFEFF");

export type Header = {
  /** A column's index. A table that lacks it is refused. */
  required(name: string): number;
  /** A column's index, or ABSENT. */
  optional(name: string): number;
};

/** What an import tells its operator, besides its result. */
export type FeedLog = {
  progress(member: Member, bytes: number): void;
  /** Counts one thing left out, under a plural phrase. */
  skip(what: string): void;
  note(sentence: string): void;
};

/** The tables of one zip, read row by row. */
export class FeedSource {
  readonly log: FeedLog;
  readonly #members: Map<string, Member>;

  constructor(members: Map<string, Member>, log: FeedLog) {
    this.#members = members;
    this.log = log;
  }

  /** `prepare` finds its columns and returns the reader of a row. A table that is not there has no rows. */
  async read(
    table: string,
    prepare: (header: Header) => (row: Row) => void,
    maxRows = Infinity,
  ): Promise<void> {
    const member = this.#members.get(table);
    if (!member) return;
    const row = new Row();
    let onRow: ((row: Row) => void) | undefined;
    let columns = 0;
    let line = 0;

    const readBlock = (block: Buffer) => {
      if (!isUtf8(block)) throw new FeedError(`${table} is not UTF-8 text. Save it as UTF-8.`);
      row.load(block);
      if (line === 0 && LONE_RETURN.test(block.toString("latin1"))) {
        throw new FeedError(`The lines of ${table} end in CR alone. Save it with LF or CRLF.`);
      }
      let at = line === 0 && block.subarray(0, 3).equals(BYTE_ORDER_MARK) ? 3 : 0;
      while (at < block.length) {
        const start = at;
        at = row.moveTo(start);
        line++;
        if (at - start > FEED_LIMITS.rowBytes || row.length > FEED_LIMITS.columns)
          throw rowTooLong(table, line);
        // Counting bytes first spares the common row a look at its text.
        if (at - start <= 3 * row.length + 2 && row.isBlankFrom(0)) continue;
        if (!onRow) {
          columns = row.length;
          onRow = prepare(headerOf(table, row));
        } else if (row.length > columns && !row.isBlankFrom(columns)) {
          this.log.skip(`rows of ${table} with more fields than its header`);
        } else {
          onRow(row);
        }
      }
      if (line > maxRows)
        throw new FeedError(`${table} has over ${maxRows.toLocaleString("en")} rows, the limit.`);
    };

    let partialRow: Buffer = Buffer.alloc(0);
    for await (const chunk of member.chunks()) {
      const firstEnd = chunk.indexOf(NEWLINE) + 1;
      const lastEnd = chunk.lastIndexOf(NEWLINE) + 1;
      if (firstEnd > 0) {
        readBlock(Buffer.concat([partialRow, chunk.subarray(0, firstEnd)]));
        readBlock(chunk.subarray(firstEnd, lastEnd));
      }
      partialRow = firstEnd > 0 ? chunk.subarray(lastEnd) : Buffer.concat([partialRow, chunk]);
      if (partialRow.length > FEED_LIMITS.rowBytes) throw rowTooLong(table, line + 1);
      this.log.progress(member, chunk.length);
    }
    readBlock(Buffer.concat([partialRow, Buffer.of(NEWLINE)]));
    if (row.length < columns && !row.isBlankFrom(0))
      throw new FeedError(`${table} is cut short, in line ${line}.`);
  }
}

function rowTooLong(table: string, line: number): FeedError {
  return new FeedError(
    `Line ${line} of ${table} is over the limit of ${FEED_LIMITS.rowBytes} bytes or ${FEED_LIMITS.columns} fields.`,
  );
}

function headerOf(table: string, row: Row): Header {
  const names = Array.from({ length: row.length }, (_, column) => row.text(column).toLowerCase());
  const optional = (name: string) => {
    const column = names.indexOf(name.toLowerCase());
    return column < 0 ? ABSENT : column;
  };
  return {
    optional,
    required(name) {
      if (optional(name) !== ABSENT) return optional(name);
      const found = JSON.stringify(names.join(",").slice(0, 200));
      throw new FeedError(
        `${table} has no ${name} column. Its first line must name the columns, with commas between; it reads ${found}.`,
      );
    },
  };
}
