import { Alert } from "react-native";
import { expect, test, vi } from "vitest";

import { createDialogs } from "./createDialogs";

vi.mock("react-native", () => ({ Alert: { alert: vi.fn() } }));

function showDialog() {
  const result = createDialogs().show({
    title: "Delete 3 events?",
    actions: [
      { id: "delete", label: "Delete", style: "destructive" },
      { id: "cancel", label: "Cancel", style: "cancel" },
    ],
  });
  const [, , buttons, options] = Alert.alert.mock.lastCall;
  return { result, buttons, options };
}

test("the dialog resolves with the id of the pressed button", async () => {
  const { result, buttons } = showDialog();
  buttons.find(({ text }) => text === "Delete").onPress();
  expect(await result).toBe("delete");
});

test("a dismissed dialog resolves with null", async () => {
  const { result, options } = showDialog();
  options.onDismiss();
  expect(await result).toBeNull();
});

test("the cancel button comes first, so Android does not make it the confirming one", () => {
  expect(showDialog().buttons).toMatchObject([
    { text: "Cancel", style: "cancel" },
    { text: "Delete", style: "destructive" },
  ]);
});
