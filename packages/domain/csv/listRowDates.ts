import type { EventKind } from "../event/event";
import type { CellIssue, CsvErrorCode } from "./csvImport";
import { GOOGLE_VALUE_SEPARATOR, getCell, getCellAt, isBlankValue } from "./getCell";
import type { CsvColumns } from "./mapColumns";
import { type DateCell, parseDateCell } from "./parseDateCell";
import { parseKind } from "./parseKind";
import { parseMonthName } from "./parseMonthName";
import { parseInteger, parseYear } from "./parseNumberCells";

type InvalidDate = { type: "invalid"; error: CellIssue<CsvErrorCode> };

export type RowDate = {
  text: string;
  value: DateCell | InvalidDate;
  /** Null for the row's main date, whose kind the kind column decides. */
  kind: EventKind | null;
  /** A custom name that Google Contacts gives the date, or "". */
  label: string;
};

/** Outlook writes "0/0/00", or its equivalent in the system's format, for no date. */
const ZERO_DATE = /^0+[./-]0+[./-]0+$/;
/** "None" as newer versions of Outlook store it. */
const OUTLOOK_NO_DATE = /^0?1[./-]0?1[./-]4501$/;

function hasDateText(text: string): boolean {
  return !isBlankValue(text) && !ZERO_DATE.test(text) && !OUTLOOK_NO_DATE.test(text);
}

function createInvalidDate(code: CsvErrorCode, value: string): InvalidDate {
  return { type: "invalid", error: { code, value } };
}

function parseDateText(text: string, currentYear: number): RowDate["value"] {
  return parseDateCell(text, currentYear) ?? createInvalidDate("dateInvalid", text);
}

function parseDayAndMonth(dayText: string, monthText: string): RowDate["value"] {
  if (dayText === "") return createInvalidDate("dayMissing", "");
  if (monthText === "") return createInvalidDate("monthMissing", "");
  const day = parseInteger(dayText);
  const month = parseInteger(monthText) ?? parseMonthName(monthText);
  if (day === null) return createInvalidDate("dayInvalid", dayText);
  if (month === null) return createInvalidDate("monthInvalid", monthText);
  return { type: "ordered", date: { day, month, year: null } };
}

/** Takes the year from its own column when the date has none. */
function addYear(value: RowDate["value"], text: string, currentYear: number): RowDate["value"] {
  if (value.type === "invalid" || isBlankValue(text)) return value;
  if ((value.type === "unordered" ? value.year : value.date.year) !== null) return value;
  const year = parseYear(text, currentYear);
  if (year === null) return createInvalidDate("yearInvalid", text);
  return value.type === "unordered"
    ? { ...value, year }
    : { ...value, date: { ...value.date, year } };
}

function readMainDate(cells: string[], columns: CsvColumns, currentYear: number): RowDate | null {
  const dateText = getCell(cells, columns, "birthday") || getCell(cells, columns, "date");
  const monthText = getCell(cells, columns, "month");
  // Beside a month column, "Birth day" or "Date" can hold the day alone.
  const isDayOnly = columns.indexesByField.has("month") && /^\d\d?[a-z.]{0,2}$/i.test(dateText);
  const dayText = isDayOnly ? dateText : getCell(cells, columns, "day");
  const isWholeDate = hasDateText(dateText) && !isDayOnly;
  if (!isWholeDate && dayText === "" && monthText === "") return null;

  const value = isWholeDate
    ? parseDateText(dateText, currentYear)
    : parseDayAndMonth(dayText, monthText);
  return {
    text: isWholeDate ? dateText : `${dayText} ${monthText}`,
    value: addYear(value, getCell(cells, columns, "year"), currentYear),
    kind: null,
    label: "",
  };
}

function splitValues(cell: string): string[] {
  return cell.split(GOOGLE_VALUE_SEPARATOR).map((value) => value.trim());
}

function listLabelledTexts(cells: string[], columns: CsvColumns): [string, string][] {
  const eventTexts = columns.eventColumns.flatMap(({ labelIndex, valueIndex }) => {
    const labels = splitValues(getCellAt(cells, labelIndex));
    return splitValues(getCellAt(cells, valueIndex)).map((text, index): [string, string] => [
      (labels[index] ?? labels[0] ?? "").replace(/^\* /, ""),
      text,
    ]);
  });
  return [["anniversary", getCell(cells, columns, "anniversary")], ...eventTexts];
}

/** Returns the row's main date, then its anniversary and other dates. */
export function listRowDates(cells: string[], columns: CsvColumns, currentYear: number): RowDate[] {
  const mainDate = readMainDate(cells, columns, currentYear);
  const otherDates = listLabelledTexts(cells, columns)
    .filter(([, text]) => hasDateText(text))
    .map(([label, text]): RowDate => {
      const kind = parseKind(label);
      const value = parseDateText(text, currentYear);
      return { text, value, kind: kind ?? "other", label: kind ? "" : label };
    });
  return mainDate ? [mainDate, ...otherDates] : otherDates;
}
