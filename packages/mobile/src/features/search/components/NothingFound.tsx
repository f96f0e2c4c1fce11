import SearchX from "lucide-react-native/icons/search-x";

import { Notice } from "@/components/ui/Notice";
import { useLocale } from "@/i18n/localeContext";
import type { Translate } from "@/i18n/translator";
import type { Search } from "@/store/history";

function missPhrase(t: Translate, { mode, query }: Search): string {
  if (mode === "code") return t("stop.notFound");
  if (mode === "street") return t("search.noAddress", { city: query.city });
  const { line, city } = query;
  return city === undefined ? t("search.noLine", { line }) : t("search.noLineInCity", { line, city });
}

export function NothingFound({ search }: { search: Search }) {
  const { t } = useLocale();
  return (
    <Notice
      tone="warning"
      glyph={SearchX}
      title={missPhrase(t, search)}
      detail={search.mode === "street" ? t("search.noAddressHint") : undefined}
    />
  );
}
