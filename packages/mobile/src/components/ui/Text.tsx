import { Text as NativeText, Platform, type TextProps } from "react-native";

import { useLocale } from "@/i18n/localeContext";
import { useColors } from "@/theme/colorContext";
import type { Colors } from "@/theme/colors";
import { typeScale } from "@/theme/tokens";

type Props = TextProps & { variant?: keyof typeof typeScale; color?: keyof Colors; centered?: boolean };

/** Lines up with the start of the layout, whichever script its words are in. */
export function Text({ variant = "body", color = "text", centered, style, ...props }: Props) {
  const { isRtl } = useLocale();
  const colors = useColors();
  // Phones mirror "left" by themselves; a browser does not.
  const start = Platform.OS === "web" && isRtl ? "right" : "left";
  return (
    <NativeText
      style={[typeScale[variant], { color: colors[color], textAlign: centered ? "center" : start }, style]}
      {...props}
    />
  );
}
