import { screen } from "@testing-library/react-native";
import { DEMO_CENTER } from "@transit/core";

import { drawnFeatures, drawnStopIds, pressStop } from "@/components/map/testing/mapboxStandIn";
import { CITY_A, CITY_B } from "@/services/transit/standInData";
import { gps } from "@/testing/gps";
import { goOffline } from "@/testing/phone";
import { callsTo, proxy } from "@/testing/proxy";
import { renderApp, restartApp, storeOnDevice } from "@/testing/renderApp";
import { fillIn, listedStops, press, stopRows, tap, textsIn } from "@/testing/rider";
import { advanceTime, settle } from "@/testing/time";

const textsOfRows = (testID) => screen.queryAllByTestId(testID).map(textsIn);
const including = (...texts) => expect.arrayContaining(texts);

async function searchForStop(code) {
  await fillIn("Stop code", code);
  await tap("Search");
}

test("1. Location denied: the banner's Search instead opens Search", async () => {
  gps.permission = "denied";
  await renderApp();
  expect(screen.getByText("Location is off for this app")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();

  await tap("Search instead");
  expect(screen.getByRole("tab", { name: "Search" })).toBeSelected();
  expect(screen.getByRole("radio", { name: "Stop code" })).toBeOnTheScreen();
});

test("2. Nearby stops: those within 500 m are listed nearest first, each with line chips", async () => {
  await renderApp();
  expect(textsOfRows("stop-row")).toEqual([
    including("Herzl/Allenby", "21304", "40 m", "18", "40"),
    including("Allenby/Montefiore", "21310", "260 m", "40"),
    including("Herzl/Florentin", "21300", "320 m", "40"),
  ]);
});

test("3. Stop code search: 21304 opens its stop, and the history has one entry", async () => {
  await renderApp("/search");
  await searchForStop("21304");
  expect(screen).toHavePathname("/stop/21304");
  expect(screen.getByRole("heading", { name: "Herzl/Allenby" })).toBeOnTheScreen();

  await tap("Back");
  expect(textsOfRows("history-entry")).toEqual([["Herzl/Allenby · 21304"]]);
});

test("4. Live and scheduled badges: 4 min live, 12 min scheduled, and a reload after 30 s", async () => {
  await renderApp("/stop/21304");
  expect(textsOfRows("arrival-row")).toEqual([including("4 min", "live"), including("12 min", "scheduled")]);

  proxy.buses = [{ stopId: "s-21304", lineId: "l-18", inMinutes: 7, isLive: true }];
  await advanceTime(29_000);
  expect(callsTo("arrivals")).toHaveLength(1);
  await advanceTime(2000);
  expect(textsOfRows("arrival-row")).toEqual([including("7 min", "live")]);
});

test("5. City divider and planned times: one divider, before stop 6, and the offsets' differences", async () => {
  await renderApp("/line/l-517");
  await tap("Stops", "radio");
  const texts = textsIn(screen.root);
  const divider = texts.indexOf(`Entering ${CITY_B}`);
  expect(screen.getAllByText(/^Entering/)).toHaveLength(1);
  expect(divider).toBeGreaterThan(texts.indexOf("Dizengoff Center"));
  expect(divider).toBeLessThan(texts.indexOf("Diamond Exchange"));

  const offsets = [2, 5, 6, 10, 17, 22, 28, 36];
  const differences = [2, 3, 1, 4, 7, 5, 6, 8];
  expect(textsOfRows("route-stop").slice(1)).toEqual(
    differences.map((minutes, index) => including(`+${minutes} min`, `${offsets[index]} min`)),
  );
});

test("6. Frequency chart: Sunday's 07 bar is 6, with a headway of 10 min", async () => {
  await renderApp("/line/l-517");
  await tap("Frequency", "radio");
  expect(screen.getByText("No service on this day")).toBeOnTheScreen();

  await tap("Sunday", "radio");
  expect(textsIn(screen.getByTestId("bar-07"))).toContain("6");
  expect(screen.getByText(/\b10 min/)).toBeOnTheScreen();
});

test("7. Stop on the route map: a dot opens a sheet with that line's next arrivals", async () => {
  await renderApp("/line/l-517");
  await tap("Map", "radio");
  expect(drawnStopIds()).toHaveLength(9);

  await pressStop("s-21304");
  await settle();
  expect(screen.getByRole("heading", { name: "Herzl/Allenby" })).toBeOnTheScreen();
  expect(textsOfRows("arrival-row")).toEqual([including("40", "4 min", "live")]);
});

test("8. Favorites: a stop and a line appear in their sections, survive a restart, and unstar", async () => {
  await renderApp("/stop/21304");
  await tap("Add to favorites");
  await press(screen.getAllByTestId("arrival-row")[0]);
  await tap("Add to favorites");

  await restartApp("/favorites");
  const expected = ["Stops", "Herzl/Allenby", "Lines", `line 40 → ${CITY_B}`];
  expect(textsIn(screen.root).filter((text) => expected.includes(text))).toEqual(expected);

  for (const row of ["favorite-stop", "favorite-line"]) {
    await press(screen.getByTestId(row));
    await tap("Remove from favorites");
    await tap("Back");
  }
  expect(screen.getByText("Tap the star on a stop or line to save it here.")).toBeOnTheScreen();
});

test("9. Street search: Herzl gives a pin and its stops, and an unknown street says so", async () => {
  await renderApp("/search");
  await tap("Street + city", "radio");
  await fillIn("Street", "Herzl");
  await fillIn("City", "Tel");
  await tap(CITY_A);
  await tap("Search");
  expect(drawnFeatures("marker").map(({ geometry }) => geometry.coordinates)).toEqual([
    [DEMO_CENTER.lon, DEMO_CENTER.lat],
  ]);
  expect(listedStops()).toEqual(["Herzl/Allenby", "Allenby/Montefiore", "Herzl/Florentin"]);
  expect(drawnStopIds()).toHaveLength(stopRows().length);

  await tap("Back");
  await fillIn("Street", "Nowhere");
  await tap("Search");
  expect(screen.getByText(`Address not found in ${CITY_A}`)).toBeOnTheScreen();
});

test("10. Offline: a stop seen earlier opens from Favorites, with the banner and no live times", async () => {
  await renderApp("/stop/21304");
  await tap("Add to favorites");
  await goOffline();
  await advanceTime(60_000);

  await restartApp("/favorites");
  await press(screen.getByTestId("favorite-stop"));
  expect(screen.getByText("No connection")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Herzl/Allenby" })).toBeOnTheScreen();
  expect(screen.getByText(/1 minute ago/)).toBeOnTheScreen();
  expect(screen.getByText("Live times unavailable offline")).toBeOnTheScreen();
  expect(textsOfRows("arrival-row")).toEqual([]);
});

test("11. History cap and clearing: 50 stay with the oldest dropped, and Clear all empties it", async () => {
  const earlier = Array.from({ length: 50 }, (_, index) => ({
    id: `entry-${index}`,
    mode: "code",
    query: { code: `${index + 1}` },
    displayText: `Stop ${index + 1}`,
    createdAt: new Date(Date.now() - index * 1000).toISOString(),
  }));
  await storeOnDevice("history", earlier);
  await renderApp("/search");
  await searchForStop("21304");
  await tap("Back");
  expect(textsOfRows("history-entry").flat()).toEqual([
    "Herzl/Allenby · 21304",
    ...earlier.slice(0, 49).map(({ displayText }) => displayText),
  ]);

  await tap("Clear all");
  expect(screen.getAllByTestId("history-entry", { includeHiddenElements: true })).toHaveLength(50);
  await tap("Clear");
  expect(textsOfRows("history-entry")).toEqual([]);
  await restartApp("/search");
  expect(textsOfRows("history-entry")).toEqual([]);
});
