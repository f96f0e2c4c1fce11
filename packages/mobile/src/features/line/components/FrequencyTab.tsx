import { useQuery } from "@tanstack/react-query";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { EmptyState } from "@/components/ui/EmptyState";
import { Segmented } from "@/components/ui/Segmented";
import { useLocale } from "@/i18n/localeContext";
import { weekdayName } from "@/i18n/timePhrases";
import { useNow } from "@/lib/useNow";
import { loadStateOf } from "@/queries/loadState";
import { useAsk } from "@/queries/questions";
import { scrollContent, space } from "@/theme/tokens";

import { barAt, frequencyOn } from "../lib/frequency";
import { FrequencySummary } from "./FrequencySummary";
import { HourChart } from "./HourChart";

const WEEKDAYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;

/** Below this width, seven touch targets fit in one row only by taking the gutters too. */
const NARROW_WIDTH = 360;

export function FrequencyTab({ lineId }: { lineId: string }) {
  const { t } = useLocale();
  const { width } = useWindowDimensions();
  const query = useQuery(useAsk()("frequency", lineId));
  const now = barAt(useNow());
  const [weekday, setWeekday] = useState(now.weekday);
  const day = query.data && frequencyOn(query.data, weekday);
  return (
    <ScrollView contentContainerStyle={scrollContent}>
      <View style={width < NARROW_WIDTH && { marginHorizontal: -space.gutter }}>
        <Segmented
          label={t("line.weekday")}
          options={WEEKDAYS.map((name, value) => ({
            value,
            label: t(`line.${name}`),
            spoken: weekdayName(t, value),
          }))}
          value={weekday}
          onChange={setWeekday}
        />
      </View>
      <LoadStatus state={loadStateOf(query)} />
      {day ? (
        <>
          <HourChart day={day} currentHour={weekday === now.weekday ? now.hour : undefined} />
          <FrequencySummary day={day} />
        </>
      ) : (
        query.data && <EmptyState glyph={CalendarOff} title={t("line.noService")} />
      )}
    </ScrollView>
  );
}
