import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useLayoutEffect, useRef } from "react";

import { TextButton } from "./TextButton";

type HeaderButton = { label: string; onPress: () => void; isPrimary?: boolean };

/** Shows `button` at one end of the native header, or nothing when it is null. */
export function useHeaderButton(
  side: "headerLeft" | "headerRight",
  button: HeaderButton | null,
): void {
  const navigation = useNavigation();
  const label = button?.label;
  const variant = button?.isPrimary ? "headerStrong" : "header";
  // The header is not re-rendered on each keystroke, yet a press runs the latest handler.
  const buttonRef = useRef(button);
  useLayoutEffect(() => {
    buttonRef.current = button;
  });

  useLayoutEffect(() => {
    const renderButton = (): ReactElement | null =>
      label === undefined ? null : (
        <TextButton
          label={label}
          variant={variant}
          onPress={() => buttonRef.current?.onPress()}
          maxFontSizeMultiplier={1.2}
          testID="header-button"
        />
      );
    navigation.setOptions({ [side]: renderButton });
  }, [navigation, side, label, variant]);
}
