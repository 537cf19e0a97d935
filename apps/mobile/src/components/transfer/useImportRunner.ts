import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { InsertProgressListener } from "../../repositories/insertRows";
import { useAppContext } from "../../runtime/useAppContext";
import type { Notice } from "../../stores/noticeStore";
import { waitForRender } from "../../utils/waitForRender";
import { useExclusiveWriteAction } from "../common/useWriteAction";

export type ImportProgress = { insertedCount: number; totalCount: number };

/** Writes the events and resolves with the notice for the result banner. */
type WriteImport = (onProgress: InsertProgressListener) => Promise<Notice>;

export type ImportRunner = {
  /** Null until an import starts, and again after it fails. */
  progress: ImportProgress | null;
  runImport: (totalCount: number, write: WriteImport) => Promise<void>;
};

/** Runs an import once, reports its progress, and then opens the Events list with the result. */
export function useImportRunner(): ImportRunner {
  const navigation = useNavigation();
  const { noticeStore } = useAppContext();
  const runWrite = useExclusiveWriteAction();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [isCommitted, setIsCommitted] = useState(false);

  // Leaving would allow a second import, planned against events that are about to change.
  usePreventRemove(progress !== null && !isCommitted, () => undefined);

  // Navigating in an effect lets usePreventRemove see `isCommitted` first.
  useEffect(() => {
    if (isCommitted) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Events" }));
  }, [isCommitted, navigation]);

  async function runImport(totalCount: number, write: WriteImport): Promise<void> {
    await runWrite(async () => {
      setProgress({ insertedCount: 0, totalCount });
      try {
        await waitForRender();
        const notice = await write((insertedCount) => setProgress({ insertedCount, totalCount }));
        noticeStore.setState({ notice });
        setIsCommitted(true);
      } catch (error) {
        setProgress(null);
        throw error;
      }
    });
  }

  return { progress, runImport };
}
