import { cityKeys } from "../timetable/names/placeKeys.ts";
import type { City } from "../timetable/types.ts";

/** Cities with a spelling that starts with the text, then those with a later word that does. */
export function suggestCities(cities: City[], text: string): City[] {
  const [close, loose] = cityKeys(text);
  if (!close) return [];
  const having = (matches: (key: string) => boolean) => cities.filter((city) => city.keys.some(matches));
  return [
    ...having((key) => key.startsWith(close)),
    ...having((key) => key.includes(` ${close}`)),
    ...having((key) => key.startsWith(loose)),
  ];
}
