import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { DirectedView } from "@/components/ui/DirectedView";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { leftToRight } from "@/lib/bidi";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";

import { clockTime, type DayFrequency, type HourCount, twoDigits } from "../lib/frequency";

const TALLEST_BAR = 56;

type BarProps = HourCount & { busiest: number; isCurrent: boolean };

function Bar({ hour, departures, busiest, isCurrent }: BarProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const span = leftToRight(`${clockTime(hour * 60)}–${clockTime(hour * 60 + 59)}`);
  const figure = { variant: "micro", centered: true, maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View style={styles.column}>
      <View
        accessible
        role="img"
        testID={`bar-${twoDigits(hour)}`}
        aria-label={`${span}, ${t("line.departureCount", { count: departures })}`}
      >
        {departures > 0 && <Text {...figure}>{departures}</Text>}
        <View
          style={[
            styles.bar,
            departures === 0 && styles.empty,
            isCurrent && styles.current,
            { height: Math.max(2, (TALLEST_BAR * departures) / busiest) },
          ]}
        />
      </View>
      <Text
        {...figure}
        aria-hidden
        color={isCurrent ? "blueText" : "secondaryText"}
        style={!isCurrent && styles.hour}
      >
        {twoDigits(hour)}
      </Text>
    </View>
  );
}

/** Two rows of twelve bars on one scale, since 24 in a row leave a phone no room for their figures. */
export function HourChart({ day, currentHour }: { day: DayFrequency; currentHour: number | undefined }) {
  const styles = useStyles();
  const { t } = useLocale();
  const busiest = Math.max(...day.hours.map(({ departures }) => departures));
  return (
    <Card style={styles.card}>
      <SectionHeading title={t("line.perHour")} count={t("line.departureCount", { count: day.departures })} />
      {[0, 12].map((start) => (
        <DirectedView key={start} direction="ltr" style={styles.row}>
          {day.hours.slice(start, start + 12).map((count) => (
            <Bar key={count.hour} {...count} busiest={busiest} isCurrent={count.hour === currentHour} />
          ))}
        </DirectedView>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, padding: space.md },
  row: { flexDirection: "row", alignItems: "flex-end", paddingHorizontal: 2 },
  column: { flex: 1, gap: 2 },
  bar: { marginHorizontal: 2, borderRadius: 6, backgroundColor: colors.blue, opacity: 0.35 },
  empty: { backgroundColor: colors.hairline, opacity: 1 },
  current: { backgroundColor: colors.blue, opacity: 1 },
  hour: { fontWeight: "400" },
}));
