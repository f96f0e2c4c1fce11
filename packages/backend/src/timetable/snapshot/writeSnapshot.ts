import { rmSync } from "node:fs";
import { DatabaseSync } from "node:sqlite";

import { memoize } from "../memoize.ts";
import type { Name, Network, Polyline, Run } from "../types.ts";
import { APPLICATION_ID, type Rows, SCHEMA, SNAPSHOT_VERSION, type StoredStreet, toBlob } from "./format.ts";

type Insert = <Table extends keyof Rows>(table: Table, row: Rows[Table]) => number;

/** Inserts a row under its table's next key, and returns the key. */
function inserterFor(database: DatabaseSync): Insert {
  const writerOf = memoize((table: string) => {
    const columns = database.prepare(`SELECT * FROM ${table}`).columns();
    const statement = database.prepare(
      `INSERT INTO ${table} VALUES (${columns.map(({ name }) => `:${name}`).join()})`,
    );
    return { statement, rows: 0 };
  });
  return (table, row) => {
    const writer = writerOf(table);
    writer.statement.run({ key: writer.rows, ...row });
    return writer.rows++;
  };
}

function keysOf<Item>(items: Item[]): (item: Item) => number {
  const keys = new Map(items.map((item, key) => [item, key]));
  return (item) => keys.get(item)!;
}

function insertStarts(insert: Insert, run: Run): void {
  const alike = Map.groupBy(run.starts, ([, seconds]) => Buffer.from(toBlob(seconds)).toString("latin1"));
  for (const days of alike.values()) {
    insert("starts", {
      run: run.id,
      days: toBlob(Int32Array.from(days, ([day]) => day)),
      seconds: toBlob(days[0]![1]),
    });
  }
}

function insertNetwork(insert: Insert, network: Network): void {
  const { importedAt, firstDay, lastDay, operators, stops, lines } = network;
  const nameTextKey = memoize((json: string) => insert("names", JSON.parse(json) as Name));
  const nameKey = memoize((name: Name) => nameTextKey(JSON.stringify(name)));
  const shapeKey = memoize((shape: Polyline) => insert("shapes", { points: toBlob(shape) }));
  const operatorKey = keysOf(operators);
  const stopKey = keysOf(stops);
  const lineKey = keysOf(lines);

  insert("summary", { importedAt, firstDay, lastDay });
  for (const { id, name } of operators) insert("operators", { id, name: nameKey(name) });
  for (const { lines: _lines, runs: _runs, ...stop } of stops) {
    insert("stops", {
      ...stop,
      name: nameKey(stop.name),
      street: nameKey(stop.street),
      city: nameKey(stop.city),
      isStation: Number(stop.isStation),
      towards: stop.towards && nameKey(stop.towards),
    });
  }
  for (const { runs, ...line } of lines) {
    const key = insert("lines", {
      ...line,
      formerIds: JSON.stringify(line.formerIds),
      operator: operatorKey(line.operator),
      origin: nameKey(line.origin),
      destination: nameKey(line.destination),
      opposite: line.opposite && lineKey(line.opposite),
    });
    for (const run of runs) {
      insert("runs", {
        line: key,
        routeId: run.routeId,
        trainNumber: run.trainNumber,
        destination: nameKey(run.destination),
        shape: run.shape && shapeKey(run.shape),
        stops: toBlob(new Int32Array(run.stops.map(stopKey))),
        offsets: toBlob(run.offsets),
        sequences: toBlob(run.sequences),
        boardable: run.boardable,
      });
      insertStarts(insert, run);
    }
  }
  for (const path of network.paths) insert("paths", { points: toBlob(path) });
  for (const { name, keys, streets } of network.cities) {
    const stored = streets.map((street): StoredStreet => [street.keys, street.stops.map(stopKey)]);
    insert("cities", { name: nameKey(name), keys: JSON.stringify(keys), streets: JSON.stringify(stored) });
  }
}

/** Writes a whole snapshot in place of any file at the path, or leaves none there. */
export function writeSnapshot(path: string, network: Network): void {
  rmSync(path, { force: true });
  try {
    using database = new DatabaseSync(path);
    // The file is not used until it is whole, so it needs no journal.
    database.exec(`PRAGMA journal_mode = OFF; BEGIN; ${SCHEMA}`);
    insertNetwork(inserterFor(database), network);
    database.exec(
      `PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${SNAPSHOT_VERSION}; COMMIT`,
    );
  } catch (error) {
    rmSync(path, { force: true });
    throw error;
  }
}
