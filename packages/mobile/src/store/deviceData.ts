import { useSyncExternalStore } from "react";

import { favoritesStore } from "./favorites";
import { historyStore } from "./history";
import { settingsStore } from "./settings";

const stores = [settingsStore, favoritesStore, historyStore];

function subscribe(onChange: () => void): () => void {
  const stops = stores.map(({ useStore }) => useStore.subscribe(onChange));
  return () => stops.forEach((stop) => stop());
}

function unsavedStores() {
  return stores.filter((store) => store.useStore.getState().saveFailed);
}

export async function loadDeviceData(): Promise<void> {
  await Promise.all(stores.map((store) => store.load()));
}

export function useHasUnsavedChanges(): boolean {
  return useSyncExternalStore(subscribe, () => unsavedStores().length > 0);
}

export function retrySaving(): void {
  for (const store of unsavedStores()) void store.save();
}
