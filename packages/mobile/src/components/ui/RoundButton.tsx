import type { ComponentProps } from "react";
import { ActivityIndicator } from "react-native";

import { useColors } from "@/theme/colorContext";
import { themedStyles } from "@/theme/themedStyles";
import { corners } from "@/theme/tokens";

import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = ComponentProps<typeof Icon> & {
  label: string;
  onPress: () => void;
  /** "raised" floats over the map. */
  tone?: "tinted" | "raised" | "bare";
  busy?: boolean;
};

export function RoundButton({ label, onPress, tone = "tinted", busy, ...icon }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={onPress} style={[styles.button, styles[tone]]}>
      {busy ? <ActivityIndicator aria-hidden color={colors.onTint} /> : <Icon color="onTint" {...icon} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: corners.pill },
  tinted: { backgroundColor: colors.tint },
  raised: { backgroundColor: colors.chosen, boxShadow: `0 2px 8px ${colors.raisedShadow}` },
  bare: {},
}));
