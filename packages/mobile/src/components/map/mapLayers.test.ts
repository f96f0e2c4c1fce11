import { validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { expect, test } from "vitest";

import { MAP_LAYERS } from "./mapLayers";
import { lineSource, SOURCE_IDS } from "./mapSources";

test.each(["light", "dark"])("the %s layers are valid by the style specification", (scheme) => {
  const sources = Object.fromEntries(SOURCE_IDS.map((id) => [id, { type: "geojson", data: lineSource() }]));
  expect(validateStyleMin({ version: 8, sources, layers: MAP_LAYERS[scheme] })).toEqual([]);
});

test("layers follow the order of their sources, by which a phone stacks them", () => {
  const sources = MAP_LAYERS.light.map(({ source }) => source);
  expect(sources.filter((source, index) => source !== sources[index - 1])).toEqual(SOURCE_IDS);
});
