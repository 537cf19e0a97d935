import { useCallback } from "react";

import type { CsvImportResult, DateOrder } from "@candleday/domain/csv/csvImport";
import { parseEventsCsv } from "@candleday/domain/csv/parseEventsCsv";

import { useAppContext } from "../../runtime/useAppContext";
import { type DeferredResult, useDeferredResult } from "../transfer/useDeferredResult";

export function useParsedCsv(
  bytes: Uint8Array,
  dateOrder?: DateOrder,
): DeferredResult<CsvImportResult> {
  const { dataStore, deviceStore } = useAppContext();
  return useDeferredResult(
    useCallback(() => {
      const { defaultOffsets, defaultTime } = dataStore.getState().settings;
      const { today, locale } = deviceStore.getState();
      const { regionCode } = locale;
      return parseEventsCsv(bytes, { today, regionCode, defaultOffsets, defaultTime, dateOrder });
    }, [bytes, dateOrder, dataStore, deviceStore]),
  );
}
