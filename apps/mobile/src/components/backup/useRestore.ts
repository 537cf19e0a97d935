import { useMemo, useState } from "react";

import type { BackupContents } from "@candleday/domain/backup/backupFile";
import { planMerge } from "@candleday/domain/backup/planMerge";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { type BackupSource, type RestoreMode, restoreBackup } from "../../stores/restoreActions";
import { confirmAction } from "../common/dialogs";
import { useDataSnapshot } from "../common/useDataSnapshot";
import { type ImportProgress, useImportRunner } from "../transfer/useImportRunner";

export type RestoreCounts = { storedCount: number; addedCount: number; skippedCount: number };

type Restore = {
  /** False on a phone without data, where merging and replacing are the same. */
  hasModeChoice: boolean;
  mode: RestoreMode;
  setMode: (mode: RestoreMode) => void;
  counts: RestoreCounts;
  resultingEventCount: number;
  progress: ImportProgress | null;
  startRestore: () => Promise<void>;
};

export function useRestore(backup: BackupContents, source: BackupSource): Restore {
  const context = useAppContext();
  const data = useDataSnapshot();
  const { progress, runImport } = useImportRunner();
  const hasModeChoice = data.events.length + data.tags.length + data.wishes.length > 0;
  const [mode, setMode] = useState<RestoreMode>(hasModeChoice ? "merge" : "replace");
  const counts = useMemo(() => {
    // Only the counts are needed here, so the records get no real ids.
    const { additions, skippedCount } = planMerge(backup, data, () => "");
    return { storedCount: data.events.length, addedCount: additions.events.length, skippedCount };
  }, [backup, data]);
  const insertedCount = mode === "merge" ? counts.addedCount : backup.events.length;

  function confirmReplace(): Promise<boolean> {
    return confirmAction(context.services.dialogs, {
      title: t("backup:restore.confirmReplace", { count: counts.storedCount }),
      message: t("backup:restore.confirmReplaceMessage"),
      confirmLabel: t("backup:restore.replace"),
    });
  }

  async function startRestore(): Promise<void> {
    if (mode === "replace" && hasModeChoice && !(await confirmReplace())) return;
    await runImport(insertedCount, async (onProgress) => {
      await restoreBackup(context, backup, { mode, source, onProgress });
      const message =
        mode === "merge"
          ? t("importResult", counts)
          : t("backup:restore.restored", { count: insertedCount });
      return { message, hasWarning: false };
    });
  }

  const resultingEventCount = insertedCount + (mode === "merge" ? counts.storedCount : 0);
  return { hasModeChoice, mode, setMode, counts, resultingEventCount, progress, startRestore };
}
