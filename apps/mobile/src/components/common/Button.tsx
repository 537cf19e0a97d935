import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";

import type { ColorToken } from "../../theme/colors";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { className: "bg-foreground", color: "onForeground" },
  secondary: { className: "border border-outline bg-card", color: "foreground" },
  today: { className: "bg-onToday", color: "onFill" },
  danger: { className: "bg-dangerFill", color: "onFill" },
  dangerText: { className: "bg-transparent", color: "danger" },
  text: { className: "bg-transparent", color: "accent" },
} satisfies Record<string, { className: string; color: ColorToken }>;

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers where it is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon,
  disabled,
}: ButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-button px-4 py-2.5 ${className}`}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
