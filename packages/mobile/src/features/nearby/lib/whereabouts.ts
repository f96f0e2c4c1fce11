import { isInCoverage } from "@transit/core";

import type { Precision } from "@/lib/walking";
import type { Fix } from "@/services/location/types";

import { isGranted, type Tracking } from "./tracking";

const COARSE_M = 100;

export type Obstacle = "unasked" | "denied" | "blocked" | "servicesOff" | "none" | "outside";

export type Doubt = "jammed" | "stale" | "coarse";

export type Whereabouts =
  | { state: "locating" | Obstacle }
  | { state: "found"; fix: Fix; doubt: Doubt | undefined };

export function whereaboutsOf({ access, fix, source, isSlow, isJammed }: Tracking): Whereabouts {
  if (access === undefined) return { state: "locating" };
  if (!isGranted(access)) return { state: access };
  if (!fix) return { state: isSlow ? "none" : "locating" };
  if (source === "old" && !isSlow && !isJammed) return { state: "locating" };
  if (!isInCoverage(fix)) return { state: "outside" };
  if (isJammed) return { state: "found", fix, doubt: "jammed" };
  if (source !== "watched" && isSlow) return { state: "found", fix, doubt: "stale" };
  return {
    state: "found",
    fix,
    doubt: access === "coarse" || fix.accuracyM > COARSE_M ? "coarse" : undefined,
  };
}

export function precisionOf(
  { fix, doubt }: { fix: Fix; doubt: Doubt | undefined },
  radiusM: number,
): Precision {
  if (fix.accuracyM > radiusM) return "unknown";
  return doubt ? "rough" : "exact";
}
