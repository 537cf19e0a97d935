import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { deleteEvents } from "../../stores/eventActions";
import { confirmAction } from "./dialogs";
import { useExclusiveWriteAction } from "./useWriteAction";

/** Returns a function that asks once, deletes the events and then calls `onDeleted`. */
export function useDeleteEvents(onDeleted: () => void): (eventIds: string[]) => void {
  const context = useAppContext();
  const runAction = useExclusiveWriteAction();
  return (eventIds) =>
    runAction(async () => {
      const count = eventIds.length;
      const isConfirmed = await confirmAction(context.services.dialogs, {
        title: t("events:confirmDelete", { count }),
        message: t("events:confirmDeleteMessage", { count }),
        confirmLabel: t("delete"),
      });
      if (!isConfirmed) return;
      await deleteEvents(context, eventIds);
      onDeleted();
    });
}
