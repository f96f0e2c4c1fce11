// The browser's own API, since expo-location's web watch mixes up its ids after a prompt and goes silent.
import { isInCoverage } from "@transit/core";

import type { Fix, LocationAccess, Locator } from "./types";

// A browser forgets its last position on every reload.
const LAST_FIX_KEY = "lastFix";

const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 15_000 };

const ACCESS_BY_STATE = { granted: "precise", denied: "blocked", prompt: "unasked" } as const;

// Safari and Firefox go on reporting "prompt" after a grant for one visit.
let grantedThisVisit = false;

async function checkAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  if (state === "denied") localStorage.removeItem(LAST_FIX_KEY);
  return state === "prompt" && grantedThisVisit ? "precise" : ACCESS_BY_STATE[state];
}

function remember(fix: Fix): void {
  try {
    if (isInCoverage(fix)) localStorage.setItem(LAST_FIX_KEY, JSON.stringify(fix));
  } catch {
    // With storage full, the next visit just waits for its own fix.
  }
}

export const locator: Locator = {
  checkAccess,
  requestAccess: () =>
    new Promise((resolve) => {
      const settle = (granted: boolean) => {
        grantedThisVisit = granted;
        resolve(granted ? "precise" : "blocked");
      };
      navigator.geolocation.getCurrentPosition(
        () => settle(true),
        (error) => settle(error.code !== error.PERMISSION_DENIED),
        // Only the answer to the prompt is wanted here; the watch brings the fix.
        { maximumAge: Infinity, timeout: 1 },
      );
    }),
  async lastKnown() {
    try {
      return JSON.parse(localStorage.getItem(LAST_FIX_KEY) ?? "null");
    } catch {
      return null;
    }
  },
  watch(onFix) {
    const report = ({ coords }: GeolocationPosition) => {
      const fix = {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        atMs: Date.now(),
      };
      remember(fix);
      onFix(fix);
    };
    const id = navigator.geolocation.watchPosition(report, null, WATCH_OPTIONS);
    return () => navigator.geolocation.clearWatch(id);
  },
  openSettings: async () => false,
};
