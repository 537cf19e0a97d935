import { formatBackup } from "@candleday/domain/backup/backupFile";
import { getOverwriteRisk, type OverwriteRisk } from "@candleday/domain/backup/getOverwriteRisk";
import { parseBackup } from "@candleday/domain/backup/parseBackup";
import { formatEventsCsv } from "@candleday/domain/csv/formatEventsCsv";
import { formatIsoDate } from "@candleday/domain/date/calendarDate";
import { MAX_FILE_BYTE_COUNT } from "@candleday/domain/import/importFile";
import type { Backup, BackupReadResult, FailedBackupResult, SharedFile } from "@candleday/platform";

import type { AppContext } from "../runtime/AppContext";
import { getIsoNow } from "../utils/clock";
import { logError } from "../utils/logError";
import { updateSettings } from "./settingsActions";

export type ExportFormat = "csv" | "backup";

type CloudExportResult =
  | { status: "written"; eventCount: number }
  | { status: "cancelled" | "empty" }
  | FailedBackupResult;

function isExportEmpty({ dataStore }: AppContext, format: ExportFormat): boolean {
  const { events, tags, wishes } = dataStore.getState();
  return events.length + (format === "backup" ? tags.length + wishes.length : 0) === 0;
}

function createExportFile(context: AppContext, format: ExportFormat): SharedFile {
  const data = context.dataStore.getState();
  const date = formatIsoDate(context.deviceStore.getState().today);
  if (format === "csv") {
    const text = formatEventsCsv(data.events, data.tags);
    return { name: `candleday-${date}.csv`, mimeType: "text/csv", text };
  }
  const text = formatBackup({ ...data, exportedAt: getIsoNow(context.services.clock) });
  return { name: `candleday-backup-${date}.json`, mimeType: "application/json", text };
}

/** Refuses a file that the app could not import again. */
export async function shareExportFile(
  context: AppContext,
  format: ExportFormat,
): Promise<"shared" | "empty" | "tooLarge"> {
  if (isExportEmpty(context, format)) return "empty";
  const file = createExportFile(context, format);
  if (new TextEncoder().encode(file.text).length > MAX_FILE_BYTE_COUNT) return "tooLarge";
  await context.services.files.shareFile(file);
  return "shared";
}

function getExportRisk(
  { dataStore, deviceStore }: AppContext,
  existing: BackupReadResult,
): OverwriteRisk | null {
  if (existing.status === "failed") {
    return existing.reason === "notFound" ? null : { type: "unreadable" };
  }
  const { events, settings } = dataStore.getState();
  return getOverwriteRisk(parseBackup(existing.json, deviceStore.getState().today.year), {
    lastBackupAt: settings.lastBackupAt,
    eventCount: events.length,
  });
}

/** Reads the existing backup first, and calls `confirmOverwrite` when writing could lose dates. */
export async function exportToCloud(
  context: AppContext,
  backup: Backup,
  confirmOverwrite: (risk: OverwriteRisk) => Promise<boolean>,
): Promise<CloudExportResult> {
  const existing = await backup.read();
  const isUnreachable =
    existing.status === "failed" &&
    (existing.reason === "unavailable" || existing.reason === "offline");
  if (isUnreachable) return existing;
  const risk = getExportRisk(context, existing);
  // On a new phone, "not found" can mean that iCloud has not listed the backup yet.
  if (!risk && isExportEmpty(context, "backup")) return { status: "empty" };
  if (risk && !(await confirmOverwrite(risk))) return { status: "cancelled" };

  const data = context.dataStore.getState();
  const exportedAt = getIsoNow(context.services.clock);
  const result = await backup.write(formatBackup({ ...data, exportedAt }));
  if (result.status === "failed") return result;
  // The backup exists either way. Without this record, the next export only asks once more.
  await updateSettings(context, { lastBackupAt: exportedAt }).catch((error: unknown) =>
    logError("Saving lastBackupAt", error),
  );
  return { status: "written", eventCount: data.events.length };
}
