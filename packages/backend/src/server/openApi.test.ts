import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { describeApi } from "./openApi.ts";

test("openapi.json is current; `pnpm generate` rewrites it", async () => {
  const committed = readFileSync(new URL("../../openapi.json", import.meta.url), "utf8");
  expect(JSON.parse(committed)).toEqual(JSON.parse(await describeApi()));
});
