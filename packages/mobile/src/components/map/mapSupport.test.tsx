import { render, screen } from "@testing-library/react-native";
import { DEMO_CENTER } from "@transit/core";

import { isMapMounted, sdkCalls } from "./testing/mapboxStandIn";
import { TransitMap } from "./TransitMap";

jest.mock("@/config/appSettings", () => ({ MAPBOX_TOKEN: "", HAS_BASEMAP: false }));

test("a phone with no token shows no map and never calls Mapbox", async () => {
  await render(<TransitMap frame={{ key: "home", center: DEMO_CENTER, radiusM: 500 }} label="Map" />);
  expect(screen.toJSON()).toBeNull();
  expect(isMapMounted()).toBe(false);
  expect(sdkCalls).toEqual([]);
});
