import { DEMO_CENTER, metresBetween, movePoint } from "@transit/core";

import { expect, test } from "./fixtures.ts";
import { countFeatures, dragMap, drawnStops, idleMap, tapStop } from "./map.ts";
import { fixAt } from "./phone.ts";
import { button, heading, rows, text } from "./screen.ts";

test("each of two facing pins opens its own stop", async ({ openApp }) => {
  const page = await openApp("/");
  for (const code of ["21304", "21305"]) {
    await tapStop(page, `s-${code}`);
    await expect(page).toHaveURL(`/stop/${code}`);
    await button(page, "Back").click();
    await expect(heading(page, "Nearby stops")).toBeVisible();
  }
});

test("Search this area measures from a pin at the map's centre, until the rider goes back", async ({
  openApp,
}) => {
  const page = await openApp("/");
  const nearest = rows(page, "stop-row").first();
  await expect(nearest).toContainText("21304");
  await expect(button(page, "Search this area")).toBeHidden();

  await dragMap(page, -100, 40);
  await expect(nearest).toContainText("21304");
  await button(page, "Search this area").click();
  await expect(heading(page, "Within 500 m of the pin")).toBeVisible();
  await expect(nearest).not.toContainText(/2130[45]/);
  await expect.poll(() => countFeatures(page, "marker")).toBe(1);

  await button(page, "Back to my location").click();
  await expect(heading(page, "Within 500 m")).toBeVisible();
  await expect(nearest).toContainText("21304");
});

test("Find my line leaves only that line's stops, and draws its path", async ({ openApp }) => {
  const page = await openApp("/");
  await button(page, "Find my line").click();
  await button(page.getByRole("dialog"), /^line \W?40\W? to Ramat Gan/).click();
  await expect(rows(page, "stop-row")).toHaveText([/21304/, /21302/]);
  await expect.poll(() => countFeatures(page, "route")).toBe(1);
  await expect
    .poll(async () => (await drawnStops(page)).map(({ id }) => id).sort())
    .toEqual(["s-21302", "s-21304"]);
});

test("requests never leave the proxy, and are the same from anywhere in a grid cell", async ({
  openApp,
  demo,
}) => {
  async function placesSentFrom(location) {
    const requests = [];
    const page = await openApp("/", {
      location,
      prepare: (blank) => blank.context().on("request", (request) => requests.push(request)),
    });
    await expect(text(rows(page, "stop-row"), "scheduled")).toBeVisible();
    await expect.poll(() => countFeatures(page, "streets")).toBeGreaterThan(0);

    const sent = [];
    for (const request of requests.filter((each) => !/^(data|blob):/.test(each.url()))) {
      const { origin, searchParams } = new URL(request.url());
      expect(origin).toBe(demo.url);
      expect(request.method()).toBe("GET");
      const whole = request.url() + JSON.stringify(request.headers());
      for (const degrees of [location.lat, location.lon]) expect(whole).not.toContain(degrees.toFixed(4));
      if (searchParams.has("lat")) sent.push(`${searchParams.get("lat")},${searchParams.get("lon")}`);
    }
    return new Set(sent);
  }
  const [here, there] = [
    { lat: 32.06291, lon: 34.77192 },
    { lat: 32.06413, lon: 34.77014 },
  ];
  expect(metresBetween(here, there)).toBeGreaterThan(150);

  const sentFromHere = await placesSentFrom(here);
  expect(sentFromHere.size).toBe(1);
  expect(await placesSentFrom(there)).toEqual(sentFromHere);
});

test("distances follow a walking rider, with no new request for stops inside the cell", async ({
  openApp,
}) => {
  const page = await openApp("/");
  await expect(rows(page, "stop-row").first()).toContainText("21304");
  await idleMap(page);
  const paths = [];
  page.on("request", (request) => paths.push(new URL(request.url()).pathname));

  await page.context().setGeolocation(fixAt(movePoint(DEMO_CENTER, 0, 100)));
  await expect(text(rows(page, "stop-row").filter({ hasText: "21304" }), "100 m")).toBeVisible();
  expect(paths).not.toContain("/stops");
});
