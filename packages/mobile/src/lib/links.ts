import { router } from "expo-router";

const STOP_ID_PREFIX = "s-";

export function codeOfStop(stopId: string): string {
  return stopId.slice(STOP_ID_PREFIX.length);
}

export function openStop(stopId: string): void {
  router.push({ pathname: "/stop/[code]", params: { code: codeOfStop(stopId) } });
}

/** With a stop, the line opens on a variant that calls there and highlights it. */
export function openLine(lineId: string, stopId?: string): void {
  router.push({ pathname: "/line/[id]", params: stopId ? { id: lineId, stop: stopId } : { id: lineId } });
}
