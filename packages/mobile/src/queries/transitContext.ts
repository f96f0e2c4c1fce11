import { createContext, use } from "react";

import type { TransitApi } from "@/services/transit/types";

export const TransitApiContext = createContext<TransitApi | null>(null);

export function useTransitApi(): TransitApi {
  const api = use(TransitApiContext);
  if (!api) throw new Error("useTransitApi needs a TransitApiContext above it");
  return api;
}
