import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";

import type { ColorToken } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeProvider";

type IconProps = { icon: LucideIcon; color?: ColorToken; size?: number };

/** Decorative: the text beside it carries the meaning. Memoized, since SVG is slow to render. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = "foreground",
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Glyph aria-hidden color={colors[color]} size={size} />;
});
