export type BackupFailure = "unavailable" | "offline" | "notFound" | "downloading" | "ioError";

export type FailedBackupResult = { status: "failed"; reason: BackupFailure };

export type BackupReadResult = { status: "read"; json: string } | FailedBackupResult;

/** The backup file in the app's iCloud container. A failed call changes nothing. */
export interface Backup {
  write(json: string): Promise<{ status: "written" } | FailedBackupResult>;
  read(): Promise<BackupReadResult>;
}
