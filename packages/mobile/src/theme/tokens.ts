import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const corners = { field: 14, card: 20, sheet: 28, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** In a wide window the app stays a column of this width. */
export const COLUMN_WIDTH = 480;

export const typeScale = {
  micro: { fontSize: 11, lineHeight: 16, fontWeight: "700" },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  body: { fontSize: 15, lineHeight: 22 },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: "700" },
  rowTitle: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "800" },
  figure: { fontSize: 20, lineHeight: 24, fontWeight: "800", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

/** The padding and spacing of a screen's scrolling content. */
export const scrollContent = {
  gap: space.md,
  paddingHorizontal: space.gutter,
  paddingTop: space.xs,
  paddingBottom: space.xl,
} as const;
