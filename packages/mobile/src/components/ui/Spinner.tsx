import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useLocale } from "@/i18n/localeContext";
import { useColors } from "@/theme/colorContext";
import { space } from "@/theme/tokens";

import { Text } from "./Text";

export function Spinner({ label }: { label?: string }) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View role="status" style={styles.spinner}>
      <ActivityIndicator aria-hidden color={colors.blue} />
      <Text variant="caption" color="secondaryText" centered>
        {label ?? t("common.loading")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { gap: space.sm, padding: space.xl } });
