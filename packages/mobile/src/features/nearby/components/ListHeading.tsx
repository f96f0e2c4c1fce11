import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";

import { LineChip } from "@/components/transit/LineChip";
import { Button } from "@/components/ui/Button";
import { RoundButton } from "@/components/ui/RoundButton";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { distancePhrase } from "@/i18n/transitPhrases";
import type { Ranking } from "@/lib/rankStops";
import { space } from "@/theme/tokens";
import type { StopLine } from "@/types/transit";

import type { Focus } from "../lib/focus";

type Props = {
  focus: Focus;
  ranking: Ranking;
  line: StopLine | undefined;
  onFindLine: () => void;
  onClearLine: () => void;
};

/** Says what is listed and from where it is measured. */
export function ListHeading({ focus, ranking, line, onFindLine, onClearLine }: Props) {
  const { t } = useLocale();
  const radius = distancePhrase(t, focus.radiusM);
  const within = t(focus.isChosen ? "nearby.withinOfPin" : "nearby.withinOfRider", { radius });
  return (
    <>
      <SectionHeading
        title={ranking.areBeyondRadius ? t("nearby.beyondRadius") : within}
        count={t("nearby.stopCount", { count: ranking.rows.length })}
      >
        <Button tone="tinted" glyph={Route} label={t("nearby.findLine")} onPress={onFindLine} />
      </SectionHeading>
      {line && (
        <View style={styles.picked}>
          <LineChip line={line} tone="filled" large />
          <Text variant="strong" style={styles.destination}>
            {t("transit.toDestination", { destination: line.destinationName })}
          </Text>
          <RoundButton glyph={X} label={t("nearby.showAllLines")} onPress={onClearLine} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picked: { flexDirection: "row", alignItems: "center", gap: space.md },
  destination: { flex: 1 },
});
