import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import RouteOff from "lucide-react-native/icons/route-off";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { CAN_SHOW_MAP } from "@/components/map/mapSupport";
import { FavoriteStar } from "@/components/transit/FavoriteStar";
import { EmptyState } from "@/components/ui/EmptyState";
import { Segmented } from "@/components/ui/Segmented";
import { useLocale } from "@/i18n/localeContext";
import { linePhrase } from "@/i18n/transitPhrases";
import { loadStateOf } from "@/queries/loadState";
import { useAsk } from "@/queries/questions";
import { scrollContent, space } from "@/theme/tokens";

import { FrequencyTab } from "./FrequencyTab";
import { LineDirection } from "./LineDirection";
import { RouteTab } from "./RouteTab";

const TABS = (["map", "stops", "frequency"] as const).filter((tab) => tab !== "map" || CAN_SHOW_MAP);

export function LineScreen() {
  const { t } = useLocale();
  const { id, stop: riderStopId } = useLocalSearchParams<{ id: string; stop?: string }>();
  const query = useQuery(useAsk()("line", id));
  const [tab, setTab] = useState(TABS[0] ?? "stops");
  const line = query.data;

  if (!line) {
    return (
      <Screen isPushed title={t("line.untitled")}>
        <ScrollView contentContainerStyle={scrollContent}>
          {line === null ? (
            <EmptyState glyph={RouteOff} title={t("line.notFound")} detail={t("line.notFoundHelp")} />
          ) : (
            <LoadStatus state={loadStateOf(query)} />
          )}
        </ScrollView>
      </Screen>
    );
  }

  const label = t("line.journey", { from: linePhrase(t, line), to: line.destinationName });
  return (
    <Screen
      isPushed
      title={line.shortName === "" ? linePhrase(t, line) : t("line.title", { number: line.shortName })}
      caption={line.operatorName}
      actions={<FavoriteStar kind="line" refId={line.id} label={label} />}
    >
      <View style={styles.header}>
        <LineDirection line={line} />
        <Segmented
          label={t("line.views")}
          options={TABS.map((value) => ({ value, label: t(`line.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === "frequency" ? (
        <FrequencyTab lineId={line.id} />
      ) : (
        <RouteTab key={line.id} view={tab} lineId={line.id} riderStopId={riderStopId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.sm },
});
