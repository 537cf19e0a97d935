import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { logError } from "../../utils/logError";
import { showMessage } from "./dialogs";

/** Returns a function that opens the share sheet and resolves with whether it opened. */
export function useShareText(): (text: string) => Promise<boolean> {
  const { messenger, dialogs } = useAppContext().services;
  return async (text) => {
    try {
      await messenger.shareText(text);
      return true;
    } catch (error) {
      logError("Messenger.shareText", error);
      void showMessage(dialogs, t("wishes:shareFailed"));
      return false;
    }
  };
}
