import { Alert } from "react-native";

import type { Dialogs } from "@candleday/platform";

export function createDialogs(): Dialogs {
  return {
    show: ({ title, message, actions }) =>
      new Promise((resolve) => {
        // Android ignores `style` and makes the last button the confirming one.
        const orderedActions = [
          ...actions.filter(({ style }) => style === "cancel"),
          ...actions.filter(({ style }) => style !== "cancel"),
        ];
        const buttons = orderedActions.map(({ id, label, style }) => ({
          text: label,
          style,
          onPress: () => resolve(id),
        }));
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
      }),
  };
}
