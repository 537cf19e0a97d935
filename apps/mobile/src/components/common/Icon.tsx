import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeProvider";

type IconProps = { icon: LucideIcon; color?: ColorToken; size?: number };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = "foreground", size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
