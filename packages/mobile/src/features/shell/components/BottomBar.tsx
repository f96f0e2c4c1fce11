import type { BottomTabBarProps } from "expo-router/js-tabs";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/localeContext";
import { themedStyles } from "@/theme/themedStyles";
import { corners, space } from "@/theme/tokens";

const TABS = [
  { name: "index", glyph: MapPin, label: "nearby.tab" },
  { name: "search", glyph: Search, label: "search.tab" },
  { name: "favorites", glyph: Star, label: "favorites.tab" },
  { name: "settings", glyph: Settings, label: "settings.tab" },
] as const;

export function BottomBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, glyph, label }) => {
        const route = state.routes.find((each) => each.name === name);
        const isActive = route === state.routes[state.index];
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => route && navigateToTab(route.key)}
            style={styles.tab}
          >
            <View style={[styles.disc, isActive && styles.activeDisc]}>
              <Icon glyph={glyph} color={isActive ? "onFilled" : "secondaryText"} />
            </View>
            <Text
              variant="micro"
              color={isActive ? "blueText" : "secondaryText"}
              centered
              maxFontSizeMultiplier={1.4}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 6, paddingBottom: space.xs },
  disc: { padding: space.sm, borderRadius: corners.pill },
  activeDisc: { backgroundColor: colors.filled },
}));
