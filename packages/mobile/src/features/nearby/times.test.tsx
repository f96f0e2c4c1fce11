import { screen } from "@testing-library/react-native";
import { MINUTE_MS } from "@transit/core";

import { sampleStop } from "@/services/transit/standInData";
import { goOffline, leaveApp, returnToApp } from "@/testing/phone";
import { callsTo, proxy } from "@/testing/proxy";
import { renderApp, startAt } from "@/testing/renderApp";
import { spokenRows, stopRows, tap } from "@/testing/rider";
import { advanceTime } from "@/testing/time";

const FRIDAY_NIGHT = new Date("2027-01-08T21:00:00+02:00");

test("a row is one spoken sentence, with its next buses", async () => {
  await renderApp();
  expect(spokenRows()[0]).toBe(
    "Herzl/Allenby, 40 m, about 1 minute's walk, stop 21304, " +
      "line 40 in 4 minutes, live, line 18 in 12 minutes, scheduled, lines: 18, 40",
  );
});

test("all the rows' times come from one request every 30 s, with the ids sorted", async () => {
  const batch = [["s-21300", "s-21304", "s-21310"]];
  await renderApp();
  await advanceTime(29_000);
  expect(callsTo("departures")).toEqual([batch]);
  await advanceTime(2000);
  expect(callsTo("departures")).toEqual([batch, batch]);
});

test("no times are asked for from another tab or from the background", async () => {
  await renderApp();
  await leaveApp();
  await advanceTime(2 * MINUTE_MS);
  expect(callsTo("departures")).toHaveLength(1);

  await returnToApp();
  await tap("Favorites", "tab");
  await advanceTime(2 * MINUTE_MS);
  expect(callsTo("departures")).toHaveLength(2);
});

test("the list does not wait for the times", async () => {
  proxy.delayMs = 2000;
  await renderApp();
  await advanceTime(2100);
  expect(stopRows()).toHaveLength(3);
  expect(spokenRows()[0]).not.toMatch(/in \d+ minutes|not running/);
  await advanceTime(2100);
  expect(spokenRows()[0]).toContain("line 40 in 4 minutes, live");
});

test("a phone whose clock is 5 minutes fast still counts 4 minutes", async () => {
  proxy.clockSkewMs = -5 * MINUTE_MS;
  await renderApp();
  expect(spokenRows()[0]).toContain("line 40 in 4 minutes, live");
});

test("no countdown survives 10 minutes in the background and a return offline", async () => {
  await renderApp();
  await leaveApp();
  await goOffline();
  await advanceTime(10 * MINUTE_MS);
  await returnToApp();
  expect(spokenRows()[0]).not.toMatch(/live|scheduled/);
  expect(screen.getByText("Live times unavailable offline")).toBeOnTheScreen();
});

test("with the live feed down, timetable rows stay and one notice says why", async () => {
  proxy.liveStatus = "down";
  proxy.buses = proxy.buses.map((bus) => ({ ...bus, isLive: false }));
  await renderApp();
  expect(spokenRows()[0]).toContain("line 40 in 4 minutes, scheduled");
  expect(screen.getAllByText(/the live feed is down/)).toHaveLength(1);
});

test("on Shabbat the stops stay, and one notice says when service resumes", async () => {
  startAt(FRIDAY_NIGHT);
  proxy.buses = [
    { stopId: "s-21304", lineId: "l-18", inMinutes: 22 * 60 },
    { stopId: "s-21310", lineId: "l-517", inMinutes: 21 * 60 + 30 },
  ];
  await renderApp();
  expect(stopRows()).toHaveLength(3);
  expect(screen.getAllByText(/Service resumes on Saturday at \W?18:30/)).toHaveLength(1);
});

test("service is not said to have stopped while a bus leaves from a stop out of view", async () => {
  startAt(FRIDAY_NIGHT);
  proxy.stops = Array.from({ length: 20 }, (_, index) => sampleStop(`${index + 1}`, 20 * (index + 1)));
  proxy.buses = [
    { stopId: "s-1", lineId: "l-517", inMinutes: 22 * 60 },
    { stopId: "s-20", lineId: "l-517", inMinutes: 10 },
  ];
  await renderApp();
  expect(spokenRows()[0]).toMatch(/Saturday at \W?19:00/);
  expect(screen.queryByText(/Service resumes/)).toBeNull();
});

test("an expired timetable is announced", async () => {
  proxy.isExpired = true;
  await renderApp();
  expect(screen.getByText(/The timetable is out of date/)).toBeOnTheScreen();
});
