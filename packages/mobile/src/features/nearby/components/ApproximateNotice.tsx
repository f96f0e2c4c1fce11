import Locate from "lucide-react-native/icons/locate";
import { Platform } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/i18n/localeContext";
import { agePhrase } from "@/i18n/timePhrases";
import { distancePhrase } from "@/i18n/transitPhrases";
import { useNow } from "@/lib/useNow";
import type { Fix } from "@/services/location/types";

import type { Doubt } from "../lib/whereabouts";
import { OpenSettingsButton } from "./OpenSettingsButton";

export function ApproximateNotice({ fix, doubt }: { fix: Fix; doubt: Doubt }) {
  const { t } = useLocale();
  const details = {
    coarse: t("location.coarseHelp", { distance: distancePhrase(t, fix.accuracyM, 100) }),
    stale: t("location.staleHelp", { age: agePhrase(t, useNow() - fix.atMs) }),
    jammed: t("location.jammedHelp"),
  };
  return (
    <Notice tone="warning" glyph={Locate} title={t("location.approximate")} detail={details[doubt]}>
      {doubt === "coarse" && Platform.OS !== "web" && <OpenSettingsButton access="coarse" tone="plain" />}
    </Notice>
  );
}
