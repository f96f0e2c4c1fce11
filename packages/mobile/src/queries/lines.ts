import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useLocale } from "@/i18n/localeContext";
import type { LineRoute } from "@/types/transit";

import { answerKey } from "./keys";
import { type LoadState, loadStateOf } from "./loadState";
import { useAsk } from "./questions";

/** A line's route by way of a stop. When that cannot be fetched, any saved route of the line stands in. */
export function useRoute(lineId: string, viaStopId?: string): LoadState & { route: LineRoute | undefined } {
  const client = useQueryClient();
  const { language } = useLocale();
  const query = useQuery(useAsk()("route", lineId, viaStopId));
  const state = loadStateOf(query);
  if (query.data || query.isFetching) return { ...state, route: query.data };
  const [key, route] =
    client
      .getQueriesData<LineRoute>({ queryKey: answerKey("route", language, lineId) })
      .find(([, saved]) => saved !== undefined) ?? [];
  return { ...state, route, savedAtMs: key && client.getQueryState(key)?.dataUpdatedAt };
}
