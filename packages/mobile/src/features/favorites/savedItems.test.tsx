import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { sampleStop } from "@/services/transit/standInData";
import { proxy } from "@/testing/proxy";
import { renderApp, restartApp, storeOnDevice } from "@/testing/renderApp";
import { fillIn, press, tap, textsIn } from "@/testing/rider";
import { advanceTime } from "@/testing/time";

const GONE = "No longer served";

const favorite = (kind, refId, label, order = 0) => ({
  id: refId,
  kind,
  refId,
  label,
  order,
  createdAt: "2027-01-01T08:00:00Z",
});

const HOME = favorite("stop", "s-21304", "Home");
const WORK = favorite("stop", "s-26010", "Work", 1);

const stopLabels = () => screen.queryAllByTestId("favorite-stop").map((row) => textsIn(row)[0]);

async function openFavorites(...favorites) {
  await storeOnDevice("favorites", favorites);
  await renderApp("/favorites");
}

test("a saved stop and line still open after a new timetable, with its names", async () => {
  await openFavorites(HOME, favorite("line", "l-517", "To work"));
  await advanceTime(1000);
  proxy.importedAt = "2027-01-06T03:00:00Z";
  proxy.stops = [sampleStop("21304", 60, { name: "Allenby Station" })];
  await restartApp("/favorites");

  await press(screen.getByTestId("favorite-stop"));
  expect(screen.getByRole("heading", { name: "Allenby Station" })).toBeOnTheScreen();
  await tap("Back");
  await press(screen.getByTestId("favorite-line"));
  expect(screen).toHavePathname("/line/l-517");
  expect(screen.getByRole("button", { name: "Remove from favorites" })).toBeOnTheScreen();
});

test("what no longer exists is marked, and can be removed", async () => {
  await openFavorites(HOME, favorite("stop", "s-9", "Old flat", 1), favorite("line", "l-9", "Old line"));
  expect(screen.getAllByText(GONE)).toHaveLength(2);
  await tap("Edit Old flat");
  await press(screen.getAllByRole("button", { name: "Remove" }).at(-1));
  expect(stopLabels()).toEqual(["Home"]);
});

test("a failed request does not pass for a stop that is gone", async () => {
  proxy.outcome = "failure";
  await openFavorites(HOME);
  expect(stopLabels()).toEqual(["Home"]);
  expect(screen.queryByText(GONE)).toBeNull();
});

test("a new label and a new order survive a restart", async () => {
  await openFavorites(HOME, WORK);
  await tap("Edit Work");
  await fillIn("Label", " Office ");
  await tap("Move up");
  await tap("Save");
  await restartApp("/favorites");
  expect(stopLabels()).toEqual(["Office", "Home"]);
});

test("a save that fails is shown, and a retry stores the change", async () => {
  await renderApp("/stop/21304");
  await advanceTime(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("The disk is full"));
  await tap("Add to favorites");
  await tap(/Couldn't save your changes/);
  await restartApp("/favorites");
  expect(stopLabels()).toEqual(["Herzl/Allenby"]);
});
