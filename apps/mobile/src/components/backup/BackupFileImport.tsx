import { type ReactElement, useCallback } from "react";

import { parseBackup } from "@candleday/domain/backup/parseBackup";
import { decodeUtf8 } from "@candleday/domain/import/importFile";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { FileRejection } from "../transfer/FileRejection";
import { LoadingState } from "../transfer/LoadingState";
import { useDeferredResult } from "../transfer/useDeferredResult";
import { BackupPreview } from "./BackupPreview";

type BackupFileImportProps = { fileName: string; bytes: Uint8Array };

export function BackupFileImport({ fileName, bytes }: BackupFileImportProps): ReactElement {
  const { deviceStore } = useAppContext();
  const result = useDeferredResult(
    useCallback(
      () => parseBackup(decodeUtf8(bytes) ?? "", deviceStore.getState().today.year),
      [bytes, deviceStore],
    ),
  );
  if (result.status === "loading")
    return <LoadingState title={t("csv:reading")} message={fileName} />;
  if (result.status === "parsed")
    return <BackupPreview backup={result.backup} source="file" sourceName={fileName} />;
  const reason = result.status === "rejected" ? result.reason : "damaged";
  return (
    <FileRejection
      title={t(`backup:failures.${reason}.title`)}
      message={t(`backup:failures.${reason}.message`)}
    />
  );
}
