import type { CalendarDate } from "../date/calendarDate";
import type { EventDate, EventDraft } from "../event/event";
import { createEventFieldsSchema, type EventErrorCode } from "../event/eventSchema";
import type { CellIssue, CsvImportOptions, DateOrder } from "./csvImport";
import { applyDateOrder } from "./dateOrder";
import { getCell } from "./getCell";
import type { RowDate } from "./listRowDates";
import type { CsvColumns } from "./mapColumns";
import type { UnorderedDate } from "./parseDateCell";
import { type RowContext, type RowFields, readNote, readRowFields } from "./readRowFields";
import { readRowKind } from "./readRowKind";

type RowResult = Pick<RowContext, "errors" | "warnings"> & { drafts: EventDraft[] };

export type RowReader = (cells: string[], dates: RowDate[]) => RowResult;

/** Apple's contacts store this year for a birthday without one. */
const PLACEHOLDER_YEAR = 1604;

function getIssueValue(code: EventErrorCode, date: EventDate, row: RowContext): string {
  switch (code) {
    case "dayOutOfRange":
    case "dateDoesNotExist":
      return String(date.day);
    case "monthOutOfRange":
      return String(date.month);
    case "yearOutOfRange":
      return String(date.year);
    case "offsetInvalid":
      return getCell(row.cells, row.columns, "offsets");
    case "timeInvalid":
      return getCell(row.cells, row.columns, "time");
    default:
      return "";
  }
}

function isLaterThisYear({ day, month, year }: EventDate, today: CalendarDate): boolean {
  return year === today.year && (month === today.month ? day > today.day : month > today.month);
}

function removeRepeatedIssues<Code>(issues: CellIssue<Code>[]): CellIssue<Code>[] {
  if (issues.length < 2) return issues;
  return [...new Map(issues.map((issue) => [`${issue.code} ${issue.value}`, issue])).values()];
}

/** Returns a function that turns one row into a draft per valid date, and its issues. */
export function createRowReader(
  columns: CsvColumns,
  options: CsvImportOptions,
  getDateOrder: (date: UnorderedDate) => DateOrder,
): RowReader {
  const schema = createEventFieldsSchema(options.today.year);

  function readDate(row: RowContext, { text, value }: RowDate): EventDate | null {
    if (value.type === "invalid") {
      row.errors.push(value.error);
      return null;
    }
    if (value.type === "serialNumber")
      row.warnings.push({ code: "dateFromSerialNumber", value: text });
    const date =
      value.type === "unordered" ? applyDateOrder(value, getDateOrder(value)) : value.date;
    const isYearUnknown = /^(false|no|0)$/i.test(getCell(row.cells, columns, "hasYear"));
    return isYearUnknown || date.year === PLACEHOLDER_YEAR ? { ...date, year: null } : date;
  }

  function readDraft(row: RowContext, fields: RowFields, rowDate: RowDate): EventDraft | null {
    const previousErrorCount = row.errors.length;
    const date = readDate(row, rowDate);
    if (!date) return null;
    const { kind, label } = rowDate.kind ? rowDate : readRowKind(row);
    // A plain literal: validating an object built by spreading takes half as long again.
    const result = schema.safeParse({
      title: fields.title,
      kind,
      day: date.day,
      month: date.month,
      year: date.year,
      note: readNote(row, label),
      phone: fields.phone,
      reminderOffsets: fields.reminderOffsets,
      reminderTime: fields.reminderTime,
      customNotificationText: fields.customNotificationText,
    });
    const errorCodes = result.error?.issues.map((issue) => issue.message as EventErrorCode);
    for (const code of new Set(errorCodes)) {
      row.errors.push({ code, value: getIssueValue(code, date, row) });
    }
    const isValid = result.success && row.errors.length === previousErrorCount;
    if (!isValid) return null;
    // A two-digit year can mean the previous century, and a spreadsheet adds the year of entry.
    if (columns.dialect !== "candleday" && isLaterThisYear(date, options.today)) {
      row.warnings.push({ code: "dateInFuture", value: rowDate.text });
    }
    return { ...result.data, tagNames: fields.tagNames };
  }

  return (cells, dates) => {
    const row: RowContext = { cells, columns, options, errors: [], warnings: [] };
    const fields = readRowFields(row);
    const hasValidFields = row.errors.length === 0;
    const drafts = hasValidFields
      ? dates.flatMap((date) => readDraft(row, fields, date) ?? [])
      : [];
    return {
      drafts,
      errors: removeRepeatedIssues(row.errors),
      warnings: drafts.length > 0 ? removeRepeatedIssues(row.warnings) : [],
    };
  };
}
