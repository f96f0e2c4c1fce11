import { screen } from "@testing-library/react-native";

import { renderApp } from "@/testing/renderApp";
import { tap } from "@/testing/rider";

jest.mock("@/components/map/mapSupport", () => ({ CAN_SHOW_MAP: false }));

test("with no map a line opens on its stops, which lead on to a stop's whole board", async () => {
  await renderApp("/line/l-517");
  expect(screen.queryByRole("radio", { name: "Map" })).toBeNull();
  await tap(/^Herzl\/Allenby/);
  await tap("All arrivals at this stop");
  expect(screen.getAllByTestId("arrival-row")).toHaveLength(2);
});
