import SearchGlyph from "lucide-react-native/icons/search";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Segmented } from "@/components/ui/Segmented";
import { TextField } from "@/components/ui/TextField";
import { useLocale } from "@/i18n/localeContext";
import type { Search } from "@/store/history";
import { space } from "@/theme/tokens";

import { type Draft, MAX_PLACE_LENGTH, searchOf } from "../lib/draft";
import { CityField } from "./CityField";

const MODES = ["code", "line", "street"] as const;

type Props = { draft: Draft; onChange: (draft: Draft) => void; onSearch: (search: Search) => void };

export function SearchForm({ draft, onChange, onSearch }: Props) {
  const { t } = useLocale();
  const [refused, setRefused] = useState<Draft>();
  const isRefused = refused === draft;
  const search = searchOf(draft);
  const submit = () => (search ? onSearch(search) : setRefused(draft));
  const fieldFor = (name: Draft["mode"]) => ({
    value: draft[name],
    returnKeyType: "search" as const,
    onChangeText: (text: string) => onChange({ ...draft, [name]: text }),
    onSubmitEditing: submit,
  });

  return (
    <Card style={styles.form}>
      <Segmented
        label={t("search.modes")}
        options={MODES.map((value) => ({ value, label: t(`search.${value}Mode`) }))}
        value={draft.mode}
        onChange={(mode) => onChange({ ...draft, mode })}
      />
      {draft.mode === "code" && (
        <TextField
          {...fieldFor("code")}
          label={t("search.codeMode")}
          placeholder={t("search.codeHint")}
          inputMode="numeric"
          error={isRefused ? t("search.badCode") : undefined}
        />
      )}
      {draft.mode === "line" && (
        <TextField
          {...fieldFor("line")}
          label={t("search.line")}
          autoCapitalize="characters"
          error={isRefused ? t("search.badLine") : undefined}
        />
      )}
      {draft.mode === "street" && (
        <TextField
          {...fieldFor("street")}
          label={t("search.street")}
          placeholder={t("search.streetHint")}
          maxLength={MAX_PLACE_LENGTH}
        />
      )}
      {draft.mode !== "code" && (
        <CityField
          value={draft.city}
          isOptional={draft.mode === "line"}
          onChange={(city) => onChange({ ...draft, city })}
          onSubmit={submit}
        />
      )}
      <Button
        glyph={SearchGlyph}
        label={t("search.submit")}
        disabled={draft.mode === "street" && !search}
        onPress={submit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ form: { gap: space.md, padding: space.gutter } });
