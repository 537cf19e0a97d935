import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import type { ColorToken } from "../../theme/colors";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  plain: { className: "bg-transparent", color: "mutedForeground" },
  primary: { className: "bg-foreground", color: "onForeground" },
  today: { className: "bg-onToday", color: "onFill" },
} satisfies Record<string, { className: string; color: ColorToken }>;

type IconButtonProps = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
};

export function IconButton({
  icon,
  onPress,
  variant = "plain",
  ...props
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
