import { useCallback } from "react";

import { type BackupParseResult, parseBackup } from "@candleday/domain/backup/parseBackup";
import type { FailedBackupResult } from "@candleday/platform";

import { useAppContext } from "../../runtime/useAppContext";
import { type DeferredResult, useDeferredResult } from "../transfer/useDeferredResult";

type CloudBackupResult = BackupParseResult | FailedBackupResult;

/** Reads and validates the backup in iCloud, once per mount. */
export function useCloudBackup(): DeferredResult<CloudBackupResult> {
  const { services, deviceStore } = useAppContext();
  return useDeferredResult(
    useCallback(async (): Promise<CloudBackupResult> => {
      if (services.backup === null) return { status: "failed", reason: "unavailable" };
      const result = await services.backup.read();
      if (result.status === "failed") return result;
      return parseBackup(result.json, deviceStore.getState().today.year);
    }, [services, deviceStore]),
  );
}
