import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import { useColors } from "@/theme/colorContext";
import { corners, space } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  filled: { ground: "filled", ink: "onFilled" },
  tinted: { ground: "tint", ink: "onTint" },
  plain: { ground: "card", ink: "blueText" },
  danger: { ground: "errorTint", ink: "errorText" },
  disabled: { ground: "sunken", ink: "secondaryText" },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  tone?: Exclude<keyof typeof TONES, "disabled">;
  glyph?: LucideIcon;
  disabled?: boolean;
};

export function Button({ label, onPress, tone = "filled", glyph, disabled }: Props) {
  const colors = useColors();
  const { ground, ink } = TONES[disabled ? "disabled" : tone];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { backgroundColor: colors[ground] }]}
    >
      {glyph && <Icon glyph={glyph} size={18} color={ink} />}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: corners.pill,
  },
  label: { flexShrink: 1 },
});
