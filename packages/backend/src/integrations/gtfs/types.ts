import type { Point } from "@transit/core";

export type Mode = "bus" | "rail" | "lightRail" | "cable";

/** A date on Israel's calendar, as days since 1970-01-01, so that tomorrow is `day + 1`. */
export type Day = number;

/** Longitude, latitude, longitude, … in units of 0.00001°, about a metre. */
export type Polyline = Int32Array;

/** An id as a map key. Most are digits, and a number is far cheaper to read and look up than a string. */
export type FeedId = number | string;

export type FeedStop = Point & {
  code: string;
  name: string;
  street: string;
  houseNumber: number | null;
  city: string;
  isStation: boolean;
};

/** The Ministry's own identity for a line: its number is national, and its direction is 1, 2 or 3. */
export type Catalogue = { number: string; direction: string };

export type FeedRoute = {
  id: string;
  agencyId: string;
  shortName: string;
  mode: Mode;
  catalogue: Catalogue | null;
};

/** What trips have in common besides their stops and times. */
export type Journey = {
  route: FeedRoute;
  directionId: 0 | 1;
  /** Empty for a train. */
  headsign: string;
  trainNumber: string | null;
  shapeId: FeedId;
};

/** Parallel lists, in calling order. */
export type Pattern = {
  stops: FeedStop[];
  offsets: Int32Array;
  sequences: Int32Array;
  boardable: Uint8Array;
};

export type FeedRun = Journey & Pattern & { starts: Map<Day, Int32Array> };

export type Translation = { en?: string; ar?: string };

export type Feed = {
  /** Hebrew names, by id. */
  agencies: Map<string, string>;
  stops: FeedStop[];
  runs: FeedRun[];
  shapes: Map<FeedId, Polyline>;
  /** By the Hebrew text. */
  translations: Map<string, Translation>;
};
