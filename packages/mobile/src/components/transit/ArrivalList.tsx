import Clock from "lucide-react-native/icons/clock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { LoadFailure } from "@/components/layout/LoadStatus";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Spinner } from "@/components/ui/Spinner";
import { useLocale } from "@/i18n/localeContext";
import { departurePhrase } from "@/i18n/timePhrases";
import { liveGapPhrase } from "@/i18n/transitPhrases";
import { useIsOffline } from "@/queries/answerCache";
import type { useArrivals } from "@/queries/times";
import { space } from "@/theme/tokens";
import type { Arrival } from "@/types/transit";

import { ArrivalRow } from "./ArrivalRow";

type Props = {
  board: ReturnType<typeof useArrivals>;
  isDropOffOnly: boolean;
  onPressArrival?: (arrival: Arrival) => void;
  cardStyle?: StyleProp<ViewStyle>;
};

/** A board's rows, with whatever must be said about them or in their place. Its parent spaces the parts. */
export function ArrivalList({ board, isDropOffOnly, onPressArrival, cardStyle }: Props) {
  const { t } = useLocale();
  const isOffline = useIsOffline();
  const { arrivals, nextDeparture, nowMs, failed } = board;
  const liveGap = liveGapPhrase(t, arrivals?.length ? board.liveStatus : undefined, isOffline);
  return (
    <>
      {failed && !isOffline ? (
        <LoadFailure onRetry={board.reload} />
      ) : (
        liveGap !== undefined && <Notice glyph={isOffline ? WifiOff : Clock} title={liveGap} />
      )}
      {arrivals === undefined ? (
        !isOffline && !failed && <Spinner />
      ) : arrivals.length === 0 ? (
        <EmptyState
          glyph={Clock}
          title={
            nextDeparture === null
              ? t(isDropOffOnly ? "transit.dropOffOnly" : "transit.noDepartures")
              : t("transit.nextDeparture", { when: departurePhrase(t, nextDeparture, nowMs) })
          }
        />
      ) : (
        <Card style={[styles.rows, cardStyle]}>
          {arrivals.map((arrival, index) => (
            <ArrivalRow
              // A loop's trip can call here twice.
              key={`${arrival.tripId} ${arrival.scheduledAt}`}
              arrival={arrival}
              isFirst={index === 0}
              onPress={onPressArrival}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { paddingHorizontal: space.gutter } });
