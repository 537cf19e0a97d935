import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { TONE_BACKGROUNDS, type Tone } from "./tone";

const SIZES = {
  small: { className: "size-8 rounded-[9px]", iconSize: 17 },
  medium: { className: "size-11 rounded-button", iconSize: 20 },
  large: { className: "size-24 rounded-full", iconSize: 40 },
};

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: keyof typeof SIZES };

export function IconTile({ icon, tone = "accent", size = "small" }: IconTileProps): ReactElement {
  const { className, iconSize } = SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TONE_BACKGROUNDS[tone]}`}>
      <Icon icon={icon} color={tone} size={iconSize} />
    </View>
  );
}
