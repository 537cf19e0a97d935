import type { ReactElement } from "react";

import type { RejectedCsv } from "@candleday/domain/csv/csvImport";
import { t } from "@candleday/i18n";

import { FileRejection } from "../transfer/FileRejection";

type CsvRejectionProps = {
  reason: RejectedCsv["reason"] | "noDates" | "failed";
  rowNumber?: number;
};

export function CsvRejection({ reason, rowNumber }: CsvRejectionProps): ReactElement {
  return (
    <FileRejection
      title={t(`csv:rejections.${reason}.title`, { rowNumber })}
      message={t(`csv:rejections.${reason}.message`)}
    />
  );
}
