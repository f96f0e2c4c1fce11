import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import type { Arrival } from "@/types/transit";

/** "4 min" with a large figure, or "Now"; green when live. */
export function Countdown({ arrival: { minutesAway, isLive } }: { arrival: Arrival }) {
  const { t } = useLocale();
  const color = isLive ? "liveText" : "text";
  if (minutesAway <= 0) {
    return (
      <Text variant="rowTitle" color={color}>
        {t("time.now")}
      </Text>
    );
  }
  return (
    <Text variant="figure" color={color}>
      {minutesAway}
      <Text variant="micro" color={color}>{` ${t("time.minuteUnit")}`}</Text>
    </Text>
  );
}
