import { expect, test } from "vitest";

// Never edit this file: it stands for what is on riders' phones. A new format adds a fixture beside it.
import version1 from "./fixtures/deviceDataV1.json";
import { createDevice, heldBy, writesDone } from "./testing/device";

const stored = Object.fromEntries(
  Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]),
);

test("version 1 device data opens whole, and saving it sets nothing aside", async () => {
  const device = createDevice(stored);
  const app = await device.launch();
  const stores = { settings: app.settingsStore, favorites: app.favoritesStore, history: app.historyStore };

  for (const [key, store] of Object.entries(stores)) {
    expect(heldBy(store)).toMatchObject(version1[key].data);
    await store.save();
  }
  expect(device.keptAside()).toEqual([]);
});

test("a fresh install has the defaults, and stores each kind of data under one versioned key", async () => {
  const device = createDevice();
  const app = await device.launch();
  expect(heldBy(app.settingsStore)).toEqual({ radiusM: 500, language: "auto" });

  app.changeSettings({ radiusM: 300 });
  app.addFavorite("stop", "s-21304", "Home");
  app.recordSearch({ mode: "code", query: { code: "21304" } }, "21304");
  await writesDone();

  const versions = Object.fromEntries([...device.disk].map(([key, text]) => [key, JSON.parse(text).version]));
  expect(versions).toEqual({ settings: 1, favorites: 1, history: 1 });
});

test("one damaged setting leaves the other as it was", async () => {
  const settings = JSON.stringify({ version: 1, data: { radiusM: "far", language: "he" } });
  const app = await createDevice({ settings }).launch();
  expect(heldBy(app.settingsStore)).toEqual({ radiusM: 500, language: "he" });
});
