import {
  type CandleColors,
  LIGHT_CANDLE,
  listCandleLayers,
} from "../../apps/mobile/src/theme/candle";
import { DARK_COLORS, LIGHT_COLORS } from "../../apps/mobile/src/theme/colors";

/** `content` is SVG markup for a 100 × 100 canvas. */
type IconImage = { name: string; size: number; content: string };

const DARK_CANDLE: CandleColors = {
  glow: DARK_COLORS.accentMuted,
  flame: DARK_COLORS.todayMiddle,
  flameCore: DARK_COLORS.todaySurface,
  wick: DARK_COLORS.foreground,
  body: DARK_COLORS.foreground,
  stripes: DARK_COLORS.todayEnd,
};

// iOS maps the brightness of this greyscale icon to the user's tint.
const TINTED_CANDLE: CandleColors = {
  glow: "#333",
  flame: "#ccc",
  flameCore: "#fff",
  wick: "#fff",
  body: "#fff",
  stripes: "#777",
};

const MASK_CANDLE: CandleColors = {
  glow: "none",
  flame: "#fff",
  flameCore: "#000",
  wick: "#fff",
  body: "#fff",
  stripes: "#000",
};

// An adaptive icon shows the central 72 of its 108 units.
const ADAPTIVE_SCALE = 72 / 108;

function drawCandle(colors: CandleColors, scale = 1): string {
  const paths = listCandleLayers(colors).map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return `<g transform-origin="50 50" transform="scale(${scale})">${paths.join("")}</g>`;
}

function drawBackground(color: string): string {
  return `<rect width="100" height="100" fill="${color}"/>`;
}

/** Android uses only the alpha channel of these icons, so the details are cut out. */
function drawSilhouette(scale: number): string {
  const mask = `<mask id="candle">${drawCandle(MASK_CANDLE, scale)}</mask>`;
  return `${mask}<g mask="url(#candle)">${drawBackground("#fff")}</g>`;
}

export const ICON_IMAGES: IconImage[] = [
  {
    name: "icon",
    size: 1024,
    content: drawBackground(LIGHT_COLORS.accentMuted) + drawCandle(LIGHT_CANDLE),
  },
  // Transparent, because iOS supplies the background of a dark icon.
  { name: "icon-dark", size: 1024, content: drawCandle(DARK_CANDLE) },
  { name: "icon-tinted", size: 1024, content: drawBackground("#000") + drawCandle(TINTED_CANDLE) },
  { name: "adaptive-foreground", size: 1024, content: drawCandle(LIGHT_CANDLE, ADAPTIVE_SCALE) },
  { name: "adaptive-monochrome", size: 1024, content: drawSilhouette(ADAPTIVE_SCALE) },
  { name: "notification", size: 96, content: drawSilhouette(1.3) },
  {
    name: "splash",
    size: 640,
    content: `<circle cx="50" cy="50" r="50" fill="${LIGHT_COLORS.accentMuted}"/>${drawCandle(LIGHT_CANDLE)}`,
  },
  { name: "splash-dark", size: 640, content: drawCandle(DARK_CANDLE) },
];
