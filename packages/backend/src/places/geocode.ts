import { foldText, metresBetween, type Point } from "@transit/core";

import { streetKey } from "../timetable/names/placeKeys.ts";
import type { City, Stop, Street } from "../timetable/types.ts";

/** In folded text: `הרצל 12`, `הרצל 12 ב`, `הרצל 12/3` and `12 herzl`. */
const NUMBER_LAST = /^(?<street>.*?\D) ?(?<house>\d{1,4})(?: ?\p{L}| \d+)?$/u;
const NUMBER_FIRST = /^(?<house>\d{1,4})\p{L}? (?<street>.+)$/u;

/** Words that say what kind of street it is, which people leave out or add. */
const KINDS = new Set(
  ["שדרות", "דרך", "כביש", "סמטת", "road", "rd", "derech", "avenue", "ave", "طريق", "جادة"].map(streetKey),
);

/** Between stops farther apart than this, a street may bend too much to guess along a straight line. */
const MAX_INTERPOLATION_M = 600;

function exactStreet({ streets }: City, text: string): Street | undefined {
  const key = streetKey(text);
  return (
    streets.find((street) => street.keys[0] === key) ?? streets.find((street) => street.keys.includes(key))
  );
}

/** The street with all the typed words and fewest others: "Begin" is Menachem Begin Road. */
function closestStreet({ streets }: City, text: string): Street | undefined {
  const wordsOf = (key: string) => key.split(" ").filter((word) => word !== "" && !KINDS.has(word));
  const typed = wordsOf(streetKey(text));
  if (typed.length === 0) return undefined;
  let closest: Street | undefined;
  let fewestWords = Infinity;
  for (const street of streets) {
    for (const key of street.keys) {
      if (!key.includes(typed[0]!)) continue;
      const words = wordsOf(key);
      if (words.length < fewestWords && typed.every((word) => words.includes(word))) {
        closest = street;
        fewestWords = words.length;
      }
    }
  }
  return closest;
}

/** The stop nearest the middle, since the middle of a bent street is not on it. */
function middleOf({ stops }: Street): Point {
  const mean = (axis: keyof Point) => stops.reduce((sum, stop) => sum + stop[axis], 0) / stops.length;
  const middle = { lat: mean("lat"), lon: mean("lon") };
  return stops.reduce((best, next) =>
    metresBetween(next, middle) < metresBetween(best, middle) ? next : best,
  );
}

/** The stops that have their address on it, as against those only named after it. */
function addressesOn({ stops, keys }: Street): Stop[] {
  return stops.filter((stop) => streetKey(stop.street.he) === keys[0]);
}

function locateHouse(street: Street, house: number): Point {
  const numbered = addressesOn(street)
    .filter((stop) => stop.houseNumber !== null)
    .map(({ lat, lon, houseNumber }) => ({ lat, lon, gap: houseNumber! - house }))
    .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap));
  const [nearest] = numbered;
  if (!nearest) return middleOf(street);
  const beyond = numbered.find(({ gap }) => gap * nearest.gap < 0);
  if (!beyond || metresBetween(nearest, beyond) > MAX_INTERPOLATION_M) return nearest;
  const share = nearest.gap / (nearest.gap - beyond.gap);
  const between = (axis: keyof Point) =>
    Number((nearest[axis] + share * (beyond[axis] - nearest[axis])).toFixed(6));
  return { lat: between("lat"), lon: between("lon") };
}

export function geocode(city: City, text: string): Point | undefined {
  const folded = foldText(text);
  const numbered = (NUMBER_LAST.exec(folded) ?? NUMBER_FIRST.exec(folded))?.groups;
  for (const find of [exactStreet, closestStreet]) {
    const whole = find(city, folded);
    const street = numbered && find(city, numbered.street!);
    // The number is a house, unless it is part of a street's own name.
    if (street && !(whole && addressesOn(whole).length > 0))
      return locateHouse(street, Number(numbered.house));
    if (whole) return middleOf(whole);
  }
  return undefined;
}
