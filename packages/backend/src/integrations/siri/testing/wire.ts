export const NOW = Date.parse("2027-01-03T08:00:00+02:00");

/** A bus under way, in the Ministry's wire format. `undefined` in an override removes the field. */
export function wireVisit({ code = "100", recordedAt = "2027-01-03T07:59:50+02:00", journey, call } = {}) {
  return {
    RecordedAtTime: recordedAt,
    MonitoringRef: code,
    MonitoredVehicleJourney: {
      LineRef: "17786",
      DirectionRef: "1",
      FramedVehicleJourneyRef: { DataFrameRef: "2027-01-03", DatedVehicleJourneyRef: "36184806" },
      PublishedLineName: "2",
      OperatorRef: "32",
      DestinationRef: "11749",
      OriginAimedDepartureTime: "2027-01-03T07:35:00+02:00",
      VehicleLocation: { Longitude: "34.811691", Latitude: "31.267118" },
      VehicleRef: "9289901",
      MonitoredCall: {
        StopPointRef: code,
        Order: "40",
        ExpectedArrivalTime: "2027-01-03T08:04:00+02:00",
        ...call,
      },
      ...journey,
    },
  };
}

export const answered = (...visits) => ({ Status: "true", MonitoredStopVisit: visits });

export const refused = (ErrorText) => ({ Status: "false", ErrorCondition: { OtherError: { ErrorText } } });

export const wireReply = (...deliveries) => ({
  Siri: { ServiceDelivery: { Status: "true", StopMonitoringDelivery: deliveries } },
});
