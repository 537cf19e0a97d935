import type { Backup, BackupFailure, FailedBackupResult } from "@candleday/platform";

import { ICloudBackupModule } from "../../modules/icloud-backup";

const FAILURE_BY_ERROR_CODE: Record<string, BackupFailure> = {
  ERR_ICLOUD_UNAVAILABLE: "unavailable",
  ERR_ICLOUD_OFFLINE: "offline",
  ERR_ICLOUD_NOT_FOUND: "notFound",
  ERR_ICLOUD_DOWNLOADING: "downloading",
};

function toFailedResult(error: { code?: string }): FailedBackupResult {
  return { status: "failed", reason: FAILURE_BY_ERROR_CODE[error.code ?? ""] ?? "ioError" };
}

/** Returns null on Android, which has no iCloud. */
export function createBackup(): Backup | null {
  const nativeModule = ICloudBackupModule;
  if (nativeModule === null) return null;
  return {
    write: (json) => nativeModule.write(json).then(() => ({ status: "written" }), toFailedResult),
    read: () => nativeModule.read().then((json) => ({ status: "read", json }), toFailedResult),
  };
}
