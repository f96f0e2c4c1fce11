import { router } from "expo-router";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { space, TOUCH_TARGET } from "@/theme/tokens";
import type { Line } from "@/types/transit";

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
      {oppositeId !== null && (
        <RoundButton
          glyph={ArrowLeftRight}
          label={t("line.switchDirection")}
          // The rider's stop is on this direction's side of the road.
          onPress={() => router.setParams({ id: oppositeId, stop: undefined })}
        />
      )}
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
