import { vars } from "nativewind";
import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import {
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  View,
} from "react-native";

import type { FontScale } from "@candleday/domain/settings/settings";

import {
  type Colors,
  type ColorToken,
  DARK_AVATAR_TINTS,
  DARK_COLORS,
  LIGHT_AVATAR_TINTS,
  LIGHT_COLORS,
  type Tint,
} from "./colors";
import { FONT_MULTIPLIERS, scaleTextStyles, type TextStyles } from "./typography";

type Theme = {
  isDark: boolean;
  colors: Colors;
  avatarTints: Tint[];
  fontMultiplier: number;
  textStyles: TextStyles;
  textColorStyles: Record<ColorToken, TextStyle>;
  /** The window width divided by the app's and the system's text scale. */
  scaledWidth: number;
  /** True when the text is so large for the screen that a row's parts must stack. */
  isStacked: boolean;
};

const MIN_UNSTACKED_WIDTH = 290;

const ThemeContext = createContext<Theme | null>(null);

type ThemeProviderProps = { fontScale: FontScale; children: ReactNode };

export function ThemeProvider({ fontScale, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === "dark";
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const dimensions = useWindowDimensions();
  const fontMultiplier = FONT_MULTIPLIERS[fontScale];
  const scaledWidth = dimensions.width / (fontMultiplier * dimensions.fontScale);

  const theme = useMemo(() => {
    const avatarTints = isDark ? DARK_AVATAR_TINTS : LIGHT_AVATAR_TINTS;
    const isStacked = scaledWidth < MIN_UNSTACKED_WIDTH;
    const colorEntries = Object.entries(colors).map(([token, color]) => [token, { color }]);
    // Created once here, so that no text computes a style while it renders.
    const textStyles = StyleSheet.create(scaleTextStyles(fontMultiplier));
    const textColorStyles = StyleSheet.create(Object.fromEntries(colorEntries));
    return {
      isDark,
      colors,
      avatarTints,
      fontMultiplier,
      textStyles,
      textColorStyles,
      scaledWidth,
      isStacked,
    };
  }, [isDark, colors, fontMultiplier, scaledWidth]);
  const colorVariables = useMemo(() => vars(colors), [colors]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error("useTheme requires a ThemeProvider ancestor");
  return theme;
}
