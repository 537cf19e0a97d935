import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable, type TouchableProps } from "./Touchable";

type ListRowProps = Pick<TouchableProps, "role" | "aria-checked" | "aria-expanded" | "disabled"> & {
  label: string;
  description?: string | null;
  value?: string | null;
  icon?: LucideIcon;
  /** Shown instead of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron that a row with `onPress` shows. */
  trailing?: ReactNode;
  onPress?: () => void;
};

const ROW_CLASS_NAME = "min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5";

export function ListRow({
  label,
  description,
  value,
  icon,
  leading = icon && <IconTile icon={icon} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="subtleForeground" size={18} />,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { isStacked } = useTheme();
  const content = (
    <>
      {leading}
      <View className={isStacked ? "flex-1" : "flex-1 flex-row items-center gap-3"}>
        <View className="shrink grow">
          <AppText>{label}</AppText>
          {description ? (
            <AppText variant="secondary" color="mutedForeground">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            color="mutedForeground"
            className={isStacked ? "" : "max-w-[62%] shrink-0 text-right"}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      label={[label, description, value].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      {content}
    </Touchable>
  );
}
