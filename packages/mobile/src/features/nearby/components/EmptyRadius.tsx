import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/i18n/localeContext";
import { distancePhrase } from "@/i18n/transitPhrases";
import { useHealth } from "@/queries/health";

import { SearchInsteadButton } from "./SearchInsteadButton";

// How far the proxy looks for the nearest stops.
const REACH_M = 20_000;

type Props = { radiusM: number; nearestM: number | undefined; onGoToDemo: () => void };

export function EmptyRadius({ radiusM, nearestM, onGoToDemo }: Props) {
  const { t } = useLocale();
  const isDemo = useHealth()?.demo;
  const hasStopsBeyond = nearestM !== undefined;
  const title = t(hasStopsBeyond && nearestM <= radiusM ? "nearby.noneToBoard" : "nearby.noneWithin", {
    radius: distancePhrase(t, hasStopsBeyond ? radiusM : REACH_M),
  });
  const demoButton = isDemo && <Button label={t("nearby.goToDemo")} onPress={onGoToDemo} />;
  return hasStopsBeyond ? (
    <Notice glyph={MapPinOff} title={title}>
      {demoButton}
    </Notice>
  ) : (
    <EmptyState glyph={MapPinOff} title={title} detail={t("nearby.noneAtAll")}>
      {demoButton}
      <SearchInsteadButton />
    </EmptyState>
  );
}
