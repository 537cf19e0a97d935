import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { ColorDot } from "./ColorDot";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  /** A chip with the role "button" is an action and has no selected state. */
  role: "checkbox" | "radio" | "button";
  isSelected?: boolean;
  dotColor?: string;
  icon?: LucideIcon;
};

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role,
  isSelected,
  dotColor,
  icon,
}: ChipProps): ReactElement {
  const unselectedColor = role === "button" ? "accent" : "foreground";
  const color = isSelected ? "onForeground" : unselectedColor;
  const surfaceClassName = isSelected
    ? "border-foreground bg-foreground"
    : "border-outline bg-card";
  return (
    // The padding extends the 36-point pill to a 44-point touch target.
    <Touchable
      label={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="max-w-full py-1"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-hero border px-3.5 py-1 ${surfaceClassName}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        {dotColor !== undefined && <ColorDot color={dotColor} />}
        <AppText variant="label" color={color} className="shrink">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}
