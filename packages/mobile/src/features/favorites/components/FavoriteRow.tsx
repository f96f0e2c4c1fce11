import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { LineChip } from "@/components/transit/LineChip";
import { Icon } from "@/components/ui/Icon";
import { RoundButton } from "@/components/ui/RoundButton";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/i18n/localeContext";
import { codeOfStop, openLine, openStop } from "@/lib/links";
import { useAsk } from "@/queries/questions";
import { type Favorite, removeFavorite } from "@/store/favorites";
import { space, TOUCH_TARGET } from "@/theme/tokens";

export function FavoriteRow({ favorite, onEdit }: { favorite: Favorite; onEdit: () => void }) {
  const { id, kind, refId, label } = favorite;
  const { t } = useLocale();
  const ask = useAsk();
  // The tab stays mounted, so stale answers are checked again each time it comes into view.
  const isFocused = useIsFocused();
  const stop = useQuery({ ...ask("stop", codeOfStop(refId)), enabled: isFocused && kind === "stop" }).data;
  const line = useQuery({ ...ask("line", refId), enabled: isFocused && kind === "line" }).data;
  const isGone = (kind === "stop" ? stop : line) === null;
  const open = () => (kind === "stop" ? openStop(refId) : openLine(refId));
  const details =
    kind === "stop"
      ? [stop?.towards ? t("transit.towards", { place: stop.towards }) : stop?.city, codeOfStop(refId)]
      : [line?.operatorName, line && t("transit.toDestination", { destination: line.destinationName })];

  return (
    <SwipeRow removeLabel={t("favorites.remove")} onRemove={() => removeFavorite(id)}>
      {(isSwiping) => (
        <>
          <Sortable.Handle>
            <View testID="favorite-handle" style={styles.handle}>
              <Icon glyph={GripVertical} color="secondaryText" />
            </View>
          </Sortable.Handle>
          <Touchable
            disabled={isSwiping}
            testID={`favorite-${kind}`}
            onPress={isGone ? onEdit : open}
            style={styles.item}
          >
            {line && <LineChip line={line} large />}
            <View style={styles.words}>
              <Text variant="rowTitle" color={isGone ? "secondaryText" : "text"}>
                {label}
              </Text>
              <Text variant="caption" color="secondaryText">
                {isGone ? t("favorites.gone") : details.filter(Boolean).join(" · ")}
              </Text>
            </View>
          </Touchable>
          <RoundButton
            tone="bare"
            glyph={Pencil}
            size={18}
            color="blueText"
            label={t("favorites.edit", { label })}
            onPress={onEdit}
          />
        </>
      )}
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: "center", width: TOUCH_TARGET, paddingVertical: space.lg },
  item: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  words: { flex: 1 },
});
