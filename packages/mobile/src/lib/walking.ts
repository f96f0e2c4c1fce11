const METRES_PER_MINUTE = 80;

// Streets are longer than the straight line.
const DETOUR = 1.25;

/** How well the place that distances start from is known. "unknown" is worse than the search radius. */
export type Precision = "exact" | "rough" | "unknown";

export function walkMinutes(distanceM: number): number {
  return Math.max(1, Math.round((distanceM * DETOUR) / METRES_PER_MINUTE));
}
