import * as v from "valibot";

import { newId } from "@/lib/newId";

import { createDeviceStore, readList } from "./deviceStore";

export const MAX_LABEL_LENGTH = 40;

const favoriteSchema = v.object({
  id: v.string(),
  kind: v.picklist(["stop", "line"]),
  refId: v.string(),
  label: v.pipe(v.string(), v.nonEmpty()),
  order: v.number(),
  createdAt: v.string(),
});

export type Favorite = v.InferOutput<typeof favoriteSchema>;

export const favoritesStore = createDeviceStore<Favorite[]>("favorites", [], (data) =>
  readList(favoriteSchema, data),
);

const { useStore } = favoritesStore;

export function useFavorites(kind: Favorite["kind"]): Favorite[] {
  const favorites = useStore((state) => state.value);
  return favorites.filter((favorite) => favorite.kind === kind).sort((a, b) => a.order - b.order);
}

function fitLabel(label: string): string {
  const letters = Array.from(label.trim());
  return letters.length > MAX_LABEL_LENGTH
    ? `${letters.slice(0, MAX_LABEL_LENGTH - 1).join("")}…`
    : letters.join("");
}

export function addFavorite(kind: Favorite["kind"], refId: string, label: string): void {
  const added = {
    id: newId(),
    kind,
    refId,
    label: fitLabel(label) || refId,
    createdAt: new Date().toISOString(),
  };
  favoritesStore.update((favorites) => {
    if (favorites.some((favorite) => favorite.kind === kind && favorite.refId === refId)) return favorites;
    const order = favorites.reduce((next, favorite) => Math.max(next, favorite.order + 1), 0);
    return [...favorites, { ...added, order }];
  });
}

export function removeFavorite(id: string): void {
  favoritesStore.update((favorites) => favorites.filter((favorite) => favorite.id !== id));
}

export function renameFavorite(id: string, label: string): void {
  favoritesStore.update((favorites) =>
    favorites.map((favorite) =>
      favorite.id === id ? { ...favorite, label: fitLabel(label) || favorite.label } : favorite,
    ),
  );
}

export function reorderFavorites(orderedIds: readonly string[]): void {
  favoritesStore.update((favorites) =>
    favorites.map((favorite) =>
      orderedIds.includes(favorite.id) ? { ...favorite, order: orderedIds.indexOf(favorite.id) } : favorite,
    ),
  );
}
