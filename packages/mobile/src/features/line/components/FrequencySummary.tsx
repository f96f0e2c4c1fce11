import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { leftToRight } from "@/lib/bidi";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

import { clockTime, type DayFrequency } from "../lib/frequency";

export function FrequencySummary({ day }: { day: DayFrequency }) {
  const styles = useStyles();
  const { t } = useLocale();
  const ends = [
    { name: t("line.first"), time: clockTime(day.firstMin) },
    { name: t("line.last"), time: clockTime(day.lastMin) },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {ends.map(({ name, time }) => (
          <View key={name} accessible role="group" aria-label={`${name}, ${time}`} style={styles.end}>
            <Text variant="caption" color="secondaryText">
              {name}
            </Text>
            <Text variant="figure">{time}</Text>
          </View>
        ))}
      </View>
      {day.bands.map(({ fromHour, toHour, departures, headwayMin }) => {
        const span = leftToRight(`${clockTime(fromHour * 60)}–${clockTime(toHour * 60)}`);
        const pace =
          headwayMin === undefined
            ? t("line.departureCount", { count: departures })
            : t("line.headway", { minutes: headwayMin });
        return (
          <View
            key={fromHour}
            accessible
            role="group"
            aria-label={`${span}, ${pace}`}
            style={[styles.row, styles.band]}
          >
            <Text color="secondaryText">{span}</Text>
            <Text variant="strong">{pace}</Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: space.gutter },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.sm,
    paddingVertical: space.md,
  },
  end: { flexGrow: 1 },
  band: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
