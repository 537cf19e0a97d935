import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

/** Fills its parent with the amber gradient. */
export function TodayGradient(): ReactElement {
  const { todayStart, todayMiddle, todayEnd } = useTheme().colors;
  return (
    <LinearGradient
      colors={[todayStart, todayMiddle, todayEnd]}
      locations={[0, 0.6, 1]}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
