import type { Language } from "@transit/core";

import { PROXY_URL } from "@/config/appSettings";

import { createProxyTransitApi } from "./proxyTransitApi";
import type { TransitApi } from "./types";

export function transitApiFor(language: Language): TransitApi {
  return createProxyTransitApi(PROXY_URL, language);
}
