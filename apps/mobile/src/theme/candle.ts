import { LIGHT_COLORS } from "./colors";

/** The brand mark's SVG paths on a 100 × 100 canvas, shared by the app and its icons. */
const CANDLE_PATHS = {
  glow: "M28 33a22 22 0 0 1 44 0a22 22 0 0 1-44 0z",
  flame: "M50 15c6 7 10 12.5 10 19a10 10 0 0 1-20 0c0-6.5 4-12 10-19z",
  flameCore: "M50 28c2.7 3.4 4.5 6 4.5 9a4.5 4.5 0 0 1-9 0c0-3 1.8-5.6 4.5-9z",
  wick: "M49 44a1 1 0 0 1 2 0v6h-2z",
  body: "M45 49h10a4 4 0 0 1 4 4v29a4 4 0 0 1-4 4h-10a4 4 0 0 1-4-4v-29a4 4 0 0 1 4-4z",
  stripes: "M41 62l18-7v5l-18 7zM41 75l18-7v5l-18 7z",
};

type CandleLayerName = keyof typeof CANDLE_PATHS;
export type CandleColors = Record<CandleLayerName, string>;

export const LIGHT_CANDLE: CandleColors = {
  glow: LIGHT_COLORS.todayStart,
  flame: LIGHT_COLORS.todayEnd,
  flameCore: LIGHT_COLORS.todaySurface,
  wick: LIGHT_COLORS.onToday,
  body: LIGHT_COLORS.onToday,
  stripes: LIGHT_COLORS.todayMiddle,
};

/** Returns the attributes of each SVG path, back to front. */
export function listCandleLayers(colors: CandleColors): { d: string; fill: string }[] {
  const names = Object.keys(CANDLE_PATHS) as CandleLayerName[];
  return names.map((name) => ({ d: CANDLE_PATHS[name], fill: colors[name] }));
}
