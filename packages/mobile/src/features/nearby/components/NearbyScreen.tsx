import { DEMO_CENTER, type Point } from "@transit/core";
import { useState } from "react";
import { ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { useLocale } from "@/i18n/localeContext";
import { useSettings } from "@/store/settings";
import { scrollContent } from "@/theme/tokens";

import { useWhereabouts } from "../hooks/useWhereabouts";
import { focusOf } from "../lib/focus";
import { LocationObstacle } from "./LocationObstacle";
import { StopsAround } from "./StopsAround";

export function NearbyScreen() {
  const { t } = useLocale();
  const { whereabouts, requestAccess, retry } = useWhereabouts();
  const [chosen, setChosen] = useState<Point>();
  const focus = focusOf(whereabouts, chosen, useSettings().radiusM);
  if (focus) return <StopsAround focus={focus} onChoose={setChosen} />;

  const { state } = whereabouts;
  return (
    <Screen title={t("nearby.title")}>
      <ScrollView contentContainerStyle={scrollContent}>
        {state === "locating" || state === "found" ? (
          <Spinner label={t("location.locating")} />
        ) : (
          // The demo's centre is central Tel Aviv, which is also the best place to start browsing a real feed.
          <LocationObstacle
            obstacle={state}
            onRequestAccess={requestAccess}
            onRetry={retry}
            onBrowse={() => setChosen(DEMO_CENTER)}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
