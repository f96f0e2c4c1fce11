import type { Arrival, LiveStatus, Mode } from "@/types/transit";

import type { Translate } from "./translator";

/** "line 18", or "Train". */
export function linePhrase(t: Translate, { shortName, mode }: { shortName: string; mode: Mode }): string {
  return shortName === "" ? t(`transit.${mode}`) : t("transit.lineNumber", { number: shortName });
}

/** "in 4 minutes, live", for a screen reader. */
export function countdownPhrase(t: Translate, { minutesAway, isLive }: Arrival): string {
  const when = minutesAway <= 0 ? t("time.now") : t("time.inMinutes", { count: minutesAway });
  return `${when}, ${t(isLive ? "transit.live" : "transit.scheduled")}`;
}

/** Why there are no live times, or nothing when there are. */
export function liveGapPhrase(
  t: Translate,
  status: LiveStatus | undefined,
  isOffline: boolean,
): string | undefined {
  if (isOffline) return t("transit.timesOffline");
  if (status === "off") return t("transit.timesLiveOff");
  return status === "down" ? t("transit.timesLiveDown") : undefined;
}

/** "40 m" or "1.4 km", to the nearest `stepM`. */
export function distancePhrase(t: Translate, metres: number, stepM = 10): string {
  const rounded = Math.max(stepM, Math.round(metres / stepM) * stepM);
  return rounded < 1000
    ? t("transit.metres", { value: rounded })
    : t("transit.kilometres", { value: Math.round(rounded / 100) / 10 });
}
