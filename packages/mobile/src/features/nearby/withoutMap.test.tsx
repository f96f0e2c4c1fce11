import { screen } from "@testing-library/react-native";

import { isMapMounted } from "@/components/map/testing/mapboxStandIn";
import { renderApp } from "@/testing/renderApp";
import { tap } from "@/testing/rider";

jest.mock("@/config/appSettings", () => ({ MAPBOX_TOKEN: "", HAS_BASEMAP: false }));

test("with no map at all, every stop is opened by its role and label", async () => {
  await renderApp();
  expect(isMapMounted()).toBe(false);
  const codes = { "Herzl/Allenby": 21304, "Allenby/Montefiore": 21310, "Herzl/Florentin": 21300 };
  for (const [name, code] of Object.entries(codes)) {
    await tap(new RegExp(`^${name},`));
    expect(screen).toHavePathname(`/stop/${code}`);
    await tap("Back");
  }
});
