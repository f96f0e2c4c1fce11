const MB = 1_000_000;

/** Each is many times what the national feed needs. */
export const FEED_LIMITS = {
  zipBytes: 2000 * MB,
  members: 1000,
  memberBytes: 20_000 * MB,
  rowBytes: 65_536,
  columns: 200,
  /** Stops, routes, agencies or services. */
  records: 1_000_000,
  trips: 15_000_000,
  /** The rows of one trip. */
  calls: 2000,
  shapePoints: 200_000,
  days: 366,
  hoursIntoDay: 48,
};
