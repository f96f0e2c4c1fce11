import { screen } from "@testing-library/react-native";
import { DEMO_CENTER, MINUTE_MS, movePoint } from "@transit/core";

import { areaAround } from "@/lib/gridCell";
import { sampleStop } from "@/services/transit/standInData";
import { gps, moveTo } from "@/testing/gps";
import { goOffline, goOnline } from "@/testing/phone";
import { callsTo, proxy } from "@/testing/proxy";
import { renderApp, restartApp } from "@/testing/renderApp";
import { listedStops, stopRows, tap, textsIn } from "@/testing/rider";
import { advanceTime } from "@/testing/time";

const FAILURE = "Couldn't load data";

test("a first load that fails offers a retry, and does not claim that there are no stops", async () => {
  proxy.outcome = "failure";
  await renderApp();
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(screen.queryByText(/No stops/)).toBeNull();

  proxy.outcome = "answer";
  await tap("Retry");
  expect(stopRows()).toHaveLength(3);
  expect(screen.queryByText(FAILURE)).toBeNull();
});

test("a refresh that fails keeps the stops, also across a restart", async () => {
  await renderApp();
  proxy.outcome = "failure";
  await tap("Refresh");
  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
  expect(stopRows()).toHaveLength(3);

  await restartApp();
  expect(stopRows()).toHaveLength(3);
});

test("the stops are kept for 24 h, unless the rider refreshes", async () => {
  await renderApp();
  await restartApp();
  expect(callsTo("stopsIn")).toHaveLength(1);

  proxy.stops = [sampleStop("1", 50)];
  await tap("Refresh");
  expect(listedStops()).toEqual(["Stop 1"]);

  await advanceTime(1000);
  proxy.stops = [sampleStop("2", 50)];
  jest.setSystemTime(Date.now() + 24 * 60 * MINUTE_MS);
  await restartApp();
  expect(listedStops()).toEqual(["Stop 2"]);
});

test("offline after a restart, a 60 m walk into the next cell gives new distances and the age", async () => {
  const start = movePoint(areaAround(DEMO_CENTER, 500), 0, 100);
  proxy.stops = [sampleStop("1", 0, movePoint(start, 0, 200))];
  gps.position = start;
  await renderApp();
  await goOffline();
  await advanceTime(10 * MINUTE_MS + 5000);
  await restartApp();
  await moveTo(movePoint(start, 0, 60));
  expect(textsIn(stopRows()[0])).toEqual(expect.arrayContaining(["Stop 1", "140 m"]));
  expect(screen.getByText(/10 minutes ago/)).toBeOnTheScreen();
});

test("a place never seen says so offline, and loads by itself when the connection returns", async () => {
  await goOffline();
  await renderApp();
  expect(screen.getByText(/Nothing is saved for this yet/)).toBeOnTheScreen();
  await goOnline();
  expect(stopRows()).toHaveLength(3);
});
