import AsyncStorage from "@react-native-async-storage/async-storage";

import { CITY_A } from "@/services/transit/standInData";
import { renderApp } from "@/testing/renderApp";
import { fillIn, tap } from "@/testing/rider";
import { advanceTime } from "@/testing/time";

async function everythingStored() {
  await advanceTime(1000);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test("clearing the history leaves no searched address on the device", async () => {
  await renderApp("/search");
  await tap("Street + city", "radio");
  await fillIn("Street", "Herzl");
  await fillIn("City", CITY_A);
  await tap("Search");
  await tap("Back");
  expect(await everythingStored()).toMatch(/geocode.*Herzl/);

  await tap("Clear all");
  await tap("Clear");
  expect(await everythingStored()).not.toMatch(/geocode|displayText/);
});
