import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { CLOCK_TICK_MS } from "./countdown";

function subscribe(onTick: () => void): () => void {
  // Checked each second so that a tick is seen promptly; only a new tick renders.
  const timer = setInterval(onTick, 1000);
  const resume = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    resume.remove();
  };
}

function currentTick(): number {
  return Math.floor(Date.now() / CLOCK_TICK_MS) * CLOCK_TICK_MS;
}

/** The phone's clock, rounded down to a tick, and current as soon as the app resumes. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, currentTick);
}
