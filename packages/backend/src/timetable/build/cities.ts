import { LANGUAGES } from "@transit/core";

import { memoize } from "../memoize.ts";
import { knownCity } from "../names/knownCities.ts";
import { namesAPlace, placesIn, splitAtSlashes } from "../names/nameParts.ts";
import { cityKeys, streetKey } from "../names/placeKeys.ts";
import type { Translator } from "../names/translator.ts";
import { totalTrips } from "../runs.ts";
import type { City, Name, Stop, Street } from "../types.ts";

/** A stop lies on the street of its address, and at the streets and places in its name. */
function streetsOf(stops: Stop[], translate: Translator, keyOf: (text: string) => string): Street[] {
  const streets = new Map<string, { keys: Set<string>; stops: Set<Stop> }>();

  function add(name: Name, stop: Stop): void {
    const key = keyOf(name.he);
    if (!key) return;
    const street = streets.get(key) ?? { keys: new Set(), stops: new Set() };
    streets.set(key, street);
    for (const language of LANGUAGES) street.keys.add(keyOf(name[language]) || key);
    street.stops.add(stop);
  }

  for (const stop of stops) {
    add(stop.street, stop);
    for (const part of splitAtSlashes(stop.name.he).filter(namesAPlace)) add(translate.street(part), stop);
    // One street is transliterated in several ways, and this stop may have another.
    for (const place of placesIn(stop.name)) add(place, stop);
  }
  return Array.from(streets.values(), (street) => ({
    keys: [...street.keys],
    stops: [...street.stops],
  })).sort((a, b) => b.stops.length - a.stops.length);
}

/** Every city that a stop names, the best served first, with its streets for the geocoder. */
export function collectCities(stops: Stop[], translate: Translator): City[] {
  const keyOf = memoize(streetKey);
  const byCity = Map.groupBy(stops, (stop) => stop.city.he);
  byCity.delete("");
  return Array.from(byCity.values(), (cityStops) => ({
    cityStops,
    calls: totalTrips(cityStops.flatMap((stop) => stop.runs)),
  }))
    .sort((a, b) => b.calls - a.calls)
    .map(({ cityStops }) => {
      const name = cityStops[0]!.city;
      const spellings = [...Object.values(name), ...(knownCity(name.he) ?? [])];
      return {
        name,
        keys: [...new Set(spellings.flatMap(cityKeys))].filter((key) => key !== ""),
        streets: streetsOf(cityStops, translate, keyOf),
      };
    });
}
