import { MINUTE_MS } from "@transit/core";
import { z } from "zod";

import type { Visit } from "./types.ts";

const ISRAEL_RAILWAYS = "2";
const MAX_REPORT_AGE_MS = 5 * MINUTE_MS;
/** Some buses' clocks run hours fast, which would keep them fresh long after they fall silent. */
const MAX_REPORT_LEAD_MS = 2 * MINUTE_MS;
const MAX_FIELD_LENGTH = 40;

const NOTHING_DUE = /^740$|no line is expected/i;
const UNKNOWN_STOP = /no such stop\D*(\d+(?:\s*,\s*\d+)*)/gi;

const listOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => [value ?? []].flat(), z.array(item));

// The Ministry writes every value as a string, but its clients also allow for numbers and booleans.
const scalar = z.union([z.string(), z.number(), z.boolean()]).transform(String);
const field = scalar.pipe(z.string().max(MAX_FIELD_LENGTH)).default("").catch("");
const message = scalar.default("").catch("");
const instant = z.iso.datetime({ offset: true }).transform(Date.parse).nullable().default(null).catch(null);

const visitSchema = z.object({
  RecordedAtTime: instant,
  MonitoringRef: field,
  MonitoredVehicleJourney: z.object({
    LineRef: field,
    OperatorRef: field,
    PublishedLineName: field,
    DestinationRef: field,
    VehicleRef: field,
    OriginAimedDepartureTime: instant,
    FramedVehicleJourneyRef: z.object({ DatedVehicleJourneyRef: field }).nullish(),
    VehicleLocation: z.object({ Latitude: field }).nullish().catch(null),
    MonitoredCall: z.object({
      StopPointRef: field,
      Order: field,
      AimedArrivalTime: instant,
      ExpectedArrivalTime: instant,
      ArrivalStatus: field,
    }),
  }),
});

const outcomeSchema = z.object({
  Status: field,
  ErrorCondition: z
    .object({ Description: message, OtherError: z.object({ ErrorText: message }).nullish() })
    .nullish(),
});

const replySchema = z.object({
  Siri: z.object({
    ServiceDelivery: outcomeSchema.extend({
      StopMonitoringDelivery: listOf(
        // One garbled visit does not cost the stop its others.
        outcomeSchema.extend({ MonitoredStopVisit: listOf(visitSchema.nullable().catch(null)) }),
      ),
    }),
  }),
});

type WireVisit = z.infer<typeof visitSchema>;

function stateOf(
  { RecordedAtTime, MonitoredVehicleJourney: journey }: WireVisit,
  now: number,
): Visit["state"] {
  const { ArrivalStatus, AimedArrivalTime, ExpectedArrivalTime } = journey.MonitoredCall;
  if (ArrivalStatus === "cancelled") return "cancelled";
  const isEstimate = ExpectedArrivalTime !== null && ExpectedArrivalTime !== AimedArrivalTime;
  // Trains give estimates with no position.
  const isTracked = Number(journey.VehicleLocation?.Latitude) > 0 || journey.OperatorRef === ISRAEL_RAILWAYS;
  const age = now - (RecordedAtTime ?? 0);
  const isFresh = age <= MAX_REPORT_AGE_MS && age >= -MAX_REPORT_LEAD_MS;
  return isEstimate && isTracked && isFresh && ArrivalStatus !== "noReport" ? "live" : "planned";
}

function toVisit(wire: WireVisit, now: number): Visit | undefined {
  const journey = wire.MonitoredVehicleJourney;
  const call = journey.MonitoredCall;
  const expectedAt = call.ExpectedArrivalTime ?? call.AimedArrivalTime ?? journey.OriginAimedDepartureTime;
  if (expectedAt === null) return undefined;
  const journeyId = journey.FramedVehicleJourneyRef?.DatedVehicleJourneyRef ?? "";
  const isTrain = journey.OperatorRef === ISRAEL_RAILWAYS;
  return {
    routeId: journey.LineRef,
    operatorId: journey.OperatorRef,
    shortName: isTrain ? "" : journey.PublishedLineName,
    trainNumber: isTrain ? journeyId || journey.PublishedLineName : null,
    vehicleId: journey.VehicleRef || journeyId,
    destinationCode: journey.DestinationRef,
    startsAt: journey.OriginAimedDepartureTime,
    order: Number(call.Order) || null,
    expectedAt,
    reportedAt: wire.RecordedAtTime ?? 0,
    state: stateOf(wire, now),
  };
}

/** What the service complains of, if anything. It reports "nothing is due" as an error too. */
function complaintOf({ Status, ErrorCondition }: z.infer<typeof outcomeSchema>): string | undefined {
  if (Status !== "false") return undefined;
  const texts = [ErrorCondition?.OtherError?.ErrorText, ErrorCondition?.Description].filter(Boolean);
  return texts.some((text) => NOTHING_DUE.test(text!)) ? undefined : texts.join("; ") || "No reason given";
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
  const service = replySchema.safeParse(json).data?.Siri.ServiceDelivery;
  if (!service) return undefined;
  const deliveries = service.StopMonitoringDelivery;

  const visits = new Map<string, Visit[]>();
  for (const wire of deliveries.flatMap((delivery) => delivery.MonitoredStopVisit)) {
    const visit = wire && toVisit(wire, now);
    if (!visit) continue;
    const code = wire.MonitoringRef || wire.MonitoredVehicleJourney.MonitoredCall.StopPointRef;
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
