import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/localeContext";
import { useIsOffline } from "@/queries/answerCache";
import { useHealth } from "@/queries/health";
import { retrySaving, useHasUnsavedChanges } from "@/store/deviceData";
import { useColors } from "@/theme/colorContext";
import type { Colors } from "@/theme/colors";
import { space } from "@/theme/tokens";

function Strip({ text, ground, ink }: { text: string; ground: keyof Colors; ink: keyof Colors }) {
  const colors = useColors();
  return (
    <View role="status" aria-live="polite" style={[styles.strip, { backgroundColor: colors[ground] }]}>
      <Text variant="label" color={ink} centered>
        {text}
      </Text>
    </View>
  );
}

/** What holds for the whole app, said at the top of every screen. */
export function StatusStrips() {
  const { t } = useLocale();
  const health = useHealth();
  const isOffline = useIsOffline();
  const hasUnsavedChanges = useHasUnsavedChanges();
  return (
    <View>
      {health?.demo && <Strip text={t("common.demoData")} ground="warningTint" ink="warningText" />}
      {health?.timetable.expired && (
        <Strip text={t("common.timetableExpired")} ground="warningTint" ink="warningText" />
      )}
      {isOffline && <Strip text={t("common.noConnection")} ground="text" ink="page" />}
      {hasUnsavedChanges && (
        <Touchable onPress={retrySaving}>
          <Strip
            text={`${t("common.saveFailed")} · ${t("common.retry")}`}
            ground="errorTint"
            ink="errorText"
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.gutter, paddingVertical: 2 },
});
