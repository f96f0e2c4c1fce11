import { listMembers } from "./archive.ts";
import { collectRuns } from "./collectRuns.ts";
import { FeedError } from "./FeedError.ts";
import { type FeedLog, FeedSource } from "./FeedSource.ts";
import { readAgencies, readRoutes } from "./readRoutes.ts";
import { readServices } from "./readServices.ts";
import { readShapes } from "./readShapes.ts";
import { addCataloguesFromSideFile } from "./readSideFile.ts";
import { readStops } from "./readStops.ts";
import { readStopTimes } from "./readStopTimes.ts";
import { readTranslations } from "./readTranslations.ts";
import { readTrips, type Trip } from "./readTrips.ts";
import type { Day, Feed, FeedId, FeedRun } from "./types.ts";

const REQUIRED_TABLES = ["agency.txt", "routes.txt", "stops.txt", "trips.txt", "stop_times.txt"];
const CALENDAR_TABLES = ["calendar.txt", "calendar_dates.txt"];
const TABLES = [...REQUIRED_TABLES, ...CALENDAR_TABLES, "shapes.txt", "translations.txt"];

export type FeedReading = { feed: Feed; skipped: Record<string, number>; notes: string[] };

/** A few faulty rows are skipped, but a feed that is mostly faults must not replace a good timetable. */
function faultOf(trips: Map<FeedId, Trip>, runs: FeedRun[]): string | undefined {
  if (runs.length === 0) return "The feed has no usable trip.";
  const uncalled = trips.values().reduce((count, trip) => count + Number(!trip.fragment), 0);
  if (uncalled > trips.size / 2)
    return `stop_times.txt has no calls for ${uncalled} of the ${trips.size} trips.`;
  return undefined;
}

/** The tables that need every trip in memory, apart from the rest so that the trips can be freed. */
async function readSchedule(source: FeedSource, path: string, keepFrom: Day) {
  const agencies = await readAgencies(source);
  const routes = await readRoutes(source, agencies);
  await addCataloguesFromSideFile(path, routes, source.log);
  const stopsById = await readStops(source);
  const stops = [...stopsById.values()];
  const trips = await readTrips(source, routes, await readServices(source, keepFrom));
  await readStopTimes(source, trips, new Map(stopsById.keys().map((id, index) => [id, index])));
  const runs = collectRuns(trips.values(), stops, source.log);
  return {
    fault: faultOf(trips, runs),
    agencies,
    stops,
    runs,
    translations: await readTranslations(source, { agencies, stops: stopsById, trips }),
  };
}

/** Reads a zip in either of the Ministry's formats. Each table is recognised by its header. */
export async function readFeed(
  path: string,
  keepFrom: Day,
  onProgress: (table: string, fraction: number) => void,
): Promise<FeedReading> {
  const members = await listMembers(path);
  const missing = REQUIRED_TABLES.filter((table) => !members.has(table));
  if (!CALENDAR_TABLES.some((table) => members.has(table))) missing.push(CALENDAR_TABLES.join(" or "));
  if (missing.length > 0)
    throw new FeedError(`The zip is not a whole GTFS feed: it lacks ${missing.join(", ")}.`);

  const empty = REQUIRED_TABLES.find((table) => members.get(table)?.size === 0);
  if (empty) throw new FeedError(`${empty} is empty.`);

  const totalBytes = TABLES.reduce((sum, table) => sum + (members.get(table)?.size ?? 0), 0);
  let bytesRead = 0;
  const skipped: Record<string, number> = {};
  const notes: string[] = [];
  const log: FeedLog = {
    progress: (member, bytes) => onProgress(member.name, (bytesRead += bytes) / totalBytes),
    skip: (what) => void (skipped[what] = (skipped[what] ?? 0) + 1),
    note: (sentence) => void notes.push(sentence),
  };
  if (members.has("frequencies.txt")) log.note("frequencies.txt is not read: each of its trips runs once.");

  const source = new FeedSource(members, log);
  const { fault, ...schedule } = await readSchedule(source, path, keepFrom);
  if (fault) {
    const causes = Object.entries(skipped).map(([what, count]) => `${count} ${what}`);
    throw new FeedError(causes.length > 0 ? `${fault} Skipped: ${causes.join("; ")}.` : fault);
  }
  const shapes = await readShapes(source, new Set(schedule.runs.map((run) => run.shapeId)));
  return { feed: { ...schedule, shapes }, skipped, notes };
}
