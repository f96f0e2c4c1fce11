import { ClearHistoryButton } from "@/components/history/ClearHistoryButton";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { type Search, useSearchHistory } from "@/store/history";

import { HistoryRow } from "./HistoryRow";

export function History({ onRepeat }: { onRepeat: (search: Search) => void }) {
  const { t } = useLocale();
  const entries = useSearchHistory();
  if (entries.length === 0) {
    return (
      <Text variant="caption" color="secondaryText" centered>
        {t("search.noHistory")}
      </Text>
    );
  }
  return (
    <>
      <SectionHeading title={t("search.recent")}>
        <ClearHistoryButton tone="tinted" label={t("search.clearAll")} />
      </SectionHeading>
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} onPress={() => onRepeat(entry)} />
      ))}
    </>
  );
}
