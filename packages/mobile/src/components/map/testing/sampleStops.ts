import { DEMO_CENTER, movePoint } from "@transit/core";

import type { PinnedStop } from "../types";

/** Two stops 18 m apart across a street that runs along `bearing`, 200 m from the middle of the map. */
export function facingStops(bearing: number): [PinnedStop, PinnedStop] {
  const street = movePoint(DEMO_CENTER, 45, 200);
  return [
    { id: "there", mode: "bus", bearing, ...movePoint(street, bearing + 90, 9) },
    { id: "back", mode: "bus", bearing: (bearing + 180) % 360, ...movePoint(street, bearing - 90, 9) },
  ];
}

/** Stops on a spiral, nearest first and densest in the middle, as in a city centre. */
export function cityStops(count: number, radiusM: number): PinnedStop[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `s-${index}`,
    mode: "bus",
    bearing: index % 10 === 9 ? null : (index * 67) % 360,
    ...movePoint(DEMO_CENTER, index * 137.5, radiusM * ((index + 1) / count) ** 0.7),
  }));
}
