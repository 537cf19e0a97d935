const path = require("node:path");

const { LIGHT_COLORS } = require("./src/theme/colors.ts");

// Each colour token is a CSS variable that ThemeProvider sets for the current colour scheme.
const colors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((token) => [token, `var(--${token})`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: { borderRadius: { input: "12px", button: "14px", card: "16px", hero: "22px" } },
  },
};
