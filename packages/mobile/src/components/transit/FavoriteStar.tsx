import { useQueries } from "@tanstack/react-query";
import Star from "lucide-react-native/icons/star";

import { RoundButton } from "@/components/ui/RoundButton";
import { useLocale } from "@/i18n/localeContext";
import { useAsk } from "@/queries/questions";
import { addFavorite, type Favorite, removeFavorite, useFavorites } from "@/store/favorites";

type Props = Pick<Favorite, "kind" | "refId" | "label">;

export function FavoriteStar({ kind, refId, label }: Props) {
  const { t } = useLocale();
  const ask = useAsk();
  const favorites = useFavorites(kind);
  // A line may have been saved under another variant's id, which still leads to it.
  const savedLines = useQueries({
    queries: (kind === "line" ? favorites : []).map((favorite) => ask("line", favorite.refId)),
  });
  const saved = favorites.filter(
    (favorite, index) => favorite.refId === refId || savedLines[index]?.data?.id === refId,
  );
  return saved.length === 0 ? (
    <RoundButton glyph={Star} label={t("stop.star")} onPress={() => addFavorite(kind, refId, label)} />
  ) : (
    <RoundButton
      glyph={Star}
      color="warningText"
      fill="warning"
      label={t("stop.unstar")}
      onPress={() => saved.forEach(({ id }) => removeFavorite(id))}
    />
  );
}
