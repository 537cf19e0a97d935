import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { confirmAction } from "./dialogs";
import { useHeaderButton } from "./useHeaderButton";
import { useWriteAction } from "./useWriteAction";

/** Runs `write` once, then closes the modal. After a failure the form stays open. */
type CommitForm = (write: () => Promise<void>) => Promise<void>;

/** Adds Cancel to a modal's header, and asks before closing it while `isDirty`. */
export function useModalForm(isDirty: boolean): CommitForm {
  const navigation = useNavigation();
  const { dialogs } = useAppContext().services;
  const runWrite = useWriteAction();
  const [isCommitted, setIsCommitted] = useState(false);
  // Stays true after a commit, since Save can still be tapped while the modal slides away.
  const hasStartedWriteRef = useRef(false);

  useHeaderButton("headerLeft", { label: t("cancel"), onPress: () => navigation.goBack() });

  usePreventRemove(isDirty && !isCommitted, async ({ data }) => {
    const shouldDiscard = await confirmAction(dialogs, {
      title: t("discard.title"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  // Closing in an effect lets usePreventRemove see `isCommitted` first.
  useEffect(() => {
    if (isCommitted) navigation.goBack();
  }, [isCommitted, navigation]);

  return async (write) => {
    if (hasStartedWriteRef.current) return;
    hasStartedWriteRef.current = true;
    const hasSucceeded = await runWrite(write);
    hasStartedWriteRef.current = hasSucceeded;
    setIsCommitted(hasSucceeded);
  };
}
