import { router } from "expo-router";

import { Button } from "@/components/ui/Button";
import { useLocale } from "@/i18n/localeContext";

export function SearchInsteadButton() {
  const { t } = useLocale();
  return (
    <Button tone="tinted" label={t("location.searchInstead")} onPress={() => router.navigate("/search")} />
  );
}
