import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { TransitMap } from "@/components/map/TransitMap";
import { ArrivalList } from "@/components/transit/ArrivalList";
import { FavoriteStar } from "@/components/transit/FavoriteStar";
import { RoundButton } from "@/components/ui/RoundButton";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useLocale } from "@/i18n/localeContext";
import { isolateForeign } from "@/lib/bidi";
import { isDropOffOnly } from "@/lib/lineChips";
import { openLine } from "@/lib/links";
import { useIsOffline } from "@/queries/answerCache";
import type { LoadState } from "@/queries/loadState";
import { useStreetsAround } from "@/queries/stops";
import { useArrivals } from "@/queries/times";
import { scrollContent } from "@/theme/tokens";
import type { Stop } from "@/types/transit";

const MAP_RADIUS_M = 150;

export function StopBoard({ stop, stopState }: { stop: Stop; stopState: LoadState }) {
  const { t, isRtl } = useLocale();
  const isOffline = useIsOffline();
  const board = useArrivals(stop.id);
  const streets = useStreetsAround(stop, 2 * MAP_RADIUS_M);
  // The pull's spinner moves the list, so the automatic refresh must not show it.
  const [isPulled, setPulled] = useState(false);
  if (isPulled && !board.isFetching) setPulled(false);

  const reload = () => {
    board.reload();
    if (stopState.failed) stopState.reload();
  };
  const pull = () => {
    reload();
    setPulled(true);
  };

  return (
    <Screen
      isPushed
      title={stop.name}
      caption={[t("stop.title", { code: stop.code }), isolateForeign(stop.city, isRtl)]
        .filter(Boolean)
        .join(" · ")}
      actions={<FavoriteStar kind="stop" refId={stop.id} label={stop.name} />}
    >
      <ScrollView
        // A browser wraps the list in the refresh control, which takes its height from this style.
        style={styles.list}
        contentContainerStyle={scrollContent}
        refreshControl={<RefreshControl refreshing={isPulled} onRefresh={pull} />}
      >
        <TransitMap
          interactive={false}
          label={t("stop.map")}
          frame={{ key: stop.id, center: stop, radiusM: MAP_RADIUS_M }}
          pins={[stop]}
          selectedId={stop.id}
          streets={streets}
          style={styles.map}
        />
        <SectionHeading
          title={t("stop.arrivals")}
          count={stop.towards === null ? undefined : t("transit.towards", { place: stop.towards })}
        >
          <RoundButton
            glyph={RefreshCw}
            label={t("common.refresh")}
            busy={board.isFetching}
            onPress={reload}
          />
        </SectionHeading>
        <ArrivalList
          board={{ ...board, reload }}
          isDropOffOnly={isDropOffOnly(stop)}
          onPressArrival={({ lineId }) => openLine(lineId, stop.id)}
        />
        {(isOffline || !board.failed) && <LoadStatus state={stopState} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, map: { height: 140 } });
