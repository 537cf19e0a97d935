import { t } from "@candleday/i18n";
import type { Dialogs } from "@candleday/platform";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** Asks before a destructive action, and resolves with whether the user agreed. */
export async function confirmAction(
  dialogs: Dialogs,
  { title, message, confirmLabel, cancelLabel = t("cancel") }: Confirmation,
): Promise<boolean> {
  const actionId = await dialogs.show({
    title,
    message,
    actions: [
      { id: "cancel", label: cancelLabel, style: "cancel" },
      { id: "confirm", label: confirmLabel, style: "destructive" },
    ],
  });
  return actionId === "confirm";
}

export async function showMessage(
  dialogs: Dialogs,
  title: string,
  message?: string,
): Promise<void> {
  await dialogs.show({ title, message, actions: [{ id: "ok", label: t("ok") }] });
}
