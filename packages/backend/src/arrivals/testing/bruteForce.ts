import { fromZonedTime } from "date-fns-tz";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"];

function runsOn(tables, serviceId, date) {
  const compact = date.toISOString().slice(0, 10).replaceAll("-", "");
  const exception = tables["calendar_dates.txt"]?.find(
    (row) => row.service_id === serviceId && row.date === compact,
  );
  if (exception) return Number(exception.exception_type) === 1;
  return (tables["calendar.txt"] ?? []).some(
    (row) =>
      row.service_id === serviceId &&
      Number(row[WEEKDAYS[date.getUTCDay()]]) === 1 &&
      row.start_date <= compact &&
      compact <= row.end_date,
  );
}

/**
 * Every chance to board within some days of an instant, by stop code, soonest first. It reads a feed's
 * tables row by row and shares no code with the proxy.
 */
export function departuresByCode(tables, around: number, days: number) {
  const column = (table, key, value) => new Map(tables[table].map((row) => [row[key], row[value]]));
  const codes = column("stops.txt", "stop_id", "stop_code");
  const numbers = column("routes.txt", "route_id", "route_short_name");
  const timesByTrip = Map.groupBy(tables["stop_times.txt"], (row) => row.trip_id);
  const tripsByService = Map.groupBy(tables["trips.txt"], (row) => row.service_id);

  const departures = [];
  for (let day = -days; day <= days; day++) {
    const date = new Date(around + day * DAY);
    const noon = fromZonedTime(`${date.toISOString().slice(0, 10)}T12:00`, "Asia/Jerusalem").getTime();
    const trips = [...tripsByService].flatMap(([id, all]) => (runsOn(tables, id, date) ? all : []));
    for (const trip of trips) {
      const times = (timesByTrip.get(trip.trip_id) ?? []).toSorted(
        (a, b) => a.stop_sequence - b.stop_sequence,
      );
      for (const time of times.slice(0, -1).filter((row) => Number(row.pickup_type) !== 1)) {
        const [hours, minutes, seconds] = time.departure_time.split(":").map(Number);
        departures.push({
          code: codes.get(time.stop_id),
          shortName: numbers.get(trip.route_id),
          at: noon + ((hours - 12) * 60 + minutes) * MINUTE + seconds * 1000,
        });
      }
    }
  }
  return Map.groupBy(
    departures.sort((a, b) => a.at - b.at),
    ({ code }) => code,
  );
}

/** Rows of one second may come in any order, so those of a full board's last second are compared by time. */
function comparable(rows): string[] {
  const cut = rows.length === 20 && rows.at(-1).at;
  return rows
    .map(({ at, shortName }) => `${new Date(at).toISOString()} ${at === cut ? "" : shortName}`)
    .sort();
}

export function expectedBoard(departures = [], now: number): string[] {
  return comparable(
    departures.filter(({ at }) => at >= now - 2 * MINUTE && at <= now + 90 * MINUTE).slice(0, 20),
  );
}

export function servedBoard(arrivals): string[] {
  return comparable(
    arrivals.map(({ scheduledAt, shortName }) => ({ at: Date.parse(scheduledAt), shortName })),
  );
}
