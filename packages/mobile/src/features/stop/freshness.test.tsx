import { act, screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@transit/core";

import { goOffline, goOnline, leaveApp, returnToApp } from "@/testing/phone";
import { proxy } from "@/testing/proxy";
import { renderApp } from "@/testing/renderApp";
import { textsIn } from "@/testing/rider";
import { advanceTime, settle } from "@/testing/time";

const board = () => screen.queryAllByTestId("arrival-row").map((row) => textsIn(row).slice(-2).join(" · "));

test("offline, times turn to scheduled at once and are gone when 30 s old", async () => {
  await renderApp("/stop/21304");
  await goOffline();
  expect(board()).toEqual(["4 min · scheduled", "12 min · scheduled"]);
  await advanceTime(31_000);
  expect(board()).toEqual([]);

  await goOnline();
  expect(board()).toEqual(["4 min · live", "12 min · scheduled"]);
});

test("back from the background, an old countdown is not shown while the new one loads", async () => {
  await renderApp("/stop/21304");
  await leaveApp();
  await advanceTime(10 * MINUTE_MS);
  proxy.delayMs = 2000;
  await returnToApp();
  expect(board()).toEqual([]);
  await advanceTime(2100);
  expect(board()).toEqual(["2 min · scheduled"]);
});

test("pulling the list reloads it", async () => {
  await renderApp("/stop/21304");
  proxy.buses = [{ stopId: "s-21304", lineId: "l-18", inMinutes: 0, isLive: true }];
  const [list] = screen.root.queryAll(({ props }) => props.refreshControl !== undefined);
  await act(async () => list.props.refreshControl.props.onRefresh());
  await settle();
  expect(board()).toEqual(["Now · live"]);
});
