import { memoizeWeakly } from "./memoize.ts";
import { cityKeys } from "./names/placeKeys.ts";
import { callsAt, idsOf, lineIdOfRoute } from "./runs.ts";
import { readSnapshot } from "./snapshot/readSnapshot.ts";
import { indexServedStops } from "./stopIndex.ts";
import type { City, Timetable } from "./types.ts";

const NO_STARTS = new Int32Array(0);

/** The closest kind of match decides, so that a loose spelling of one city never hides another. */
function indexCities(cities: City[]): (text: string) => City[] {
  const by = (keysOf: (city: City) => string[]) =>
    Map.groupBy(
      cities.flatMap((city) => [...new Set(keysOf(city))].map((key) => ({ key, city }))),
      ({ key }) => key,
    );
  const byName = by((city) => Object.values(city.name));
  const byKey = by((city) => city.keys);
  return (text) => {
    const [close, loose] = cityKeys(text);
    return (byName.get(text) ?? byKey.get(close) ?? byKey.get(loose) ?? []).map(({ city }) => city);
  };
}

/** Loads a snapshot. It throws, naming the cause, if the file is missing, damaged or of another version. */
export function openTimetable(path: string): Timetable {
  const network = readSnapshot(path);
  const stopsById = new Map(network.stops.map((stop) => [stop.id, stop]));
  const stopsByCode = new Map(network.stops.map((stop) => [stop.code, stop]));
  const linesById = new Map(network.lines.flatMap((line) => idsOf(line).map((id) => [id, line] as const)));
  const operatorsById = new Map(network.operators.map((operator) => [operator.id, operator]));

  return {
    ...network,
    stopById: (id) => stopsById.get(id),
    stopByCode: (code) => stopsByCode.get(code),
    stopsWithin: indexServedStops(network.stops),
    callsAt: memoizeWeakly(callsAt),
    startsOn: (run, day) => run.starts.get(day) ?? NO_STARTS,
    tripId: (run, day, index) => `t-${run.id}-${day}-${index}`,
    lineById: (id) => linesById.get(id),
    lineByRouteId: (routeId) => linesById.get(lineIdOfRoute(routeId)),
    operatorById: (agencyId) => operatorsById.get(agencyId),
    citiesNamed: indexCities(network.cities),
  };
}
