import type { ReactElement } from "react";
import { View } from "react-native";

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  return (
    <View className="rounded-full" style={{ backgroundColor: color, width: size, height: size }} />
  );
}
