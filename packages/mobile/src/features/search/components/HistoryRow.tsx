import MapPin from "lucide-react-native/icons/map-pin";
import Route from "lucide-react-native/icons/route";
import Signpost from "lucide-react-native/icons/signpost";
import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/localeContext";
import { forgetSearch, type SearchHistoryEntry } from "@/store/history";
import { space } from "@/theme/tokens";

const GLYPHS = { code: Signpost, line: Route, street: MapPin };

export function HistoryRow({ entry, onPress }: { entry: SearchHistoryEntry; onPress: () => void }) {
  const { t } = useLocale();
  const forget = () => forgetSearch(entry.id);
  return (
    <SwipeRow removeLabel={t("search.delete")} onRemove={forget}>
      {(isSwiping) => (
        <>
          <Touchable disabled={isSwiping} testID="history-entry" onPress={onPress} style={styles.entry}>
            <Icon glyph={GLYPHS[entry.mode]} color="blueText" />
            <Text style={styles.words}>{entry.displayText}</Text>
          </Touchable>
          <RoundButton
            tone="bare"
            glyph={X}
            size={18}
            color="secondaryText"
            label={t("search.deleteEntry", { entry: entry.displayText })}
            onPress={forget}
          />
        </>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  words: { flex: 1 },
});
