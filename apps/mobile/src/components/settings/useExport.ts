import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";

import type { OverwriteRisk } from "@candleday/domain/backup/getOverwriteRisk";
import { t } from "@candleday/i18n";
import type { Backup, DialogAction } from "@candleday/platform";

import { useAppContext } from "../../runtime/useAppContext";
import { type ExportFormat, exportToCloud, shareExportFile } from "../../stores/exportActions";
import { logError } from "../../utils/logError";
import { waitForRender } from "../../utils/waitForRender";
import { showMessage } from "../common/dialogs";
import { formatBackupTime } from "../transfer/formatBackupTime";

export type ExportTarget = ExportFormat | "iCloud";

type Export = {
  runningTarget: ExportTarget | null;
  exportData: (target: ExportTarget) => Promise<void>;
};

/** Runs one export at a time, and reports its outcome in an alert. */
export function useExport(): Export {
  const navigation = useNavigation();
  const context = useAppContext();
  const { dialogs, backup } = context.services;
  const [runningTarget, setRunningTarget] = useState<ExportTarget | null>(null);
  const isRunningRef = useRef(false);
  const showAlert = (title: string, message: string): void =>
    void showMessage(dialogs, title, message);
  const showEmptyAlert = (): void =>
    showAlert(t("backup:export.emptyTitle"), t("backup:export.emptyMessage"));

  async function confirmOverwrite(risk: OverwriteRisk): Promise<boolean> {
    const actions: DialogAction<"cancel" | "review" | "overwrite">[] = [
      { id: "cancel", label: t("cancel"), style: "cancel" },
      { id: "overwrite", label: t("backup:overwrite.confirm"), style: "destructive" },
    ];
    let message: string = t("backup:overwrite.unreadable");
    if (risk.type !== "unreadable") {
      const dateTime = formatBackupTime(context, risk.exportedAt);
      message = t(`backup:overwrite.${risk.type}`, { count: risk.eventCount, dateTime });
      actions.push({ id: "review", label: t("backup:overwrite.review") });
    }
    const actionId = await dialogs.show({ title: t("backup:overwrite.title"), message, actions });
    if (actionId === "review") navigation.navigate("Restore");
    return actionId === "overwrite";
  }

  async function writeCloudBackup(cloudBackup: Backup): Promise<void> {
    const result = await exportToCloud(context, cloudBackup, confirmOverwrite);
    if (result.status === "written") {
      showAlert(
        t("backup:export.doneTitle"),
        t("backup:export.done", { count: result.eventCount }),
      );
    } else if (result.status === "empty") {
      showEmptyAlert();
    } else if (result.status === "failed") {
      showAlert(
        t(`backup:failures.${result.reason}.title`),
        t(`backup:failures.${result.reason}.message`),
      );
    }
  }

  async function shareFile(format: ExportFormat): Promise<void> {
    const status = await shareExportFile(context, format);
    if (status === "empty") {
      showEmptyAlert();
    } else if (status === "tooLarge") {
      showAlert(t("backup:export.failedTitle"), t("backup:export.tooLargeMessage"));
    }
  }

  async function exportData(target: ExportTarget): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTarget(target);
    try {
      await waitForRender();
      if (target !== "iCloud") await shareFile(target);
      else if (backup) await writeCloudBackup(backup);
    } catch (error) {
      logError(`Exporting to target ${target}`, error);
      showAlert(t("backup:export.failedTitle"), t("backup:export.failedMessage"));
    }
    isRunningRef.current = false;
    setRunningTarget(null);
  }

  return { runningTarget, exportData };
}
