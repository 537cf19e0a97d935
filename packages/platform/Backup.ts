export type BackupFailure = "unavailable" | "offline" | "notFound" | "downloading" | "ioError";

type BackupFailed = { status: "failed"; reason: BackupFailure };

/** The backup file in the app's iCloud container. A failed call changes nothing. */
export interface Backup {
  write(json: string): Promise<{ status: "written" } | BackupFailed>;
  read(): Promise<{ status: "read"; json: string } | BackupFailed>;
}
