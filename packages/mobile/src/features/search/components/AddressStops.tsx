import type { Point } from "@transit/core";
import { StyleSheet } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { CAN_SHOW_MAP } from "@/components/map/mapSupport";
import { TransitMap } from "@/components/map/TransitMap";
import { StopList } from "@/components/transit/StopList";
import { useVisibleDepartures } from "@/components/transit/useVisibleDepartures";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { distancePhrase, liveGapPhrase } from "@/i18n/transitPhrases";
import { openStop } from "@/lib/links";
import { rankStops } from "@/lib/rankStops";
import { useIsOffline } from "@/queries/answerCache";
import { useStopsAround, useStreetsAround } from "@/queries/stops";
import { useSettings } from "@/store/settings";

export function AddressStops({ address }: { address: Point }) {
  const { t } = useLocale();
  const { radiusM } = useSettings();
  const answer = useStopsAround(address, radiusM);
  const streets = useStreetsAround(address, radiusM);
  const { rows, areBeyondRadius } = rankStops(answer.stops ?? [], address, radiusM);
  const { departures, onVisibleChange } = useVisibleDepartures(rows);
  const liveGap = liveGapPhrase(t, departures.liveStatus, useIsOffline());
  const circle = { center: address, radiusM };
  const radius = distancePhrase(t, radiusM);

  function reload(): void {
    answer.reload();
    departures.reload();
  }

  const header = (
    <>
      {CAN_SHOW_MAP && (
        <TransitMap
          label={t("search.addressMap")}
          frame={{ key: [address.lat, address.lon, radiusM].join(), ...circle }}
          marker={address}
          searchArea={circle}
          pins={rows.map(({ stop }) => stop)}
          streets={streets}
          onPressStop={openStop}
          style={styles.map}
        />
      )}
      <LoadStatus state={{ ...answer, failed: answer.failed || departures.failed, reload }} />
      {rows.length > 0 && (
        <SectionHeading
          title={areBeyondRadius ? t("nearby.beyondRadius") : t("nearby.withinOfPin", { radius })}
          count={t("nearby.stopCount", { count: rows.length })}
        />
      )}
      {liveGap && (
        <Text variant="caption" color="secondaryText" centered>
          {liveGap}
        </Text>
      )}
    </>
  );

  return <StopList stops={rows} departures={departures} header={header} onVisibleChange={onVisibleChange} />;
}

const styles = StyleSheet.create({ map: { height: 280 } });
