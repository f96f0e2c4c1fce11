import path from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { favoritesStore } from "@/store/favorites";
import { historyStore } from "@/store/history";
import { settingsStore } from "@/store/settings";

import { resetGps } from "./gps";
import { resetPhone } from "./phone";
import { resetProxy } from "./proxy";
import { advanceTime, settle } from "./time";

// The router's testing library swaps in Reanimated's mock, on which the sortable lists crash.
jest.dontMock("react-native-reanimated");

// Reanimated warns of the native view tags that Jest lacks, and of how the sortable lists call its hooks.
const { configureReanimatedLogger, ReanimatedLogLevel } = jest.requireActual("react-native-reanimated");
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const ROUTES = path.join(__dirname, "../../app");

const WEDNESDAY_NOON = new Date("2027-01-06T12:00:00+02:00");

/** Restarts the clock, and the proxy's buses with it. */
export function startAt(now: Date) {
  jest.useFakeTimers({ now });
  resetProxy();
}

beforeEach(async () => {
  startAt(WEDNESDAY_NOON);
  resetPhone();
  resetGps();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

/** Starts the real app with nothing in memory: it knows only what the device has stored. */
export async function renderApp(initialUrl = "/") {
  for (const { useStore } of [favoritesStore, historyStore, settingsStore]) {
    useStore.setState(useStore.getInitialState());
  }
  focusManager.setFocused(undefined);
  await renderRouter(ROUTES, { initialUrl });
  await settle();
}

/** Closes the app, after the moment that it takes to save its answers, and opens it again. */
export async function restartApp(initialUrl = "/") {
  await advanceTime(1000);
  await screen.unmount();
  await renderApp(initialUrl);
}

/** Puts a value on the device as an earlier run would have left it. */
export function storeOnDevice(key: string, data: unknown) {
  return AsyncStorage.setItem(key, JSON.stringify({ version: 1, data }));
}
