// Every native module that the app reads is answered by the stand-ins beside this file.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./phone").netInfo);
jest.mock("expo-localization", () => require("./phone").localization);
jest.mock("expo-location", () => require("./gps").expoLocation);
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

jest.mock("@/config/appSettings", () => ({ PROXY_URL: "", MAPBOX_TOKEN: "pk.test", HAS_BASEMAP: true }));
jest.mock("@/services/transit", () => ({ transitApiFor: require("./proxy").transitApiFor }));
