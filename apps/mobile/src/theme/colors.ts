export const LIGHT_COLORS = {
  background: "#f5f5f4",
  card: "#ffffff",
  muted: "#e7e5e4",
  outline: "#e7e5e4",
  /** The raised segment of a segmented control. */
  raised: "#ffffff",
  foreground: "#1c1917",
  onForeground: "#ffffff",
  mutedForeground: "#57534e",
  /** Placeholders, chevrons and empty checkboxes. */
  subtleForeground: "#78716c",
  accent: "#b45309",
  accentMuted: "#fef3c7",
  /** Switches, dots and focus rings; never text. */
  accentFill: "#d97706",
  danger: "#b91c1c",
  dangerMuted: "#fee2e2",
  dangerFill: "#dc2626",
  onFill: "#ffffff",
  success: "#15803d",
  successMuted: "#dcfce7",
  todayStart: "#fde68a",
  todayMiddle: "#fbbf24",
  todayEnd: "#f59e0b",
  todaySurface: "#fffbeb",
  onToday: "#1c1917",
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#0c0a09",
  card: "#1c1917",
  muted: "#292524",
  outline: "#292524",
  raised: "#44403c",
  foreground: "#fafaf9",
  onForeground: "#1c1917",
  mutedForeground: "#a8a29e",
  subtleForeground: "#948d87",
  accent: "#fbbf24",
  accentMuted: "#422006",
  danger: "#fca5a5",
  dangerMuted: "#450a0a",
  success: "#86efac",
  successMuted: "#052e16",
};

export type Tint = { background: string; foreground: string };

export const LIGHT_AVATAR_TINTS: Tint[] = [
  { background: "#e0f2fe", foreground: "#075985" },
  { background: "#ffe4e6", foreground: "#9f1239" },
  { background: "#ede9fe", foreground: "#5b21b6" },
  { background: "#dcfce7", foreground: "#166534" },
  { background: "#ccfbf1", foreground: "#115e59" },
  { background: "#fef3c7", foreground: "#92400e" },
];

export const DARK_AVATAR_TINTS: Tint[] = [
  { background: "#0c3547", foreground: "#e0f2fe" },
  { background: "#4c1524", foreground: "#ffe4e6" },
  { background: "#351c5c", foreground: "#ede9fe" },
  { background: "#173a24", foreground: "#dcfce7" },
  { background: "#143a36", foreground: "#ccfbf1" },
  { background: "#4a2a10", foreground: "#fef3c7" },
];
