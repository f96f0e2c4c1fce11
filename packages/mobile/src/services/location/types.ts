import type { Point } from "@transit/core";

export type Fix = Point & { accuracyM: number; atMs: number };

/** "denied" can be asked again; "blocked" can be changed only in the system's settings. */
export type LocationAccess = "unasked" | "denied" | "blocked" | "servicesOff" | "coarse" | "precise";

export type Locator = {
  /** Never prompts. */
  checkAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  lastKnown(): Promise<Fix | null>;
  /** Reports fixes until the returned function is called. */
  watch(onFix: (fix: Fix) => void): () => void;
  /** False where the platform cannot open them, as in a browser. */
  openSettings(access: LocationAccess): Promise<boolean>;
};
