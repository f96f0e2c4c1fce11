import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/colorContext";
import { corners, space } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = {
  info: { ground: "tint", ink: "onTint" },
  warning: { ground: "warningTint", ink: "warningText" },
  error: { ground: "errorTint", ink: "errorText" },
} as const;

type Props = {
  glyph: LucideIcon;
  title: string;
  detail?: string;
  tone?: keyof typeof TONES;
  /** The ways forward, as plain buttons. */
  children?: ReactNode;
};

/** A tinted banner above content that is still there. */
export function Notice({ glyph, title, detail, tone = "info", children }: Props) {
  const colors = useColors();
  const { ground, ink } = TONES[tone];
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <View style={styles.message}>
        <Icon glyph={glyph} color={ink} />
        <View style={styles.words}>
          <Text variant="strong" color={ink}>
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={ink}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: corners.card,
  },
  message: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: "100%",
    gap: space.md,
  },
  words: { flexShrink: 1 },
});
