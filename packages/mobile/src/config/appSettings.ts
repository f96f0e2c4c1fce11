import Constants from "expo-constants";

type Extra = { proxyUrl?: string; mapboxToken?: string };

const extra: Extra = Constants.expoConfig?.extra ?? {};

/** Empty in a browser build that is served by the proxy itself. */
export const PROXY_URL = extra.proxyUrl ?? "";

export const MAPBOX_TOKEN = extra.mapboxToken ?? "";

export const HAS_BASEMAP = MAPBOX_TOKEN !== "";
