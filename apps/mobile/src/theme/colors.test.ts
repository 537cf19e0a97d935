import { describe, expect, test } from "vitest";

import { DARK_AVATAR_TINTS, DARK_COLORS, LIGHT_AVATAR_TINTS, LIGHT_COLORS } from "./colors";

// The browser audit cannot measure text on the gradient, in avatars or in placeholders.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => Number.parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_COLORS, LIGHT_AVATAR_TINTS],
  ["dark", DARK_COLORS, DARK_AVATAR_TINTS],
])("contrast in %s", (_name, colors, avatarTints) => {
  test.each([
    ["onToday", "todayStart"],
    ["onToday", "todayEnd"],
    ["subtleForeground", "card"],
    ["mutedForeground", "muted"],
  ])("%s on %s is at least 4.5", (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(avatarTints)("$foreground on the avatar tint $background is at least 4.5", (tint) => {
    expect(getContrastRatio(tint.foreground, tint.background)).toBeGreaterThanOrEqual(4.5);
  });
});
