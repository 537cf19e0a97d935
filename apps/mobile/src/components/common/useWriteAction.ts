import { useCallback, useRef } from "react";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { EventLimitError } from "../../stores/eventActions";
import { logError } from "../../utils/logError";
import { showMessage } from "./dialogs";

/** Resolves with whether `action` ran and succeeded. */
type RunAction = (action: () => Promise<void>) => Promise<boolean>;

/** Returns a runner that shows the user an alert when a write fails. */
export function useWriteAction(): RunAction {
  const { dialogs } = useAppContext().services;
  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        logError("Writing to the database", error);
        const isLimitError = error instanceof EventLimitError;
        const message = isLimitError ? t("eventLimit") : t("saveFailed.message");
        void showMessage(dialogs, t("saveFailed.title"), message);
        return false;
      }
    },
    [dialogs],
  );
}

/** Like `useWriteAction`, but ignores calls while one is running, so a double tap runs once. */
export function useExclusiveWriteAction(): RunAction {
  const runAction = useWriteAction();
  const isRunningRef = useRef(false);
  return useCallback(
    async (action) => {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      const hasSucceeded = await runAction(action);
      isRunningRef.current = false;
      return hasSucceeded;
    },
    [runAction],
  );
}
