// Finds things as a rider does. Screens behind the current one stay in the page, so only what shows counts.
import type { Locator, Page } from "@playwright/test";

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole("button", { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole("tab", { name, exact: true });
export const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole("textbox", { name, exact: true });

export function text(scope: Scope, words: string | RegExp): Locator {
  return scope.getByText(words).filter({ visible: true }).first();
}

export function rows(scope: Scope, testId: string): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

/** Every row of the stop list, which holds only those near the screen until it is scrolled. */
export async function readStopList(page: Page, count: number): Promise<string[]> {
  const texts = new Map<string, string>();
  while (texts.size < count) {
    const mounted = rows(page, "stop-row");
    await mounted.last().scrollIntoViewIfNeeded();
    for (const row of await mounted.allInnerTexts()) texts.set(/\b\d{5}\b/.exec(row)![0], row);
  }
  return [...texts.values()];
}
