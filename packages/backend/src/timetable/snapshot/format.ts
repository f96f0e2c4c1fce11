import type { Mode } from "../types.ts";

/** Stored in SQLite's `user_version`. */
export const SNAPSHOT_VERSION = 1;

/** "TRNS", stored in SQLite's `application_id`. */
export const APPLICATION_ID = 0x54_52_4e_53;

/** Keys count from 0 in each table. A BLOB is little-endian 32-bit integers, except `boardable`, which is bytes. */
export const SCHEMA = `
  CREATE TABLE summary (key INTEGER PRIMARY KEY, importedAt INTEGER, firstDay INTEGER, lastDay INTEGER) STRICT;
  CREATE TABLE names (key INTEGER PRIMARY KEY, he TEXT, en TEXT, ar TEXT) STRICT;
  CREATE TABLE operators (key INTEGER PRIMARY KEY, id TEXT, name INTEGER) STRICT;
  CREATE TABLE stops (
    key INTEGER PRIMARY KEY, id TEXT, code TEXT, name INTEGER, street INTEGER, houseNumber INTEGER, city INTEGER,
    lat REAL, lon REAL, isStation INTEGER, mode TEXT, bearing INTEGER, towards INTEGER
  ) STRICT;
  CREATE TABLE lines (
    key INTEGER PRIMARY KEY, id TEXT, formerIds TEXT, shortName TEXT, operator INTEGER, mode TEXT,
    directionId INTEGER, origin INTEGER, destination INTEGER, opposite INTEGER
  ) STRICT;
  CREATE TABLE runs (
    key INTEGER PRIMARY KEY, line INTEGER, routeId TEXT, trainNumber TEXT, destination INTEGER, shape INTEGER,
    stops BLOB, offsets BLOB, sequences BLOB, boardable BLOB
  ) STRICT;
  CREATE TABLE starts (key INTEGER PRIMARY KEY, run INTEGER, days BLOB, seconds BLOB) STRICT;
  CREATE TABLE shapes (key INTEGER PRIMARY KEY, points BLOB) STRICT;
  CREATE TABLE paths (key INTEGER PRIMARY KEY, points BLOB) STRICT;
  CREATE TABLE cities (key INTEGER PRIMARY KEY, name INTEGER, keys TEXT, streets TEXT) STRICT;
`;

type Blob = Uint8Array;

/** A row of each table, without its key. A number that names another table is a key in it. */
export type Rows = {
  summary: { importedAt: number; firstDay: number; lastDay: number };
  names: { he: string; en: string; ar: string };
  operators: { id: string; name: number };
  stops: {
    id: string;
    code: string;
    name: number;
    street: number;
    houseNumber: number | null;
    city: number;
    lat: number;
    lon: number;
    isStation: number;
    mode: Mode;
    bearing: number | null;
    towards: number | null;
  };
  lines: {
    id: string;
    formerIds: string;
    shortName: string;
    operator: number;
    mode: Mode;
    directionId: 0 | 1;
    origin: number;
    destination: number;
    opposite: number | null;
  };
  runs: {
    line: number;
    routeId: string;
    trainNumber: string | null;
    destination: number;
    shape: number | null;
    stops: Blob;
    offsets: Blob;
    sequences: Blob;
    boardable: Blob;
  };
  /** The days on which a run has the same departures share a row. */
  starts: { run: number; days: Blob; seconds: Blob };
  shapes: { points: Blob };
  paths: { points: Blob };
  /** `keys` is JSON, and `streets` is the JSON of StoredStreet[]. */
  cities: { name: number; keys: string; streets: string };
};

export type StoredStreet = [keys: string[], stops: number[]];

export function toBlob(numbers: Int32Array): Blob {
  return new Uint8Array(numbers.buffer, numbers.byteOffset, numbers.byteLength);
}

export function fromBlob(blob: Blob): Int32Array {
  return new Int32Array(blob.buffer, blob.byteOffset, blob.byteLength / Int32Array.BYTES_PER_ELEMENT);
}
