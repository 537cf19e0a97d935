import type { ReactElement, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTheme } from "../../theme/ThemeProvider";

export type AppTextInputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** An unstyled input with the app's font scale and colours. */
export function AppTextInput({ label, style, ...props }: AppTextInputProps): ReactElement {
  const { colors, textStyles } = useTheme();
  const { fontSize, lineHeight } = textStyles.body;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.subtleForeground}
      cursorColor={colors.accentFill}
      {...props}
      // A line height shifts the baseline of a single-line input on iOS.
      style={[{ fontSize, color: colors.foreground }, props.multiline && { lineHeight }, style]}
    />
  );
}
