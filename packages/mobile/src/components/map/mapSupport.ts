import { Platform } from "react-native";

import { MAPBOX_TOKEN } from "@/config/appSettings";

export const HAS_BASEMAP = MAPBOX_TOKEN !== "";

/** Mapbox's phone SDK needs a token to draw anything. MapLibre, in the browser, does not. */
export const CAN_SHOW_MAP = HAS_BASEMAP || Platform.OS === "web";
