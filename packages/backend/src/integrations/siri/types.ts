/** A vehicle's coming call at a stop, as the live feed has it. Times are milliseconds since 1970. */
export type Visit = {
  routeId: string;
  operatorId: string;
  /** Empty for a train. */
  shortName: string;
  /** Set for trains only, whose `routeId` is not the timetable's. */
  trainNumber: string | null;
  /** Tells two buses on one departure apart. */
  vehicleId: string;
  destinationCode: string;
  /** When the trip was to leave its first stop. */
  startsAt: number | null;
  /** Which call of the trip this is, counted from 1. */
  order: number | null;
  expectedAt: number;
  reportedAt: number;
  /** `planned` covers both an echo of the timetable and a vehicle gone silent. */
  state: "live" | "planned" | "cancelled";
};

/** A rider looking at one stop's board is served before a list of nearby stops. */
export type Priority = "board" | "nearby";
