import type { Page } from "@playwright/test";
import axe from "axe-core";

// Each is spoken as one sentence, with "4 min" said as "in 4 minutes".
const SENTENCE_ROWS = "[data-testid=stop-row], [data-testid=arrival-row], [data-testid=route-stop]";

/**
 * What axe finds under its default rules, with one of them eased. That rule runs a button's lines of text
 * together and wants the result in its name. Here the name must hold each line, or only the first in a
 * sentence row: its title, which is what voice control is told to tap.
 */
export async function axeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  return page.evaluate(async (sentenceRows) => {
    function namesItsText(control: HTMLElement): boolean {
      const lines = control.innerText.split("\n");
      const wanted = control.matches(sentenceRows) ? lines.slice(0, 1) : lines;
      return wanted.every((line) => control.ariaLabel?.includes(line));
    }
    const { violations } = await window.axe.run({ resultTypes: ["violations"], elementRef: true });
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ element }) => !(id === "label-content-name-mismatch" && namesItsText(element)))
        .map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
  }, SENTENCE_ROWS);
}

/** The texts with a word that runs sideways out of the screen, or out of any box around it. */
export function overflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function overflows(text: Node, word: RegExpExecArray): boolean {
      const range = document.createRange();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, display } = getComputedStyle(box);
        if (overflowX === "auto" || overflowX === "scroll") return false;
        const edges = box.getBoundingClientRect();
        if (display !== "contents" && (left < edges.left - 1 || right > edges.right + 1)) return true;
      }
      return false;
    }
    return [...document.querySelectorAll("#root *, [role=dialog] *")]
      .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
      .filter((text) => text.data.matchAll(/\S+/g).some((word) => overflows(text, word)))
      .map((text) => text.data);
  });
}
