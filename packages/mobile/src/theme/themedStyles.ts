import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import { useIsDark } from "./colorContext";
import { type Colors, darkColors, lightColors } from "./colors";

/** Builds a style sheet for light and one for dark, and returns the hook that picks between them. */
export function themedStyles<Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (colors: Colors) => Sheet,
): () => Sheet {
  const light = StyleSheet.create(describe(lightColors)) as Sheet;
  const dark = StyleSheet.create(describe(darkColors)) as Sheet;
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
