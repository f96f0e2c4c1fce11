import { screen } from "@testing-library/react-native";

import { goOffline, leaveApp, returnToApp } from "@/testing/phone";
import { callsTo, proxy } from "@/testing/proxy";
import { renderApp } from "@/testing/renderApp";
import { tap, textsIn } from "@/testing/rider";
import { advanceTime } from "@/testing/time";

const MINUTE = 60_000;

const openStop = () => renderApp("/stop/21304");
const rows = () => screen.queryAllByTestId("arrival-row").map(textsIn);

test("a row is one spoken sentence, and opens its line by way of this stop", async () => {
  await openStop();
  await tap(/^line 40 in 4 minutes, live, to .+, Kavim$/);
  expect(callsTo("route")).toEqual([["l-517", "s-21304"]]);
});

test("a phone whose clock is 5 minutes fast still counts 4 minutes", async () => {
  proxy.clockSkewMs = -5 * MINUTE;
  await openStop();
  expect(screen.getByText("4 min")).toBeOnTheScreen();
});

test("no countdown survives 10 minutes in the background and a return offline", async () => {
  await openStop();
  expect(rows()).toHaveLength(2);
  await leaveApp();
  await advanceTime(10 * MINUTE);
  await goOffline();
  await returnToApp();
  expect(rows()).toEqual([]);
  expect(screen.getByText("Live times unavailable offline")).toBeOnTheScreen();
});

test("polling stops in the background, and starts again on return", async () => {
  await openStop();
  await leaveApp();
  await advanceTime(2 * MINUTE);
  expect(callsTo("arrivals")).toHaveLength(1);
  await returnToApp();
  expect(callsTo("arrivals")).toHaveLength(2);
});

test("with the live feed down, timetable rows stay and one notice says why", async () => {
  proxy.liveStatus = "down";
  proxy.buses[0].isLive = false;
  await openStop();
  expect(rows().map((texts) => texts.at(-1))).toEqual(["scheduled", "scheduled"]);
  expect(screen.getAllByText(/the live feed is down/)).toHaveLength(1);
});

test("an empty board says when the next departure is", async () => {
  proxy.buses = [{ stopId: "s-21304", lineId: "l-18", inMinutes: 24 * 60 + 5 }];
  await openStop();
  expect(screen.getByText("Next departure on Thursday at 12:05")).toBeOnTheScreen();
});

test("a failed refresh keeps the rows, and a retry clears the message", async () => {
  await openStop();
  proxy.outcome = "failure";
  await tap("Refresh");
  expect(screen.getByText("Couldn't load data")).toBeOnTheScreen();
  expect(rows()).toHaveLength(2);
  proxy.outcome = "answer";
  await tap("Retry");
  expect(screen.queryByText("Couldn't load data")).toBeNull();
});

test.each(["999999", "abc"])("a link to stop %s says that there is none", async (code) => {
  await renderApp(`/stop/${code}`);
  expect(screen.getByText("No stop with this code")).toBeOnTheScreen();
});
