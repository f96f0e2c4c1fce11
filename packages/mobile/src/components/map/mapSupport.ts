import { Platform } from "react-native";

import { HAS_BASEMAP } from "@/config/appSettings";

/** Mapbox's phone SDK needs a token to draw anything. MapLibre, in the browser, does not. */
export const CAN_SHOW_MAP = HAS_BASEMAP || Platform.OS === "web";
