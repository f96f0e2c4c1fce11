import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ClearHistoryButton } from "@/components/history/ClearHistoryButton";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { Segmented } from "@/components/ui/Segmented";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/i18n/localeContext";
import { useSearchHistory } from "@/store/history";
import { changeSettings, LANGUAGE_CHOICES, RADIUS_CHOICES, useSettings } from "@/store/settings";
import { scrollContent, space } from "@/theme/tokens";

// Each in its own script, so that a rider can find theirs from any other.
const LANGUAGE_NAMES = { he: "עברית", en: "English", ar: "العربية" };

function Setting({ title, detail, children }: { title: string; detail?: string; children: ReactNode }) {
  return (
    <Card style={styles.setting}>
      <SectionHeading title={title} />
      {children}
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.detail}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

export function SettingsScreen() {
  const { t } = useLocale();
  const settings = useSettings();
  const hasHistory = useSearchHistory().length > 0;
  return (
    <Screen title={t("settings.tab")}>
      <ScrollView contentContainerStyle={scrollContent}>
        <Setting title={t("settings.language")}>
          <Segmented
            label={t("settings.language")}
            options={LANGUAGE_CHOICES.map((value) => ({
              value,
              label: value === "auto" ? t("settings.deviceLanguage") : LANGUAGE_NAMES[value],
            }))}
            value={settings.language}
            onChange={(language) => changeSettings({ language })}
          />
        </Setting>
        <Setting title={t("settings.radius")} detail={t("settings.radiusDetail")}>
          <Segmented
            label={t("settings.radius")}
            options={RADIUS_CHOICES.map((value) => ({ value, label: t("transit.metres", { value }) }))}
            value={settings.radiusM}
            onChange={(radiusM) => changeSettings({ radiusM })}
          />
        </Setting>
        <Setting title={t("settings.history")} detail={t("settings.historyDetail")}>
          <ClearHistoryButton tone="danger" label={t("settings.clearHistory")} disabled={!hasHistory} />
        </Setting>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.sm, padding: space.gutter },
  detail: { paddingHorizontal: space.xs },
});
