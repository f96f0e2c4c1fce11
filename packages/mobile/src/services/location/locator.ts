import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import type { Fix, LocationAccess, Locator } from "./types";

// Left to itself Android reports only every 50 m or more.
const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 5, timeInterval: 2000 };

async function accessFrom(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // First, because iOS reports every app as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return "unasked";
  if (!permission.granted) return permission.canAskAgain ? "denied" : "blocked";
  return permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced"
    ? "coarse"
    : "precise";
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy ?? 0, atMs: timestamp };
}

export const locator: Locator = {
  checkAccess: async () => accessFrom(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => accessFrom(await Location.requestForegroundPermissionsAsync()),
  lastKnown: () =>
    Location.getLastKnownPositionAsync().then(
      (last) => last && toFix(last),
      () => null,
    ),
  watch(onFix) {
    // A watch that cannot start gives no fix, which the rider is told about like any other silence.
    const started = Location.watchPositionAsync(WATCH_OPTIONS, (position) => onFix(toFix(position))).catch(
      () => null,
    );
    return () => void started.then((subscription) => subscription?.remove());
  },
  openSettings(access) {
    const opening =
      access === "servicesOff" && Platform.OS === "android"
        ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
        : Linking.openSettings();
    return opening.then(
      () => true,
      () => false,
    );
  },
};
