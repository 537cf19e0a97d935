import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { getImportFormat } from "@candleday/domain/import/importFile";

import { useAppContext } from "../../runtime/useAppContext";
import { BackupFileImport } from "../backup/BackupFileImport";
import { CsvImport } from "../csv/CsvImport";
import { CsvRejection } from "../csv/CsvRejection";

/** Shows the picked file, which is a CSV file or a backup. */
export function ImportPreviewScreen(): ReactElement | null {
  const { pickedFileStore } = useAppContext();
  const { file, pickCount } = useStore(pickedFileStore);
  // Releases up to 32 MB.
  useEffect(() => () => pickedFileStore.setState({ file: null }), [pickedFileStore]);

  if (file === null) return null;
  if (file.status !== "picked") return <CsvRejection reason={file.status} />;
  const FileImport = getImportFormat(file.bytes) === "backup" ? BackupFileImport : CsvImport;
  return <FileImport key={pickCount} fileName={file.name} bytes={file.bytes} />;
}
