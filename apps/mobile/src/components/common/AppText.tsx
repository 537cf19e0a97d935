import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeProvider";
import type { TextVariant } from "../../theme/typography";

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorToken };

export function AppText({
  variant = "body",
  color = "foreground",
  style,
  ...props
}: AppTextProps): ReactElement {
  const { textStyles, textColorStyles } = useTheme();
  return <Text {...props} style={[textStyles[variant], textColorStyles[color], style]} />;
}
