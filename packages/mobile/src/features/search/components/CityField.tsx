import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { cleanTypedText } from "@transit/core";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useLocale } from "@/i18n/localeContext";
import { useAsk } from "@/queries/questions";
import { space, TOUCH_TARGET } from "@/theme/tokens";

import { MAX_PLACE_LENGTH } from "../lib/draft";

const MOST_SUGGESTIONS = 8;

function Suggestions({ typed, onPick }: { typed: string; onPick: (city: string) => void }) {
  const { t } = useLocale();
  const { data: cities } = useQuery({ ...useAsk()("cities", typed), placeholderData: keepPreviousData });
  // One row of a fixed height: it fits above the keyboard, and an answer never moves the button below.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.suggestions}
    >
      {cities?.slice(0, MOST_SUGGESTIONS).map((city) => (
        <View key={city}>
          <Button tone="tinted" label={city} onPress={() => onPick(city)} />
        </View>
      ))}
      {cities?.length === 0 && (
        <Text role="status" variant="caption" color="secondaryText">
          {t("search.noSuchCity")}
        </Text>
      )}
    </ScrollView>
  );
}

type Props = { value: string; isOptional: boolean; onChange: (city: string) => void; onSubmit: () => void };

export function CityField({ value, isOptional, onChange, onSubmit }: Props) {
  const { t } = useLocale();
  // A city that was picked, or filled in from the history, needs no suggestions.
  const [lastTyped, setLastTyped] = useState("");
  const typed = value === lastTyped ? cleanTypedText(value) : "";
  return (
    <>
      <TextField
        label={t("search.city")}
        placeholder={isOptional ? t("search.anyCity") : undefined}
        value={value}
        maxLength={MAX_PLACE_LENGTH}
        returnKeyType="search"
        onChangeText={(text) => {
          setLastTyped(text);
          onChange(text);
        }}
        onSubmitEditing={onSubmit}
      />
      {typed !== "" && (
        <Suggestions
          typed={typed}
          onPick={(city) => {
            setLastTyped("");
            onChange(city);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { alignItems: "center", gap: space.sm, minHeight: TOUCH_TARGET },
});
