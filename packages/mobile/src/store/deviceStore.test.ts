import { expect, test } from "vitest";

import version1 from "./fixtures/deviceDataV1.json";
import { createDevice, heldBy, writesDone } from "./testing/device";

const saved = version1.favorites.data;
const savedRefs = saved.map(({ refId }) => refId);
const favorites = JSON.stringify(version1.favorites);

const refsOf = (app) => heldBy(app.favoritesStore).map(({ refId }) => refId);
const saveFailed = (app) => app.favoritesStore.useStore.getState().saveFailed;

test("a change made while the stored value loads is added to it", async () => {
  const device = createDevice({ favorites });
  const app = await device.start();
  const loading = app.loadDeviceData();
  app.addFavorite("stop", "s-1", "Work");
  await loading;
  expect(refsOf(app)).toEqual([...savedRefs, "s-1"]);

  await writesDone();
  expect(refsOf(await device.launch())).toEqual([...savedRefs, "s-1"]);
});

test("a change made before loading starts survives it, on a full disk too", async () => {
  const device = createDevice({ favorites });
  device.faults.canWrite = () => false;
  const app = await device.start();
  app.addFavorite("stop", "s-1", "Work");
  await app.loadDeviceData();
  expect(refsOf(app)).toEqual([...savedRefs, "s-1"]);
});

test("after a failed read nothing is overwritten, and a retry joins the change to what was stored", async () => {
  const device = createDevice({ favorites });
  device.faults.canRead = false;
  const app = await device.launch();
  app.addFavorite("stop", "s-1", "Work");
  await writesDone();
  expect(saveFailed(app)).toBe(true);
  expect(device.disk.get("favorites")).toBe(favorites);

  device.faults.canRead = true;
  app.retrySaving();
  await writesDone();
  expect(saveFailed(app)).toBe(false);
  expect(refsOf(await device.launch())).toEqual([...savedRefs, "s-1"]);
});

test("a full disk is reported, keeps the change on screen, and a retry saves it", async () => {
  const device = createDevice({ favorites });
  const app = await device.launch();
  device.faults.canWrite = () => false;
  app.addFavorite("stop", "s-1", "Work");
  await writesDone();
  expect(saveFailed(app)).toBe(true);
  expect(refsOf(app)).toEqual([...savedRefs, "s-1"]);

  device.faults.canWrite = () => true;
  app.retrySaving();
  await writesDone();
  expect(saveFailed(app)).toBe(false);
  expect(refsOf(await device.launch())).toEqual([...savedRefs, "s-1"]);
});

test("one damaged entry costs only itself, and the original is kept aside once", async () => {
  const damaged = JSON.stringify({ version: 1, data: [saved[0], { kind: "stop" }, null, ...saved.slice(1)] });
  const device = createDevice({ favorites: damaged });
  const app = await device.launch();
  expect(refsOf(app)).toEqual(savedRefs);

  app.addFavorite("stop", "s-1", "Work");
  app.addFavorite("stop", "s-2", "Gym");
  await writesDone();
  expect(device.keptAside()).toEqual([damaged]);
});

test.each([
  ["cut short", favorites.slice(0, 80)],
  ["of a newer version", JSON.stringify({ version: 2, data: saved })],
  ["of another shape", JSON.stringify({ version: 1, data: { stops: saved } })],
])("a value that is %s is left alone until a change, then kept aside", async (_kind, text) => {
  const device = createDevice({ favorites: text });
  const app = await device.launch();
  expect([...device.disk]).toEqual([["favorites", text]]);

  app.addFavorite("stop", "s-1", "Work");
  await writesDone();
  expect(device.keptAside()).toEqual([text]);
  expect(refsOf(await device.launch())).toEqual(["s-1"]);
});

test("an unreadable value that cannot be kept aside is not overwritten", async () => {
  const device = createDevice({ favorites: "{" });
  device.faults.canWrite = (key) => key === "favorites";
  const app = await device.launch();
  app.addFavorite("stop", "s-1", "Work");
  await writesDone();
  expect(saveFailed(app)).toBe(true);
  expect(device.disk.get("favorites")).toBe("{");
});
