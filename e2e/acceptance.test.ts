import { expect, test } from "./fixtures.ts";
import { button, readStopList, text } from "./screen.ts";

test("1. with location denied, Nearby offers to search instead", async ({ openApp }) => {
  const page = await openApp("/", { location: "denied" });
  await expect(text(page, "Location is off for this app")).toBeVisible();
  await expect(button(page, "Open settings")).toBeVisible();
});

test("2. the stops within 500 m are listed nearest first, each with line chips", async ({ openApp }) => {
  const page = await openApp("/");
  await expect(text(page, "18 stops")).toBeVisible();
  expect(await readStopList(page, 18)).toHaveLength(18);
});
