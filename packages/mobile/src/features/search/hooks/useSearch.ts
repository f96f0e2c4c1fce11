import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useLocale } from "@/i18n/localeContext";
import { anchorDirection, isolateForeign } from "@/lib/bidi";
import { openStop } from "@/lib/links";
import { useAsk } from "@/queries/questions";
import { recordSearch, type Search } from "@/store/history";
import type { Line } from "@/types/transit";

import { answerNow } from "../lib/answerNow";

/** A stop or an address opens a screen; lines are listed to choose from. */
type Finding = { displayText: string; open?: () => void; lines?: Line[] };

export type SearchRun = ReturnType<typeof useSearch>;

/** Runs one search at a time: only the latest is shown, recorded or opened. A null finding is "no such thing". */
export function useSearch() {
  const client = useQueryClient();
  const ask = useAsk();
  const { t, isRtl } = useLocale();
  const listed = (...parts: (string | undefined)[]) =>
    anchorDirection(parts.flatMap((part) => (part ? isolateForeign(part, isRtl) : [])).join(" · "), isRtl);

  async function find({ mode, query }: Search): Promise<Finding | null> {
    switch (mode) {
      case "code": {
        const stop = await answerNow(client, ask("stop", query.code));
        return stop && { displayText: listed(stop.name, stop.code), open: () => openStop(stop.id) };
      }
      case "line": {
        const lines = await answerNow(client, ask("findLines", query.line, query.city));
        const displayText = listed(t("search.lineTitle", { number: query.line }), query.city);
        return lines.length > 0 ? { displayText, lines } : null;
      }
      case "street": {
        const point = await answerNow(client, ask("geocode", query.street, query.city));
        const open = () => router.push({ pathname: "/street", params: query });
        return point && { displayText: listed(query.street, query.city), open };
      }
    }
  }

  const { mutate, reset, status, data, variables } = useMutation({ mutationFn: find, networkMode: "always" });

  // A rider who has moved to another tab must not be pulled back by a late answer.
  const isAbandoned = !useIsFocused() && status === "pending";
  useEffect(() => {
    if (isAbandoned) reset();
  }, [isAbandoned, reset]);

  function start(search: Search): void {
    mutate(search, {
      onSuccess(finding) {
        if (!finding) return;
        recordSearch(search, finding.displayText);
        finding.open?.();
      },
    });
  }

  return { start, reset, status, search: variables, finding: data };
}
