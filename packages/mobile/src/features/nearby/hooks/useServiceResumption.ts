import { useQuery } from "@tanstack/react-query";
import type { Point } from "@transit/core";
import { ARRIVAL_WINDOW, MINUTE_MS } from "@transit/core";

import { areaAround } from "@/lib/gridCell";
import type { RankedStop } from "@/lib/rankStops";
import { useAsk } from "@/queries/questions";
import type { Departures } from "@/queries/times";

/** When service resumes, if nothing leaves soon from any listed stop, those out of view included. */
export function useServiceResumption(
  rows: readonly RankedStop[],
  origin: Point,
  radiusM: number,
  { byStop, nowMs }: Departures,
): string | undefined {
  const inView = [...byStop.values()];
  const isQuietInView = inView.length > 0 && inView.every(({ arrivals }) => arrivals.length === 0);
  const { data } = useQuery({
    ...useAsk()("nextServiceIn", areaAround(origin, radiusM)),
    enabled: isQuietInView,
    staleTime: 5 * MINUTE_MS,
  });
  if (!isQuietInView || !data) return undefined;

  // Stops offered from beyond the radius lie outside the area, but they are all in view.
  const nextByStop = new Map(data.map(({ stopId, at }) => [stopId, at]));
  const [soonest] = rows
    .flatMap(({ stop }) => byStop.get(stop.id)?.nextDeparture ?? nextByStop.get(stop.id) ?? [])
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  return soonest !== undefined && Date.parse(soonest) > nowMs + ARRIVAL_WINDOW.aheadMs ? soonest : undefined;
}
