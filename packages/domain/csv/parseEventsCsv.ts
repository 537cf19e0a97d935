import { decodeUtf8, MAX_FILE_BYTE_COUNT } from "../import/importFile";
import { truncateText } from "../text/text";
import { createRowReader, type RowReader } from "./createRowReader";
import type {
  CellIssue,
  CsvImportOptions,
  CsvImportResult,
  DateOrder,
  ParsedCsv,
  RowIssue,
} from "./csvImport";
import { dependsOnOrder, detectDateOrders, listValidOrders } from "./dateOrder";
import { refineDialect } from "./detectDialect";
import { detectKindColumn } from "./detectKindColumn";
import { listIgnoredColumnNames } from "./listIgnoredColumnNames";
import { type DatedRow, listRowDates } from "./listRowDates";
import { type CsvColumns, mapColumns } from "./mapColumns";
import type { UnorderedDate } from "./parseDateCell";
import { type CsvRow, type CsvTable, readCsvTable } from "./readCsvTable";
import { readRowTitle } from "./readRowTitle";

type RowsResult = Pick<ParsedCsv, "drafts" | "errors" | "warnings" | "undatedContactCount">;

const MAX_QUOTED_TEXT_LENGTH = 80;

function shortenQuotedText(text: string): string {
  // The slice bounds the work for a cell of any size. Two code units hold any code point.
  return truncateText(text.slice(0, 2 * MAX_QUOTED_TEXT_LENGTH + 1), MAX_QUOTED_TEXT_LENGTH);
}

function createRowIssue<Code>(
  { code, value }: CellIssue<Code>,
  { rowNumber, cells }: CsvRow,
  columns: CsvColumns,
): RowIssue<Code> {
  const label = readRowTitle(cells, columns) || cells.filter((cell) => cell.trim()).join(", ");
  return { rowNumber, code, value: shortenQuotedText(value), rowLabel: shortenQuotedText(label) };
}

/** "March 14, 1990" without quotes leaves " 1990" in the next column, which may be the last. */
function hasSplitDate(cells: string[], { indexesByField }: CsvColumns): boolean {
  const index = (indexesByField.get("birthday") ?? indexesByField.get("date"))?.[0];
  if (index === undefined || indexesByField.get("year")?.includes(index + 1)) return false;
  return /^ (19|20)\d\d$/.test(cells[index + 1] ?? "") && !/\d{4}/.test(cells[index] ?? "");
}

/** An unquoted delimiter inside a value moves every later cell to the wrong column. */
function hasExtraCells({ cells }: CsvRow, columns: CsvColumns): boolean {
  return (
    hasSplitDate(cells, columns) ||
    cells.slice(columns.headerNames.length).some((cell) => cell.trim() !== "")
  );
}

/** The rows below another header would be read with the first table's columns. */
function isSecondHeader({ cells, dates }: DatedRow): boolean {
  const hasInvalidDate = dates.some(({ value }) => value.type === "invalid");
  return hasInvalidDate && mapColumns(cells) !== null;
}

/** Sorting a sheet can move its header below some of its rows. */
function listErrorsAboveHeader(table: CsvTable, currentYear: number): ParsedCsv["errors"] {
  const { columns, rowsAboveHeader } = table;
  return rowsAboveHeader
    .filter(({ cells }) => {
      const dates = listRowDates(cells, columns, currentYear);
      // "Exported on:" is the label of a detail about the file.
      const isNamed = /[^:]$/.test(readRowTitle(cells, columns));
      return isNamed && dates.some(({ value }) => value.type !== "invalid");
    })
    .map((row) => createRowIssue({ code: "aboveHeader", value: "" }, row, columns));
}

function readRows(rows: DatedRow[], columns: CsvColumns, readRow: RowReader): RowsResult {
  const result: RowsResult = {
    drafts: [],
    errors: [],
    warnings: [],
    undatedContactCount: 0,
  };
  for (const row of rows) {
    if (hasExtraCells(row, columns)) {
      result.errors.push(createRowIssue({ code: "tooManyCells", value: "" }, row, columns));
    } else if (row.dates.length > 0) {
      const { drafts, errors, warnings } = readRow(row.cells, row.dates);
      for (const draft of drafts) result.drafts.push(draft);
      for (const error of errors) result.errors.push(createRowIssue(error, row, columns));
      for (const warning of warnings) result.warnings.push(createRowIssue(warning, row, columns));
    } else if (columns.dialect === "contacts") {
      result.undatedContactCount += 1;
    } else {
      result.errors.push(createRowIssue({ code: "dateMissing", value: "" }, row, columns));
    }
  }
  return result;
}

function parseTable(table: CsvTable, options: CsvImportOptions): CsvImportResult {
  const columns = detectKindColumn(refineDialect(table.columns, table.rows), table.rows);
  const currentYear = options.today.year;
  const rows = table.rows.map((row) => ({
    ...row,
    dates: listRowDates(row.cells, columns, currentYear),
  }));
  const secondHeader = rows.find(isSecondHeader);
  if (secondHeader)
    return { status: "rejected", reason: "secondHeader", rowNumber: secondHeader.rowNumber };

  const unorderedDates = rows
    .filter((row) => !hasExtraCells(row, columns))
    .flatMap(({ dates }) =>
      dates.flatMap(({ text, value }) => (value.type === "unordered" ? { ...value, text } : [])),
    );
  const detectedOrders = detectDateOrders(unorderedDates);
  const getFileOrder = (date: UnorderedDate): DateOrder | null =>
    detectedOrders.get(date.separator) ?? columns.declaredDateOrder;
  const ambiguousDates = unorderedDates.filter(
    (date) => !getFileOrder(date) && dependsOnOrder(date),
  );
  const example =
    ambiguousDates.find((date) => listValidOrders(date).length > 1) ?? ambiguousDates[0];
  if (example && !options.dateOrder) {
    return { status: "ambiguousDateOrder", example: example.text, numbers: example.numbers };
  }

  // The last fallback applies only to dates whose result is the same in either order.
  const getDateOrder = (date: UnorderedDate): DateOrder =>
    getFileOrder(date) ?? options.dateOrder ?? "dayFirst";
  const result = readRows(rows, columns, createRowReader(columns, options, getDateOrder));
  return {
    status: "parsed",
    ...result,
    errors: [...listErrorsAboveHeader(table, currentYear), ...result.errors],
    ignoredColumnNames: listIgnoredColumnNames(columns, rows, currentYear),
  };
}

/** Reads the app's own export, a personal sheet, or an export of Google, Outlook or Birday. */
export function parseEventsCsv(bytes: Uint8Array, options: CsvImportOptions): CsvImportResult {
  if (bytes.length > MAX_FILE_BYTE_COUNT) return { status: "rejected", reason: "tooLarge" };
  const text = decodeUtf8(bytes);
  if (text === null) return { status: "rejected", reason: "notUtf8" };
  const table = readCsvTable(text);
  return table.status === "read" ? parseTable(table, options) : table;
}
