import { useMemo } from "react";

import type {
  CsvErrorCode,
  CsvWarningCode,
  ParsedCsv,
  RowIssue,
} from "@candleday/domain/csv/csvImport";
import type { EventDraft } from "@candleday/domain/event/event";
import { partitionDuplicates } from "@candleday/domain/import/partitionDuplicates";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { addEvents } from "../../stores/eventActions";
import { useDataSnapshot } from "../common/useDataSnapshot";
import { type ImportProgress, useImportRunner } from "../transfer/useImportRunner";

type PreviewRow =
  | { type: "error" | "warning"; issue: RowIssue<CsvErrorCode | CsvWarningCode> }
  | { type: "draft"; draft: EventDraft };

export type PreviewItem =
  { type: "header"; title: string } | (PreviewRow & { isFirst: boolean; isLast: boolean });

export type PreviewCounts = { newCount: number; duplicateCount: number; errorRowCount: number };

type CsvPreview = {
  items: PreviewItem[];
  counts: PreviewCounts;
  resultingEventCount: number;
  progress: ImportProgress | null;
  importDrafts: () => Promise<void>;
};

function buildSection(title: string, rows: PreviewRow[]): PreviewItem[] {
  if (rows.length === 0) return [];
  const items = rows.map((row, index) => ({
    ...row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ type: "header", title }, ...items];
}

function buildItems(
  csv: ParsedCsv,
  newDrafts: EventDraft[],
  duplicates: EventDraft[],
): PreviewItem[] {
  const toDraftRow = (draft: EventDraft): PreviewRow => ({ type: "draft", draft });
  return [
    ...buildSection(
      t("csv:sections.errors"),
      csv.errors.map((issue) => ({ type: "error", issue })),
    ),
    ...buildSection(
      t("csv:sections.warnings"),
      csv.warnings.map((issue) => ({ type: "warning", issue })),
    ),
    ...buildSection(t("csv:sections.toAdd"), newDrafts.map(toDraftRow)),
    ...buildSection(t("csv:sections.duplicates"), duplicates.map(toDraftRow)),
  ];
}

export function useCsvPreview(csv: ParsedCsv): CsvPreview {
  const context = useAppContext();
  const { events } = useDataSnapshot();
  const { progress, runImport } = useImportRunner();
  const { newDrafts, items, counts } = useMemo(() => {
    const { newDrafts, duplicates } = partitionDuplicates(csv.drafts, events);
    const errorRowCount = new Set(csv.errors.map((error) => error.rowNumber)).size;
    return {
      newDrafts,
      items: buildItems(csv, newDrafts, duplicates),
      counts: { newCount: newDrafts.length, duplicateCount: duplicates.length, errorRowCount },
    };
  }, [csv, events]);

  const importDrafts = (): Promise<void> =>
    runImport(newDrafts.length, async (onProgress) => {
      await addEvents(context, newDrafts, onProgress);
      const skippedCount = counts.duplicateCount + counts.errorRowCount;
      const message = t("importResult", { addedCount: newDrafts.length, skippedCount });
      return { message, hasWarning: false };
    });

  return {
    items,
    counts,
    resultingEventCount: events.length + newDrafts.length,
    progress,
    importDrafts,
  };
}
