import type { Language, Point } from "@transit/core";

import type { Day, Mode, Polyline } from "../integrations/gtfs/types.ts";

export type { Mode, Polyline };

/** A name in every language. One with no translation repeats the Hebrew. */
export type Name = Record<Language, string>;

export type Operator = { id: string; name: Name };

/** One code on a sign: a kerbside stop, or a station with all its platforms. */
export type Stop = Point & {
  /** `s-<code>` */
  id: string;
  code: string;
  name: Name;
  street: Name;
  houseNumber: number | null;
  city: Name;
  isStation: boolean;
  mode: Mode;
  bearing: number | null;
  towards: Name | null;
  /** In chip order. Empty when nothing ever calls. */
  lines: StopLine[];
  /** Each run that calls here, once. `Timetable.callsAt` says where in the run. */
  runs: Run[];
};

export type StopLine = { line: Line; dropOffOnly: boolean };

/** One direction of one operator's numbered line, with its variants folded in. */
export type Line = {
  id: string;
  /** Ids that it had in earlier timetables. */
  formerIds: string[];
  /** Empty for a train. */
  shortName: string;
  operator: Operator;
  mode: Mode;
  directionId: 0 | 1;
  origin: Name;
  destination: Name;
  opposite: Line | null;
  /** The busiest variant's come first. */
  runs: Run[];
};

/** The stops and timings that many trips share. Its four lists are parallel. */
export type Run = {
  /** Lasts as long as the snapshot. */
  id: number;
  line: Line;
  routeId: string;
  /** Set for trains only. */
  trainNumber: string | null;
  destination: Name;
  stops: Stop[];
  /** Seconds after the trip's start. They never decrease. */
  offsets: Int32Array;
  /** The feed's `stop_sequence`. */
  sequences: Int32Array;
  /** 1 where a rider may board, which is never at the last stop. */
  boardable: Uint8Array;
  shape: Polyline | null;
  /** When its trips start, in ascending seconds after `serviceDayStart(day)`. Days with none are absent. */
  starts: Map<Day, Int32Array>;
};

/** A run's visit to a stop. A loop makes two. */
export type Call = {
  run: Run;
  /** The index into the run's lists. */
  position: number;
  boardable: boolean;
  offset: number;
  sequence: number;
};

export type Street = {
  /** Its spellings in every language, as `streetKey` folds them. The Hebrew comes first. */
  keys: string[];
  /** Those with an address on it, and those named after it. */
  stops: Stop[];
};

export type City = {
  name: Name;
  /** Its spellings in every language, as `cityKeys` folds them. */
  keys: string[];
  streets: Street[];
};

/** All that a snapshot holds. */
export type Network = {
  /** Milliseconds since 1970. */
  importedAt: number;
  firstDay: Day;
  lastDay: Day;
  operators: Operator[];
  stops: Stop[];
  lines: Line[];
  /** The best served first. */
  cities: City[];
  /** The streets that lines use, each stretch once. */
  paths: Polyline[];
};

export type StopAtDistance = { stop: Stop; distanceM: number };

/** A snapshot, whole in memory and never changed. It holds no file open, so there is nothing to close. */
export type Timetable = Network & {
  stopById(id: string): Stop | undefined;
  stopByCode(code: string): Stop | undefined;
  /** Nearest first, without the stops at which nothing calls. */
  stopsWithin(center: Point, radiusM: number): StopAtDistance[];
  callsAt(stop: Stop): Call[];
  /** `run.starts` for one day, empty when it does not run. */
  startsOn(run: Run, day: Day): Int32Array;
  /** The id of the trip at `startsOn(run, day)[index]`. It lasts as long as the snapshot. */
  tripId(run: Run, day: Day, index: number): string;
  /** By the id of any of its variants. */
  lineById(id: string): Line | undefined;
  /** By a `route_id` other than a train's, since those do not last. */
  lineByRouteId(routeId: string): Line | undefined;
  operatorById(agencyId: string): Operator | undefined;
  /** The cities that typed text names, in any language or usual spelling. Two can share a translation. */
  citiesNamed(text: string): City[];
};
