import type { TextStyle } from "react-native";

import type { FontScale } from "@candleday/domain/settings/settings";

export const SERIF_FONT = "Lora_600SemiBold";

export const FONT_MULTIPLIERS: Record<FontScale, number> = { s: 0.9, m: 1, l: 1.15, xl: 1.3 };

const TEXT_VARIANTS = {
  screenTitle: { fontFamily: SERIF_FONT, fontSize: 32, lineHeight: 40 },
  countLarge: { fontFamily: SERIF_FONT, fontSize: 28, lineHeight: 34 },
  cardTitle: { fontFamily: SERIF_FONT, fontSize: 24, lineHeight: 30 },
  count: { fontFamily: SERIF_FONT, fontSize: 21, lineHeight: 26 },
  wish: { fontFamily: SERIF_FONT, fontSize: 17, lineHeight: 26 },
  header: { fontSize: 17, lineHeight: 22 },
  headerStrong: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "500" },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  badge: { fontSize: 10, lineHeight: 15, fontWeight: "700" },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export type TextStyles = Record<TextVariant, TextStyle>;

/** The only place where the font scale applies. The system's text size multiplies on top. */
export function scaleTextStyles(fontMultiplier: number): TextStyles {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, style]) => [
    variant,
    {
      ...style,
      fontSize: style.fontSize * fontMultiplier,
      lineHeight: style.lineHeight * fontMultiplier,
    },
  ]);
  return Object.fromEntries(entries);
}

const LONG_TITLE_LENGTH = 30;

/** A long title takes a smaller variant, so that it does not fill the screen. */
export function isLongTitle(title: string): boolean {
  return title.length > LONG_TITLE_LENGTH;
}
