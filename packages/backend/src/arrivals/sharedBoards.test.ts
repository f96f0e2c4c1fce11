import { expect, test } from "vitest";

import { testTimetable } from "../timetable/testing/testTimetable.ts";
import { createSharedBoards } from "./sharedBoards.ts";
import { at } from "./testing/arrivalsApp.ts";

const timetableLeavingAt = (departure) =>
  testTimetable({ routes: [{ id: "5", calls: ["1", "2"], departures: [departure] }] });

test("a shared board follows the language, the clock, the live feed and the timetable", async () => {
  const boards = createSharedBoards();
  const request = { timetable: await timetableLeavingAt("08:10"), now: at("08:00"), lang: "he", visits: [] };
  function firstRowAfter(change) {
    const { visits, ...view } = Object.assign(request, change);
    return JSON.parse(boards(view, [view.timetable.stopByCode("1")], [visits]))[0].arrivals[0];
  }
  const live = {
    routeId: "5",
    trainNumber: null,
    startsAt: at("08:20"),
    expectedAt: at("08:23"),
    state: "live",
  };

  expect(firstRowAfter({})).toMatchObject({ operatorName: "אגד", minutesAway: 10 });
  expect(firstRowAfter({ lang: "en" }).operatorName).toBe("Egged");
  expect(firstRowAfter({ now: at("08:01") }).minutesAway).toBe(9);
  expect(firstRowAfter({ timetable: await timetableLeavingAt("08:20") }).minutesAway).toBe(19);
  expect(firstRowAfter({ visits: [live] }).minutesAway).toBe(22);
});

test("no stops make an empty list", () => {
  expect(String(createSharedBoards()({ now: 0, lang: "he" }, [], []))).toBe("[]");
});
