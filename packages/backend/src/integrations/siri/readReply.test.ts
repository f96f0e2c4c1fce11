import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { readReply } from "./readReply.ts";
import { answered, NOW, refused, wireReply, wireVisit } from "./testing/wire.ts";

const read = (...deliveries) => readReply(wireReply(...deliveries), NOW);
const readVisit = (overrides) => read(answered(wireVisit(overrides))).visits.get("100")[0];

test("a bus under way is read into the proxy's own terms", () => {
  expect(readVisit()).toEqual({
    routeId: "17786",
    operatorId: "32",
    shortName: "2",
    trainNumber: null,
    vehicleId: "9289901",
    destinationCode: "11749",
    startsAt: Date.parse("2027-01-03T07:35:00+02:00"),
    order: 40,
    expectedAt: Date.parse("2027-01-03T08:04:00+02:00"),
    reportedAt: Date.parse("2027-01-03T07:59:50+02:00"),
    state: "live",
  });
});

describe("a visit is live only if its vehicle has just reported", () => {
  test.each([
    ["a report 5 minutes old", "live", { recordedAt: "2027-01-03T07:55:00+02:00" }],
    ["a report in UTC", "live", { recordedAt: "2027-01-03T05:59:00.123Z" }],
    ["an estimate beside an aimed time", "live", { call: { AimedArrivalTime: "2027-01-03T08:01:00+02:00" } }],
    ["an older report", "planned", { recordedAt: "2027-01-03T07:54:59+02:00" }],
    ["a bus whose clock runs hours fast", "planned", { recordedAt: "2027-01-03T11:00:00+02:00" }],
    ["no time of report", "planned", { recordedAt: null }],
    ["an echo of the timetable", "planned", { call: { AimedArrivalTime: "2027-01-03T08:04:00+02:00" } }],
    ["no position", "planned", { journey: { VehicleLocation: undefined } }],
    ["a position of zero", "planned", { journey: { VehicleLocation: { Longitude: "0", Latitude: "0" } } }],
    ["no estimate", "planned", { call: { ExpectedArrivalTime: undefined } }],
    ["an estimate with no zone", "planned", { call: { ExpectedArrivalTime: "2027-01-03T08:04:00" } }],
    ["the status noReport", "planned", { call: { ArrivalStatus: "noReport" } }],
    ["the status cancelled", "cancelled", { call: { ArrivalStatus: "cancelled" } }],
  ])("%s is %s", (_, state, overrides) => {
    expect(readVisit(overrides).state).toBe(state);
  });
});

test("a train is known by its number, and is live without a position", () => {
  const journey = {
    OperatorRef: "2",
    PublishedLineName: "417",
    FramedVehicleJourneyRef: { DatedVehicleJourneyRef: "417" },
    VehicleLocation: undefined,
  };
  expect(readVisit({ journey })).toMatchObject({ trainNumber: "417", shortName: "", state: "live" });
});

test("lone objects, numbers and booleans read as arrays and strings do", () => {
  const visit = wireVisit({ code: 100, journey: { LineRef: 17786, OperatorRef: 32 }, call: { Order: 40 } });
  const ServiceDelivery = { StopMonitoringDelivery: { Status: true, MonitoredStopVisit: visit } };
  expect(readReply({ Siri: { ServiceDelivery } }, NOW)).toEqual(read(answered(wireVisit())));
});

test("visits go to their own stops, across deliveries", () => {
  const { visits } = read(answered(wireVisit(), wireVisit({ code: "200" })), answered(wireVisit()));
  expect([...visits].map(([code, { length }]) => [code, length])).toEqual([
    ["100", 2],
    ["200", 1],
  ]);
});

test("a garbled visit does not cost the stop its others", () => {
  const lineless = wireVisit({ journey: { LineRef: undefined } });
  const { visits } = read(answered(null, "text", { MonitoredVehicleJourney: 7 }, lineless, wireVisit()));
  expect(visits.get("100")).toHaveLength(1);
});

test.each([{ Status: "true" }, answered(), refused("740"), refused("No line is expected")])(
  "nothing due is an answer, not a failure: %j",
  (delivery) => {
    expect(read(delivery)).toEqual({ visits: new Map(), unknownCodes: [], refusal: undefined });
  },
);

test("a refusal is found in the delivery or in the envelope", () => {
  expect(read(refused("API key is not authorized")).refusal).toBe("API key is not authorized");
  const ServiceDelivery = { Status: false, ErrorCondition: { Description: "Busy" } };
  expect(readReply({ Siri: { ServiceDelivery } }, NOW).refusal).toBe("Busy");
});

test("an unknown stop is named, and refuses the reply only if nothing else was answered", () => {
  expect(read(refused("No such stop: 7, 8"))).toMatchObject({
    unknownCodes: ["7", "8"],
    refusal: "No such stop: 7, 8",
  });
  expect(read(refused("No such stop: 7"), answered())).toMatchObject({
    unknownCodes: ["7"],
    refusal: undefined,
  });
});

test.each([[null], [[]], ["text"], [{}], [{ Siri: {} }]])("%j is not a reply", (json) => {
  expect(readReply(json, NOW)).toBeUndefined();
});

function pathsIn(value, path = []) {
  const children = value && typeof value === "object" ? Object.keys(value) : [];
  return children.flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])]);
}

test("whatever replaces any part of a reply, the reader gives sound visits or nothing", () => {
  const sound = () =>
    wireReply(answered(wireVisit(), wireVisit({ code: "200" })), refused("No such stop: 7"));
  const anything = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, "", "2027-02-30T25:61:00+02:00", "0000-01-01T00:00:00Z", "9".repeat(500)),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  );
  const damage = fc.array(fc.tuple(fc.constantFrom(...pathsIn(sound())), anything), { maxLength: 4 });
  fc.assert(
    fc.property(damage, (changes) => {
      const json = sound();
      for (const [path, value] of changes) {
        const parent = path.slice(0, -1).reduce((node, key) => node?.[key], json);
        if (parent && typeof parent === "object") parent[path.at(-1)] = structuredClone(value);
      }
      for (const visit of [...(readReply(json, NOW)?.visits.values() ?? [])].flat()) {
        expect([visit.expectedAt, visit.startsAt ?? 0, visit.reportedAt].every(Number.isFinite)).toBe(true);
        expect(visit.shortName).toMatch(/^.{0,40}$/su);
        if (visit.state === "live") expect(Math.abs(visit.reportedAt - NOW)).toBeLessThanOrEqual(300_000);
      }
    }),
    { seed: 28, numRuns: 5000 },
  );
});
