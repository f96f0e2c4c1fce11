import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import type { RankedStop } from "@/lib/rankStops";
import type { Precision } from "@/lib/walking";
import type { Departures } from "@/queries/times";
import { scrollContent, space } from "@/theme/tokens";

import { StopCard } from "./StopCard";

// Rows that only fly past are not asked about.
const VIEWABILITY = { minimumViewTime: 150, itemVisiblePercentThreshold: 1 };

type Props = {
  stops: readonly RankedStop[];
  departures: Departures;
  header: ReactElement;
  onVisibleChange: (firstIndex: number, lastIndex: number) => void;
  precision?: Precision;
  lineId?: string;
  /** Whether a finger is on the list. */
  onTouchChange?: (isTouched: boolean) => void;
};

export function StopList({
  stops,
  departures,
  header,
  onVisibleChange,
  precision = "exact",
  lineId,
  onTouchChange,
}: Props) {
  // Deferred, so that a tick of the clock redraws the rows in slices.
  const { byStop, areUnavailable, nowMs } = useDeferredValue(departures);
  // FlatList refuses a new callback after its first render.
  const latest = useRef(onVisibleChange);
  useEffect(() => {
    latest.current = onVisibleChange;
  });
  const [reportVisible] = useState(
    () =>
      ({ viewableItems }: { viewableItems: { index?: number | null }[] }) => {
        const indexes = viewableItems.flatMap(({ index }) => index ?? []);
        if (indexes.length > 0) latest.current(Math.min(...indexes), Math.max(...indexes));
      },
  );

  return (
    <FlatList
      data={stops}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item: { stop, distanceM } }) => {
        const times = byStop.get(stop.id);
        return (
          <StopCard
            stop={stop}
            distanceM={distanceM}
            precision={precision}
            times={times ?? (areUnavailable ? "unavailable" : undefined)}
            // Only a row with times needs the clock; the rest skip its ticks.
            nowMs={times ? nowMs : 0}
            lineId={lineId}
          />
        );
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={scrollContent}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={reportVisible}
      onTouchStart={() => onTouchChange?.(true)}
      onTouchEnd={() => onTouchChange?.(false)}
      // Android hands the touch over to the scroll view when a drag begins.
      onTouchCancel={() => onTouchChange?.(false)}
      onScrollBeginDrag={() => onTouchChange?.(true)}
      onScrollEndDrag={() => onTouchChange?.(false)}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: space.md } });
