import { type ComponentRef, Fragment, type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { scrollContent, space } from "@/theme/tokens";
import type { RouteStop } from "@/types/transit";

import { CityDivider, RouteStopRow } from "./RouteStopRow";

/** Leaves the stops just before the rider's in view. */
const LEAD_IN = 140;

type Props = {
  stops: readonly RouteStop[];
  riderStopId: string | undefined;
  header: ReactNode;
  onPressStop: (stopId: string) => void;
};

/** Every row is laid out, so that the list can open at the rider's stop whatever the rows' heights. */
export function RouteStopList({ stops, riderStopId, header, onPressStop }: Props) {
  const { t } = useLocale();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolled = useRef(false);
  const riderIndex = stops.findIndex(({ stopId }) => stopId === riderStopId);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - LEAD_IN), animated: false });
  };

  return (
    <ScrollView ref={scroller} contentContainerStyle={scrollContent}>
      {header}
      <Text variant="caption" color="secondaryText" centered>
        {t("line.plannedTimes")}
      </Text>
      <Card style={styles.card}>
        {stops.map((stop, index) => (
          <Fragment key={stop.sequence}>
            {stop.cityChange && <CityDivider city={stop.city} />}
            <RouteStopRow
              stop={stop}
              previous={stops[index - 1]}
              isLast={index === stops.length - 1}
              isRiders={index === riderIndex}
              onLayout={index === riderIndex ? reveal : undefined}
              onPress={onPressStop}
            />
          </Fragment>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
