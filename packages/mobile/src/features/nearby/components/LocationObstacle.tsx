import Earth from "lucide-react-native/icons/earth";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";

import { CAN_SHOW_MAP } from "@/components/map/mapSupport";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/i18n/localeContext";
import { useHealth } from "@/queries/health";

import type { Obstacle } from "../lib/whereabouts";
import { OpenSettingsButton } from "./OpenSettingsButton";
import { SearchInsteadButton } from "./SearchInsteadButton";

const WORDING = {
  unasked: { glyph: LocateFixed, title: "location.unasked", detail: "location.why" },
  denied: { glyph: LocateOff, title: "location.denied", detail: "location.why" },
  blocked: { glyph: LocateOff, title: "location.denied", detail: "location.why" },
  servicesOff: { glyph: LocateOff, title: "location.servicesOff", detail: "location.servicesOffHelp" },
  none: { glyph: LocateOff, title: "location.none", detail: "location.noneHelp" },
  outside: { glyph: Earth, title: "location.outside", detail: "location.outsideHelp" },
} as const;

type Props = { obstacle: Obstacle; onRequestAccess: () => void; onRetry: () => void; onBrowse: () => void };

/** Why there is no position, and every way forward from there. */
export function LocationObstacle({ obstacle, onRequestAccess, onRetry, onBrowse }: Props) {
  const { t } = useLocale();
  const isDemo = useHealth()?.demo;
  const { glyph, title, detail } = WORDING[obstacle];
  return (
    <EmptyState glyph={glyph} title={t(title)} detail={t(detail)}>
      {isDemo && <Button label={t("nearby.goToDemo")} onPress={onBrowse} />}
      {(obstacle === "unasked" || obstacle === "denied") && (
        <Button tone={isDemo ? "tinted" : "filled"} label={t("location.allow")} onPress={onRequestAccess} />
      )}
      {obstacle === "none" && <Button tone="tinted" label={t("common.retry")} onPress={onRetry} />}
      <SearchInsteadButton />
      {(obstacle === "denied" || obstacle === "blocked" || obstacle === "servicesOff") && (
        <OpenSettingsButton access={obstacle} tone="tinted" />
      )}
      {!isDemo && CAN_SHOW_MAP && <Button tone="tinted" label={t("nearby.browseMap")} onPress={onBrowse} />}
    </EmptyState>
  );
}
