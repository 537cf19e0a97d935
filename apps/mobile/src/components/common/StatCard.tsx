import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";

export type Stat = { value: string; caption: string; color?: ColorToken };

/** Up to three large figures side by side. */
export function StatCard({ stats }: { stats: readonly Stat[] }): ReactElement {
  const { isStacked } = useTheme();
  const itemClassName = isStacked
    ? "flex-row flex-wrap items-baseline gap-x-3 py-2.5"
    : "flex-1 items-center px-1.5";
  const dividerClassName = isStacked ? "border-t border-outline" : "border-l border-outline";
  return (
    <View className={`rounded-card bg-card ${isStacked ? "px-4" : "flex-row py-3.5"}`}>
      {stats.map(({ value, caption, color }, index) => (
        <View
          key={caption}
          accessible
          className={`${itemClassName} ${index > 0 ? dividerClassName : ""}`}
        >
          <AppText variant="countLarge" color={color}>
            {value}
          </AppText>
          <AppText variant="secondary" color="mutedForeground" className="text-center">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}
