import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "./BottomBar";

// Leaves room for a field's error message between the caret and the keyboard.
const KEYBOARD_GAP = 56;

type ScrollScreenProps = {
  children: ReactNode;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
};

/** The body of a stack screen. It scrolls the focused field above the keyboard. */
export function ScrollScreen({ children, footer, ref }: ScrollScreenProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={KEYBOARD_GAP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingBottom: footer ? 0 : bottom }}
      >
        <View className="gap-5 px-4 pb-6 pt-2">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </View>
  );
}
