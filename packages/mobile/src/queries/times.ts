import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { countDown, type TimesContext } from "@/lib/countdown";
import { useNow } from "@/lib/useNow";
import type { LiveStatus, StopDepartures } from "@/types/transit";

import { useIsOffline } from "./answerCache";
import { loadStateOf } from "./loadState";
import { useAsk } from "./questions";

function useTimesContext(refreshFailed: boolean): TimesContext {
  return { nowMs: useNow(), isOffline: useIsOffline(), refreshFailed };
}

/** A stop's board, counting down between refreshes. `arrivals` is undefined while there is none fit to show. */
export function useArrivals(stopId: string, lineId?: string) {
  const query = useQuery({ ...useAsk()("arrivals", stopId, lineId), enabled: useIsFocused() });
  const context = useTimesContext(query.isError);
  const board = query.data;
  return {
    ...loadStateOf(query),
    arrivals: board && countDown(board.arrivals, board, context),
    liveStatus: board?.liveStatus,
    nextDeparture: board?.nextDeparture ?? null,
    nowMs: context.nowMs + (board?.clockSkewMs ?? 0),
  };
}

export type Departures = {
  /** Holds only the stops whose times are fit to show. */
  byStop: Map<string, StopDepartures>;
  liveStatus: LiveStatus | undefined;
  /** True when missing times are not on their way. */
  areUnavailable: boolean;
  failed: boolean;
  /** On the proxy's clock. */
  nowMs: number;
  reload: () => void;
};

/** The next departures of several stops, from one request. */
export function useDepartures(stopIds: readonly string[]): Departures {
  const isFocused = useIsFocused();
  const query = useQuery({
    // Sorted, so that the request does not tell which stop is nearest.
    ...useAsk()("departures", [...stopIds].sort()),
    enabled: isFocused && stopIds.length > 0,
    placeholderData: keepPreviousData,
  });
  const context = useTimesContext(query.isError);
  const batch = query.data;
  const byStop = new Map<string, StopDepartures>();
  for (const stop of batch?.stops ?? []) {
    const arrivals = batch && countDown(stop.arrivals, batch, context);
    if (arrivals) byStop.set(stop.stopId, { ...stop, arrivals });
  }
  return {
    byStop,
    liveStatus: batch?.liveStatus,
    areUnavailable: context.isOffline || query.isError,
    failed: query.isError,
    nowMs: context.nowMs + (batch?.clockSkewMs ?? 0),
    reload: () => void (stopIds.length > 0 && query.refetch()),
  };
}
