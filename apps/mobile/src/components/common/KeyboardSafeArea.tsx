import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Fills its parent, and keeps a list and its empty state above the keyboard. */
export function KeyboardSafeArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
