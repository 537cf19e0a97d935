import { type ReactElement, useState } from "react";

import type { DateOrder } from "@candleday/domain/csv/csvImport";
import { t } from "@candleday/i18n";

import { LoadingState } from "../transfer/LoadingState";
import { CsvPreview } from "./CsvPreview";
import { CsvRejection } from "./CsvRejection";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { useParsedCsv } from "./useParsedCsv";

export function CsvImport({
  fileName,
  bytes,
}: {
  fileName: string;
  bytes: Uint8Array;
}): ReactElement {
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const result = useParsedCsv(bytes, dateOrder);
  switch (result.status) {
    case "loading":
      return <LoadingState title={t("csv:reading")} message={fileName} />;
    case "crashed":
      return <CsvRejection reason="failed" />;
    case "rejected":
      return <CsvRejection {...result} />;
    case "ambiguousDateOrder":
      return <DateOrderQuestion question={result} onAnswer={setDateOrder} />;
    case "parsed":
      if (result.drafts.length + result.errors.length === 0)
        return <CsvRejection reason="noDates" />;
      return (
        <CsvPreview
          fileName={fileName}
          csv={result}
          dateOrder={dateOrder}
          onChangeDateOrder={() => setDateOrder(undefined)}
        />
      );
  }
}
