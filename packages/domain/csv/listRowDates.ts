import type { EventKind } from "../event/event";
import type { CellIssue, CsvErrorCode } from "./csvImport";
import { getCell, getCellAt, isBlankValue, isOutlookEmptyDate, splitGoogleValues } from "./getCell";
import type { CsvColumns } from "./mapColumns";
import { type DateCell, isYearToken, parseDateCell } from "./parseDateCell";
import { parseKind } from "./parseKind";
import { parseMonthName } from "./parseMonthName";
import { parseInteger, parseYear } from "./parseNumberCells";
import type { CsvRow } from "./readCsvTable";

type InvalidDate = { type: "invalid"; error: CellIssue<CsvErrorCode> };

export type RowDate = {
  text: string;
  value: DateCell | InvalidDate;
  /** Null for the row's main date, whose kind the kind column decides. */
  kind: EventKind | null;
  /** A custom name that Google Contacts gives the date, or "". */
  label: string;
};

export type DatedRow = CsvRow & { dates: RowDate[] };

function hasDateText(text: string): boolean {
  return !isBlankValue(text) && !isOutlookEmptyDate(text);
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

export function getDateYear(value: DateCell): number | null {
  return value.type === "unordered" ? value.year : value.date.year;
}

function replaceYear(value: RowDate["value"], year: number | null): RowDate["value"] {
  if (value.type === "invalid") return value;
  return value.type === "unordered"
    ? { ...value, year }
    : { ...value, date: { ...value.date, year } };
}

/** Takes the year column's `text` when the date has no year or a later one. */
function addYear(value: RowDate["value"], text: string, currentYear: number): RowDate["value"] {
  if (value.type === "invalid" || isBlankValue(text)) return value;
  const year = parseYear(text, currentYear);
  const dateYear = getDateYear(value);
  if (dateYear === null) {
    return year === null ? createInvalidDate("yearInvalid", text) : replaceYear(value, year);
  }
  // A spreadsheet completes "14/3" with the year of entry. A small number is a school year.
  const isEarlierYear = year !== null && year < dateYear && isYearToken(text);
  return isEarlierYear ? replaceYear(value, year) : value;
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
    value: addYear(
      columns.isNextOccurrence ? replaceYear(value, null) : value,
      getCell(cells, columns, "year"),
      currentYear,
    ),
    kind: null,
    label: "",
  };
}

function listLabelledTexts(cells: string[], columns: CsvColumns): [string, string][] {
  const eventTexts = columns.eventColumns.flatMap(({ labelIndex, valueIndex }) => {
    const labels = splitGoogleValues(getCellAt(cells, labelIndex));
    return splitGoogleValues(getCellAt(cells, valueIndex)).map((text, index): [string, string] => [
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
