import type { ReactElement } from "react";

import type { TextVariant } from "../../theme/typography";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type TextButtonProps = {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: TextVariant;
  disabled?: boolean;
  /** Limits the system text size, for a bar whose height is fixed. */
  maxFontSizeMultiplier?: number;
  testID?: string;
};

/** An inline action in the accent colour. */
export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "labelStrong",
  disabled,
  maxFontSizeMultiplier,
  testID,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      className="min-h-11 min-w-11 items-center justify-center px-2"
    >
      <AppText variant={variant} color="accent" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
    </Touchable>
  );
}
