import { LANGUAGES } from "@transit/core";
import * as v from "valibot";

import { createDeviceStore } from "./deviceStore";

export const RADIUS_CHOICES = [300, 500, 1000] as const;

export const LANGUAGE_CHOICES = ["auto", ...LANGUAGES] as const;

const settingsSchema = v.object({
  radiusM: v.picklist(RADIUS_CHOICES),
  language: v.picklist(LANGUAGE_CHOICES),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const DEFAULTS: Settings = { radiusM: 500, language: "auto" };

const salvageSchema = v.fallback(
  v.object({
    radiusM: v.fallback(settingsSchema.entries.radiusM, DEFAULTS.radiusM),
    language: v.fallback(settingsSchema.entries.language, DEFAULTS.language),
  }),
  DEFAULTS,
);

export const settingsStore = createDeviceStore("settings", DEFAULTS, (data) => ({
  value: v.parse(salvageSchema, data),
  isWhole: v.is(settingsSchema, data),
}));

const { useStore } = settingsStore;

export function useSettings(): Settings {
  return useStore((state) => state.value);
}

export function changeSettings(changes: Partial<Settings>): void {
  settingsStore.update((settings) => ({ ...settings, ...changes }));
}
