import { screen, within } from "@testing-library/react-native";
import { reloadAppAsync } from "expo";
import { I18nManager, StyleSheet } from "react-native";

import { createTranslator } from "@/i18n/translator";
import { sampleLine, sampleStop } from "@/services/transit/standInData";
import { phone } from "@/testing/phone";
import { proxy } from "@/testing/proxy";
import { renderApp, restartApp } from "@/testing/renderApp";
import { fillIn, stopRows, tap } from "@/testing/rider";

const forceRTL = jest.spyOn(I18nManager, "forceRTL");

/** The direction in which an element is laid out: that of its nearest ancestor that sets one. */
function directionOf(element) {
  return element && (StyleSheet.flatten(element.props.style)?.direction ?? directionOf(element.parent));
}

const directionOfTab = (name) => directionOf(screen.getByRole("tab", { name }));

test("an English phone that chooses Hebrew is mirrored, restarts once, and stays Hebrew", async () => {
  await renderApp("/settings");
  await tap("עברית", "radio");
  expect(directionOfTab("הגדרות")).toBe("rtl");
  expect(forceRTL).toHaveBeenLastCalledWith(true);

  await restartApp();
  expect(directionOfTab("הגדרות")).toBe("rtl");
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["he", "הגדרות", "rtl"],
  ["iw", "הגדרות", "rtl"],
  ["ar", "الإعدادات", "rtl"],
  ["fa", "Settings", "ltr"],
])("a phone set to %s that chooses nothing reads %s, laid out %s", async (language, tab, direction) => {
  phone.language = language;
  await renderApp();
  expect(directionOfTab(tab)).toBe(direction);
  expect(forceRTL).toHaveBeenLastCalledWith(direction === "rtl");
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

describe.each(["he", "ar", "en"])("mixed scripts in %s", (language) => {
  const t = createTranslator(language);

  beforeEach(() => {
    phone.language = language;
    proxy.stops = [sampleStop("21304", 50, { name: "הרצל/אלנבי", lines: [sampleLine("18א")] })];
  });

  test("a name and its code cannot reorder each other, and 18א is held left-to-right", async () => {
    await renderApp();
    const row = within(stopRows()[0]);
    expect(row.getByText("הרצל/אלנבי")).toBeOnTheScreen();
    expect(row.getByText("21304")).toBeOnTheScreen();
    expect(row.getByText("\u206618א\u2069")).toBeOnTheScreen();
  });

  test("in the history, a Hebrew name comes before its code in the language's own direction", async () => {
    await renderApp("/search");
    await fillIn(t("search.codeMode"), "21304");
    await tap(t("search.submit"));
    await tap(t("common.back"));
    expect(screen.getByTestId("history-entry")).toHaveTextContent(
      language === "en" ? "\u200E\u2068הרצל/אלנבי\u2069 · 21304" : "הרצל/אלנבי · 21304",
    );
  });

  test("ranges of hours and the chart stay left-to-right", async () => {
    await renderApp("/line/l-517");
    await tap(t("line.frequency"), "radio");
    await tap(t("time.sunday"), "radio");
    expect(screen.getByTestId("bar-07")).toHaveAccessibleName(/^\u206607:00–07:59\u2069/);
    expect(screen.getByText("\u206607:00–10:00\u2069")).toBeOnTheScreen();
    expect(directionOf(screen.getByTestId("bar-07"))).toBe("ltr");
  });
});
