import { parseStopCode } from "@transit/core";
import { useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { LoadStatus } from "@/components/layout/LoadStatus";
import { Screen } from "@/components/layout/Screen";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/i18n/localeContext";
import { loadStateOf } from "@/queries/loadState";
import { useStop } from "@/queries/stops";
import { scrollContent } from "@/theme/tokens";

import { StopBoard } from "./StopBoard";

export function StopScreen() {
  const linked = useLocalSearchParams<{ code: string }>().code;
  const code = parseStopCode(linked);
  return code === null ? <UnknownStop code={linked} /> : <StopByCode code={code} />;
}

function StopByCode({ code }: { code: string }) {
  const query = useStop(code);
  if (query.data === null) return <UnknownStop code={code} />;
  if (query.data) return <StopBoard stop={query.data} stopState={loadStateOf(query)} />;
  return (
    <WithoutStop code={code}>
      <LoadStatus state={loadStateOf(query)} />
    </WithoutStop>
  );
}

function UnknownStop({ code }: { code: string }) {
  const { t } = useLocale();
  return (
    <WithoutStop code={code}>
      <EmptyState glyph={MapPinOff} title={t("stop.notFound")} detail={t("stop.notFoundHelp")} />
    </WithoutStop>
  );
}

function WithoutStop({ code, children }: { code: string; children: ReactNode }) {
  const { t } = useLocale();
  return (
    <Screen isPushed title={t("stop.title", { code })}>
      <ScrollView contentContainerStyle={scrollContent}>{children}</ScrollView>
    </Screen>
  );
}
