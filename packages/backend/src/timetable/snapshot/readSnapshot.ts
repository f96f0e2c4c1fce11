import { DatabaseSync } from "node:sqlite";

import { linkStops } from "../runs.ts";
import type { City, Line, Name, Network, Run, Stop } from "../types.ts";
import { APPLICATION_ID, fromBlob, type Rows, SNAPSHOT_VERSION, type StoredStreet } from "./format.ts";

function checkFormat(database: DatabaseSync): void {
  const pragma = (name: string) => database.prepare(`PRAGMA ${name}`).get()?.[name];
  if (pragma("application_id") !== APPLICATION_ID) throw new Error("it is not a timetable");
  if (pragma("user_version") !== SNAPSHOT_VERSION) {
    throw new Error(
      `its format is version ${Number(pragma("user_version"))}, and this release reads ${SNAPSHOT_VERSION}`,
    );
  }
}

// Objects are written out field by field, so that each kind has one shape and requests read them fast.
function readNetwork(database: DatabaseSync): Network {
  function read<Table extends keyof Rows, Item>(
    table: Table,
    itemOf: (row: Rows[Table], key: number) => Item,
  ) {
    const rows = database.prepare(`SELECT * FROM ${table} ORDER BY key`).iterate();
    return Array.from(rows as Iterable<Rows[Table]>, itemOf);
  }

  const names = read("names", ({ he, en, ar }): Name => ({ he, en, ar }));
  const name = (key: number) => names[key]!;
  const shapes = read("shapes", (row) => fromBlob(row.points));
  const operators = read("operators", (row) => ({ id: row.id, name: name(row.name) }));

  const stops = read("stops", (row): Stop => ({
    id: row.id,
    code: row.code,
    name: name(row.name),
    street: name(row.street),
    houseNumber: row.houseNumber,
    city: name(row.city),
    lat: row.lat,
    lon: row.lon,
    isStation: row.isStation === 1,
    mode: row.mode,
    bearing: row.bearing,
    towards: row.towards === null ? null : name(row.towards),
    lines: [],
    runs: [],
  }));

  const stopAt = (key: number) => stops[key]!;

  const lines = read("lines", (row): Line => ({
    id: row.id,
    formerIds: JSON.parse(row.formerIds) as string[],
    shortName: row.shortName,
    operator: operators[row.operator]!,
    mode: row.mode,
    directionId: row.directionId,
    origin: name(row.origin),
    destination: name(row.destination),
    opposite: null,
    runs: [],
  }));
  read("lines", (row, key) => (lines[key]!.opposite = row.opposite === null ? null : lines[row.opposite]!));

  const runs = read("runs", (row, key): Run => ({
    id: key,
    line: lines[row.line]!,
    routeId: row.routeId,
    trainNumber: row.trainNumber,
    destination: name(row.destination),
    stops: Array.from(fromBlob(row.stops)).map(stopAt),
    offsets: fromBlob(row.offsets),
    sequences: fromBlob(row.sequences),
    boardable: row.boardable,
    shape: row.shape === null ? null : shapes[row.shape]!,
    starts: new Map(),
  }));
  for (const run of runs) run.line.runs.push(run);
  read("starts", (row) => {
    const seconds = fromBlob(row.seconds);
    for (const day of fromBlob(row.days)) runs[row.run]!.starts.set(day, seconds);
  });
  linkStops(lines);

  const cities = read("cities", (row): City => ({
    name: name(row.name),
    keys: JSON.parse(row.keys) as string[],
    streets: (JSON.parse(row.streets) as StoredStreet[]).map(([keys, along]) => ({
      keys,
      stops: along.map(stopAt),
    })),
  }));
  const [summary] = read("summary", ({ importedAt, firstDay, lastDay }) => ({
    importedAt,
    firstDay,
    lastDay,
  }));
  return {
    ...summary!,
    operators,
    stops,
    lines,
    cities,
    paths: read("paths", (row) => fromBlob(row.points)),
  };
}

export function readSnapshot(path: string): Network {
  try {
    using database = new DatabaseSync(path, { readOnly: true });
    checkFormat(database);
    return readNetwork(database);
  } catch (cause) {
    throw new Error(`Cannot open the timetable ${path}: ${(cause as Error).message}.`, { cause });
  }
}
