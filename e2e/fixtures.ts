// oxlint-disable no-empty-pattern -- Vitest reads what a fixture needs from its first parameter's pattern.
import { expect as baseExpect, type Browser, type Page } from "@playwright/test";
import { startSandbox } from "@transit/backend/cli/startSandbox";
import { DEMO_CENTER } from "@transit/core";
import { test as baseTest } from "vitest";

import { CHROMIUM_PATH, launchChromium, NO_CHROMIUM } from "./chromium.ts";
import { newPhone, type PhoneOptions } from "./phone.ts";

/** The proxy's clock stands still here, when the demo's next two buses at 21304 are 4 and 12 minutes away. */
export const NOW_MS = Date.parse("2027-01-09T12:23:00+02:00");

// Only a failing test waits this long.
const PATIENCE_MS = 30_000;

export const expect = baseExpect.configure({ timeout: PATIENCE_MS });

interface AppOptions extends Partial<PhoneOptions> {
  /** Runs before the app loads. */
  prepare?: (page: Page) => unknown;
}

/** Opens a path of the app on a fresh install, by default in English at Herzl/Allenby. */
export type OpenApp = (path: string, options?: AppOptions) => Promise<Page>;

type Fixtures = { browser: Browser; demo: Awaited<ReturnType<typeof startSandbox>>; openApp: OpenApp };

export const test = baseTest.extend<Fixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchChromium();
      await provide(browser);
      await browser.close();
    },
    { scope: "file" },
  ],
  demo: [
    async ({}, provide) => {
      const demo = await startSandbox({ now: () => NOW_MS, rateLimit: 0 });
      demo.siri.scripts.set("21304", [{ at: NOW_MS + 4 * 60_000 }]);
      await provide(demo);
      await demo.close();
    },
    { scope: "file" },
  ],
  async openApp({ browser, demo }, provide) {
    const pages: Page[] = [];
    const crashes: Error[] = [];
    await provide(async (path, { prepare, ...options } = {}) => {
      const page = await newPhone(browser, demo.url, { location: DEMO_CENTER, ...options });
      pages.push(page);
      page.context().setDefaultTimeout(PATIENCE_MS);
      page.context().on("weberror", (crash) => crashes.push(crash.error()));
      await page.clock.install({ time: NOW_MS });
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },
});

if (!CHROMIUM_PATH) baseTest.beforeEach(({ skip }) => skip(NO_CHROMIUM));
