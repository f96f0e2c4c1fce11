import { usePrefetchQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { useAsk } from "@/queries/questions";
import { space, TOUCH_TARGET } from "@/theme/tokens";
import type { Line } from "@/types/transit";

function DirectionSwitch({ oppositeId }: { oppositeId: string }) {
  const { t } = useLocale();
  // With the other direction at hand, the header stays in place through a switch.
  usePrefetchQuery(useAsk()("line", oppositeId));
  return (
    <RoundButton
      glyph={ArrowLeftRight}
      label={t("line.switchDirection")}
      // The rider's stop is on this direction's side of the road.
      onPress={() => router.setParams({ id: oppositeId, stop: undefined })}
    />
  );
}

export function LineDirection({ line: { originName, destinationName, oppositeId } }: { line: Line }) {
  const { t } = useLocale();
  const ends = { from: originName, to: destinationName };
  return (
    <Card style={styles.card}>
      <Text
        role="heading"
        aria-level={2}
        aria-label={t("line.journeySpoken", ends)}
        variant="strong"
        maxFontSizeMultiplier={1.5}
        style={styles.ends}
      >
        {t("line.journey", ends)}
      </Text>
      {oppositeId !== null && <DirectionSwitch oppositeId={oppositeId} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TOUCH_TARGET + 2 * space.sm,
    padding: space.sm,
    paddingStart: space.gutter,
  },
  ends: { flex: 1 },
});
