import { screen } from "@testing-library/react-native";

import { LINE_40 } from "@/services/transit/standInData";
import { goOffline, phone } from "@/testing/phone";
import { proxy } from "@/testing/proxy";
import { renderApp, restartApp, storeOnDevice } from "@/testing/renderApp";
import { tap } from "@/testing/rider";

const LINK = `/line/${LINE_40.id}`;

test("the stop that the rider came from is marked, and opens its arrivals from the list", async () => {
  await renderApp(`${LINK}?stop=s-21304`);
  await tap("Stops", "radio");
  await tap(/^Herzl\/Allenby, Your stop/);
  expect(screen.getAllByTestId("arrival-row")).toHaveLength(1);
});

test("the switch opens the opposite direction, and a line with none has no switch", async () => {
  const lines = {
    out: { ...LINE_40, id: "out", originName: "A", destinationName: "B", oppositeId: "back" },
    back: { ...LINE_40, id: "back", originName: "B", destinationName: "A", oppositeId: null },
  };
  proxy.api.line = async (id) => lines[id];
  await renderApp("/line/out");
  await tap("Switch direction");
  expect(screen.getByText("B → A")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Switch direction" })).toBeNull();
});

test("in Hebrew the arrow points left", async () => {
  phone.language = "he";
  await renderApp(LINK);
  expect(
    screen.getByText(new RegExp(`${LINE_40.originName}.*←.*${LINE_40.destinationName}`)),
  ).toBeOnTheScreen();
});

test("a line saved under another variant's id is starred, and can be unstarred", async () => {
  proxy.api.line = async () => LINE_40;
  await storeOnDevice("favorites", [
    { id: "1", kind: "line", refId: "l-variant", label: "Work", order: 0, createdAt: "2027-01-01T00:00:00Z" },
  ]);
  await renderApp(LINK);
  await tap("Remove from favorites");
  expect(screen.getByRole("button", { name: "Add to favorites" })).toBeOnTheScreen();
});

test("a line seen by way of one stop opens offline without it, with its age", async () => {
  await renderApp(`${LINK}?stop=s-21304`);
  await goOffline();
  await restartApp(LINK);
  await tap("Stops", "radio");
  expect(screen.getAllByTestId("route-stop")).toHaveLength(9);
  expect(screen.getByText(/^Saved data, updated/)).toBeOnTheScreen();
});

test("a day with no departures says so", async () => {
  await renderApp(LINK);
  await tap("Frequency", "radio");
  await tap("Saturday", "radio");
  expect(screen.getByText("No service on this day")).toBeOnTheScreen();
});

test("a line that the timetable lacks is no longer served", async () => {
  await renderApp("/line/l-gone");
  expect(screen.getByText("No longer served")).toBeOnTheScreen();
});
