import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useLocale } from "@/i18n/localeContext";
import {
  type Favorite,
  MAX_LABEL_LENGTH,
  removeFavorite,
  renameFavorite,
  reorderFavorites,
  useFavorites,
} from "@/store/favorites";
import { space } from "@/theme/tokens";

/** Renames a favorite, and does by buttons what the list does by swipe and drag. */
export function EditSheet({ favorite, onClose }: { favorite: Favorite; onClose: () => void }) {
  const { t } = useLocale();
  const [label, setLabel] = useState(favorite.label);
  const length = Array.from(label.trim()).length;
  const isValid = length >= 1 && length <= MAX_LABEL_LENGTH;
  const ids = useFavorites(favorite.kind).map(({ id }) => id);
  const place = ids.indexOf(favorite.id);

  function moveTo(newPlace: number): void {
    const others = ids.filter((id) => id !== favorite.id);
    reorderFavorites([...others.slice(0, newPlace), favorite.id, ...others.slice(newPlace)]);
  }

  // However the sheet is closed, a label that was typed is kept.
  function close(): void {
    if (isValid) renameFavorite(favorite.id, label);
    onClose();
  }

  function remove(): void {
    onClose();
    removeFavorite(favorite.id);
  }

  return (
    <Sheet title={t("favorites.editTitle")} onClose={close}>
      <ScrollView contentContainerStyle={styles.form} keyboardShouldPersistTaps="handled">
        <TextField
          label={t("favorites.label")}
          value={label}
          error={isValid ? undefined : t("favorites.badLabel", { most: MAX_LABEL_LENGTH })}
          returnKeyType="done"
          onChangeText={setLabel}
          onSubmitEditing={isValid ? close : undefined}
        />
        {ids.length > 1 && (
          <View style={styles.moves}>
            <Text role="status" aria-live="polite" variant="label" color="secondaryText" style={styles.place}>
              {t("favorites.position", { place: place + 1, total: ids.length })}
            </Text>
            <Button
              tone="tinted"
              glyph={ArrowUp}
              label={t("favorites.moveUp")}
              disabled={place === 0}
              onPress={() => moveTo(place - 1)}
            />
            <Button
              tone="tinted"
              glyph={ArrowDown}
              label={t("favorites.moveDown")}
              disabled={place === ids.length - 1}
              onPress={() => moveTo(place + 1)}
            />
          </View>
        )}
        <Button label={t("favorites.save")} disabled={!isValid} onPress={close} />
        <Button tone="danger" glyph={Trash} label={t("favorites.remove")} onPress={remove} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.md },
  moves: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  place: { width: "100%" },
});
