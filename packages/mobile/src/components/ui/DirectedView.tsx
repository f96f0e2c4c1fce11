import { Platform, View, type ViewProps } from "react-native";

import { useLocale } from "@/i18n/localeContext";

/** Lays its children out in the language's direction, or in the one given. */
export function DirectedView({ direction, style, ...props }: ViewProps & { direction?: "ltr" | "rtl" }) {
  const { isRtl } = useLocale();
  const dir = direction ?? (isRtl ? "rtl" : "ltr");
  // A browser mirrors margins and insets only by the attribute.
  return Platform.OS === "web" ? (
    <View style={style} {...{ dir }} {...props} />
  ) : (
    <View style={[style, { direction: dir }]} {...props} />
  );
}
