import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useLocale } from "@/i18n/localeContext";
import { scrollContent } from "@/theme/tokens";

export function NotFoundScreen() {
  const { t } = useLocale();
  return (
    <Screen isPushed title={t("common.appName")}>
      <ScrollView contentContainerStyle={scrollContent}>
        <EmptyState glyph={MapPinOff} title={t("common.noSuchPage")}>
          <Button label={t("common.goHome")} onPress={() => router.replace("/")} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
