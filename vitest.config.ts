import { fileURLToPath } from "node:url";

import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: "node", include: ["packages/{core,backend}/src/**/*.test.ts"], testTimeout: 60_000 },
      },
      {
        // Pure app logic. Whatever renders is a *.test.tsx, which Jest runs under the phone presets.
        resolve: { alias: { "@": fileURLToPath(new URL("packages/mobile/src", import.meta.url)) } },
        test: { name: "mobile", include: ["packages/mobile/src/**/*.test.ts"] },
      },
      {
        test: {
          name: "browser",
          include: ["e2e/*.test.ts"],
          globalSetup: "e2e/checkChromium.ts",
          testTimeout: 120_000,
          hookTimeout: 120_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
