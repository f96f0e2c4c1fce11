import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { LineChip } from "@/components/transit/LineChip";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/localeContext";
import { openLine } from "@/lib/links";
import { space } from "@/theme/tokens";
import type { Line } from "@/types/transit";

export function LineResult({ line }: { line: Line }) {
  const { t } = useLocale();
  // Line 1 runs in dozens of towns, often between stops of the same names.
  const endCities = new Set([...line.cities.slice(0, 1), ...line.cities.slice(-1)]);
  return (
    <Card>
      <Touchable testID="line-result" onPress={() => openLine(line.id)} style={styles.row}>
        <LineChip line={line} large />
        <View style={styles.words}>
          <Text variant="strong">{t("transit.toDestination", { destination: line.destinationName })}</Text>
          <Text variant="caption" color="secondaryText">
            {t("search.fromOrigin", { origin: line.originName })}
          </Text>
          <Text variant="label" color="blueText">
            {[line.operatorName, ...endCities].join(" · ")}
          </Text>
        </View>
        <Icon glyph={ChevronRight} mirrors color="secondaryText" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  words: { flex: 1 },
});
