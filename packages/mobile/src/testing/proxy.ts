import { createStandInTransit } from "@/services/transit/standInTransitApi";

/** What the app talks to. Each test gets a new one. */
export let proxy = createStandInTransit();

export function resetProxy() {
  proxy = createStandInTransit();
}

export function transitApiFor() {
  return proxy.api;
}

/** The arguments of each call to one method of `TransitApi`, in order. */
export function callsTo(method) {
  return proxy.calls.filter(({ name }) => name === method).map(({ args }) => args);
}
