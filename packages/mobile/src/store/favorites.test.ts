import { beforeEach, expect, test } from "vitest";

import { createDevice, heldBy } from "./testing/device";

let app;
beforeEach(async () => {
  app = await createDevice().launch();
});

const held = () => heldBy(app.favoritesStore);

test("an item is saved once for each kind", () => {
  app.addFavorite("stop", "7", "First");
  app.addFavorite("stop", "7", "Second");
  app.addFavorite("line", "7", "Third");
  expect(held().map(({ label }) => label)).toEqual(["First", "Third"]);
});

test.each([
  ["of 40 characters stays whole", "א".repeat(40), "א".repeat(40)],
  ["of 41 is cut to 40", "א".repeat(41), `${"א".repeat(39)}…`],
  ["is never cut inside a character", "🚌".repeat(41), `${"🚌".repeat(39)}…`],
  ["that is blank becomes the id", "  ", "s-1"],
])("a label %s", (_rule, label, kept) => {
  app.addFavorite("stop", "s-1", label);
  expect(held()[0].label).toBe(kept);
});

test("a new label is trimmed, and a blank one changes nothing", () => {
  app.addFavorite("stop", "s-1", "Herzl/Allenby");
  app.renameFavorite(held()[0].id, " Home ");
  app.renameFavorite(held()[0].id, " ");
  expect(held()[0].label).toBe("Home");
});

test("a new favorite goes last, after a reorder and a removal too", () => {
  for (const name of ["a", "b", "c"]) app.addFavorite("stop", name, name);
  const [a, b, c] = held().map(({ id }) => id);
  app.reorderFavorites([c, a, b]);
  app.removeFavorite(a);
  app.addFavorite("stop", "d", "d");
  const ordered = held().toSorted((first, second) => first.order - second.order);
  expect(ordered.map(({ label }) => label)).toEqual(["c", "b", "d"]);
});
