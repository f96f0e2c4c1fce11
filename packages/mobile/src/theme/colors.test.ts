import { describe, expect, test } from "vitest";

import { darkColors, lightColors } from "./colors";

const SURFACES = ["page", "card", "sunken"];

const GROUNDS_BY_INK = {
  text: [...SURFACES, "tint", "chosen"],
  secondaryText: [...SURFACES, "tint"],
  blueText: [...SURFACES, "tint"],
  onFilled: ["filled"],
  onTint: [...SURFACES, "tint", "chosen"],
  liveText: [...SURFACES, "liveTint"],
  warningText: [...SURFACES, "warningTint"],
  errorText: [...SURFACES, "errorTint"],
};

const pairs = Object.entries(GROUNDS_BY_INK).flatMap(([ink, grounds]) =>
  grounds.map((ground) => [ink, ground]),
);

/** Relative luminance, as WCAG 2 defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((byte) => {
    const level = parseInt(byte, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const levels = [first, second].map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test("every colour for words has its grounds listed", () => {
  const inks = Object.keys(lightColors).filter((name) => /^on[A-Z]|[tT]ext$/.test(name));
  expect(Object.keys(GROUNDS_BY_INK).sort()).toEqual(inks.sort());
});

describe.each(Object.entries({ light: lightColors, dark: darkColors }))("in %s", (_scheme, colors) => {
  test.each(pairs)("%s on %s meets WCAG AA", (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
