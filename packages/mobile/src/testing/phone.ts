import { AppState } from "react-native";

import { happen } from "./time";

const connectionListeners = new Set();
const appStateListeners = new Set();

export const phone = { isConnected: true, language: "en" };

export function resetPhone() {
  Object.assign(phone, { isConnected: true, language: "en" });
  AppState.currentState = "active";
  AppState.addEventListener = (type, listener) => {
    if (type === "change") appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    connectionListeners.add(listener);
    listener(phone);
    return () => connectionListeners.delete(listener);
  },
};

export const localization = { useLocales: () => [{ languageCode: phone.language }] };

function connect(isConnected: boolean) {
  phone.isConnected = isConnected;
  return happen(() => connectionListeners.forEach((listener) => listener(phone)));
}

function enter(state) {
  AppState.currentState = state;
  return happen(() => appStateListeners.forEach((listener) => listener(state)));
}

export const goOffline = () => connect(false);
export const goOnline = () => connect(true);
export const leaveApp = () => enter("background");
export const returnToApp = () => enter("active");
