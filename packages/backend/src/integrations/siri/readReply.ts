import { MINUTE_MS } from "@transit/core";

import type { Visit } from "./types.ts";

const ISRAEL_RAILWAYS = "2";
const MAX_REPORT_AGE_MS = 5 * MINUTE_MS;
/** Some buses' clocks run hours fast, which would keep them fresh long after they fall silent. */
const MAX_REPORT_LEAD_MS = 2 * MINUTE_MS;
const MAX_FIELD_LENGTH = 40;

const NOTHING_DUE = /^740$|no line is expected/i;
const UNKNOWN_STOP = /no such stop\D{0,9}(\d+(?:\s*,\s*\d+)*)/gi;
const ISO_WITH_ZONE = /^\d{4}-\d\d-\d\dT[\d:.]{5,18}(?:Z|[+-]\d\d:\d\d)$/;

/**
 * Any part of a parsed reply. Reading a missing or mistyped part with `?.` gives undefined, so one garbled
 * visit never costs a stop its others. A schema does the same several times slower, while riders wait.
 */
type Part = { readonly [name: string]: Part } | null | undefined;

const listOf = (part: Part): Part[] => [part ?? []].flat();

/** The Ministry writes every value as a string, but its clients also allow for numbers and booleans. */
const textOf = (part: Part): string => (typeof part === "object" || part === undefined ? "" : String(part));

const fieldOf = (part: Part): string => textOf(part).slice(0, MAX_FIELD_LENGTH);

function instantOf(part: Part): number | null {
  const text = textOf(part);
  return (ISO_WITH_ZONE.test(text) && Date.parse(text)) || null;
}

function isFresh(reportedAt: number, now: number): boolean {
  return reportedAt >= now - MAX_REPORT_AGE_MS && reportedAt <= now + MAX_REPORT_LEAD_MS;
}

function toVisit(wire: Part, now: number): Visit | undefined {
  const journey = wire?.MonitoredVehicleJourney;
  const call = journey?.MonitoredCall;
  const startsAt = instantOf(journey?.OriginAimedDepartureTime);
  const aimedAt = instantOf(call?.AimedArrivalTime);
  const estimatedAt = instantOf(call?.ExpectedArrivalTime);
  const expectedAt = estimatedAt ?? aimedAt ?? startsAt;
  if (!journey?.LineRef || !call || expectedAt === null) return undefined;

  const operatorId = fieldOf(journey.OperatorRef);
  const isTrain = operatorId === ISRAEL_RAILWAYS;
  const journeyId = fieldOf(journey.FramedVehicleJourneyRef?.DatedVehicleJourneyRef);
  const lineName = fieldOf(journey.PublishedLineName);
  const reportedAt = instantOf(wire?.RecordedAtTime) ?? 0;
  const status = textOf(call.ArrivalStatus);
  const isEstimate = estimatedAt !== null && estimatedAt !== aimedAt && status !== "noReport";
  // Trains give estimates with no position.
  const isTracked = isTrain || Number(textOf(journey.VehicleLocation?.Latitude)) > 0;
  const isLive = isEstimate && isTracked && isFresh(reportedAt, now);
  return {
    routeId: fieldOf(journey.LineRef),
    operatorId,
    shortName: isTrain ? "" : lineName,
    trainNumber: isTrain ? journeyId || lineName : null,
    vehicleId: fieldOf(journey.VehicleRef) || journeyId,
    destinationCode: fieldOf(journey.DestinationRef),
    startsAt,
    order: Number(textOf(call.Order)) || null,
    expectedAt,
    reportedAt,
    state: status === "cancelled" ? "cancelled" : isLive ? "live" : "planned",
  };
}

/** What the service complains of, if anything. It reports "nothing is due" as an error too. */
function complaintOf(outcome: Part): string | undefined {
  const error = outcome?.ErrorCondition;
  if (textOf(outcome?.Status) !== "false") return undefined;
  const texts = [error?.OtherError?.ErrorText, error?.Description].map(textOf).filter(Boolean);
  return texts.some((text) => NOTHING_DUE.test(text)) ? undefined : texts.join("; ") || "No reason given";
}

export type Reply = {
  /** By stop code. A stop with nothing due is absent. */
  visits: Map<string, Visit[]>;
  /** The codes that the service says it does not know. */
  unknownCodes: string[];
  /** Set when the service answered for no stop. It may quote the key. */
  refusal: string | undefined;
};

/** Reads a parsed SIRI-SM 2.8 JSON reply. Gives undefined for anything else. */
export function readReply(json: unknown, now: number): Reply | undefined {
  const service = (json as Part)?.Siri?.ServiceDelivery;
  if (!service?.StopMonitoringDelivery && !textOf(service?.Status)) return undefined;
  const deliveries = listOf(service?.StopMonitoringDelivery);

  const visits = new Map<string, Visit[]>();
  for (const wire of deliveries.flatMap((delivery) => listOf(delivery?.MonitoredStopVisit))) {
    const visit = toVisit(wire, now);
    if (!visit) continue;
    const code = fieldOf(wire?.MonitoringRef ?? wire?.MonitoredVehicleJourney?.MonitoredCall?.StopPointRef);
    if (!visits.get(code)?.push(visit)) visits.set(code, [visit]);
  }

  const complaints = (deliveries.length > 0 ? deliveries : [service]).map(complaintOf);
  const text = complaints.filter(Boolean).join("; ");
  return {
    visits,
    unknownCodes: [...text.matchAll(UNKNOWN_STOP)].flatMap(([, codes]) => codes!.split(/\s*,\s*/)),
    refusal: complaints.every(Boolean) ? text : undefined,
  };
}
