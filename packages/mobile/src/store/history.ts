import { foldText } from "@transit/core";
import * as v from "valibot";

import { newId } from "@/lib/newId";

import { createDeviceStore, readList } from "./deviceStore";

const MAX_ENTRIES = 50;

const searchSchema = v.variant("mode", [
  v.object({ mode: v.literal("code"), query: v.object({ code: v.string() }) }),
  v.object({ mode: v.literal("line"), query: v.object({ line: v.string(), city: v.optional(v.string()) }) }),
  v.object({ mode: v.literal("street"), query: v.object({ street: v.string(), city: v.string() }) }),
]);

const entrySchema = v.intersect([
  searchSchema,
  v.object({ id: v.string(), displayText: v.string(), createdAt: v.string() }),
]);

export type Search = v.InferOutput<typeof searchSchema>;

export type SearchHistoryEntry = v.InferOutput<typeof entrySchema>;

export const historyStore = createDeviceStore<SearchHistoryEntry[]>("history", [], (data) =>
  readList(entrySchema, data),
);

const { useStore } = historyStore;

/** Newest first. */
export function useSearchHistory(): SearchHistoryEntry[] {
  return useStore((state) => state.value);
}

function identityOf({ mode, query }: Search): string {
  const { code, line, street, city }: Partial<Record<string, string>> = query;
  return [mode, code, line, street, city].map((part) => foldText(part ?? "")).join("/");
}

export function recordSearch(search: Search, displayText: string): void {
  const entry = { ...search, id: newId(), displayText, createdAt: new Date().toISOString() };
  historyStore.update((entries) =>
    [entry, ...entries.filter((earlier) => identityOf(earlier) !== identityOf(search))].slice(0, MAX_ENTRIES),
  );
}

export function forgetSearch(id: string): void {
  historyStore.update((entries) => entries.filter((entry) => entry.id !== id));
}

export function clearSearchHistory(): void {
  historyStore.update(() => []);
}
