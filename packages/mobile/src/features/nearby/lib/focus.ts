import type { Point } from "@transit/core";

import type { Precision } from "@/lib/walking";
import type { Fix } from "@/services/location/types";

import { type Doubt, precisionOf, type Whereabouts } from "./whereabouts";

/** The place that the screen is about: the rider's, or one that they chose on the map. */
export type Focus = {
  origin: Point;
  radiusM: number;
  isChosen: boolean;
  precision: Precision;
  rider?: Fix;
  doubt?: Doubt;
};

export function focusOf(
  whereabouts: Whereabouts,
  chosen: Point | undefined,
  radiusM: number,
): Focus | undefined {
  const found = whereabouts.state === "found" ? whereabouts : undefined;
  if (chosen) return { origin: chosen, radiusM, isChosen: true, precision: "exact", rider: found?.fix };
  return (
    found && {
      origin: found.fix,
      radiusM,
      isChosen: false,
      precision: precisionOf(found, radiusM),
      rider: found.fix,
      doubt: found.doubt,
    }
  );
}
