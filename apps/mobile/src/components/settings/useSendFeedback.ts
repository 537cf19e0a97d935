import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { showMessage } from "../common/dialogs";

export function useSendFeedback(): () => Promise<void> {
  const { messenger, dialogs, buildInfo } = useAppContext().services;
  return async () => {
    const { feedbackAddress: address, version } = buildInfo;
    if (await messenger.composeMail(address, t("settings:feedback.subject", { version }))) return;
    await showMessage(
      dialogs,
      t("settings:feedback.unavailableTitle"),
      t("settings:feedback.unavailableMessage", { address }),
    );
  };
}
