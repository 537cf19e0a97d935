import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "../event/event";
import { MAX_TAG_NAME_LENGTH, TAG_SEPARATOR } from "../tag/tag";
import { isWithinLength, truncateText } from "../text/text";
import type { CellIssue, CsvErrorCode, CsvImportOptions, CsvWarningCode } from "./csvImport";
import { GOOGLE_SYSTEM_GROUP, GOOGLE_VALUE_SEPARATOR, getCell } from "./getCell";
import type { CsvColumns } from "./mapColumns";
import { parseOffsets, parseTime } from "./parseNumberCells";
import { parsePhoneCell } from "./parsePhoneCell";
import { readPhoneText } from "./readPhoneText";
import { readRowTitle } from "./readRowTitle";

/** One row, and the issues that the functions below append while they read it. */
export type RowContext = {
  cells: string[];
  columns: CsvColumns;
  options: CsvImportOptions;
  errors: CellIssue<CsvErrorCode>[];
  warnings: CellIssue<CsvWarningCode>[];
};

/** The fields that all dates of a row share, before the event schema validates them. */
export type RowFields = {
  title: string;
  tagNames: string[];
  phone: string | null;
  reminderOffsets: readonly (number | null)[];
  reminderTime: string;
  customNotificationText: string;
};

/** The app's own tag names can contain commas and semicolons, and an address book's commas. */
const TAG_SEPARATORS: Record<CsvColumns["dialect"], string | RegExp> = {
  candleday: TAG_SEPARATOR,
  contacts: new RegExp(`${GOOGLE_VALUE_SEPARATOR}|[;${TAG_SEPARATOR}]`),
  sheet: new RegExp(`[,;${TAG_SEPARATOR}]`),
};

/** Leaves the app's own format unchanged, so that validation reports the length as an error. */
function shortenText(
  row: RowContext,
  text: string,
  maxLength: number,
  code: CsvWarningCode,
): string {
  if (row.columns.dialect === "candleday" || isWithinLength(text, maxLength)) return text;
  row.warnings.push({ code, value: text });
  return truncateText(text, maxLength);
}

function readTagNames(row: RowContext): string[] {
  const isContact = row.columns.dialect === "contacts";
  const names = getCell(row.cells, row.columns, "tags")
    .split(TAG_SEPARATORS[row.columns.dialect])
    .map((name) => name.trim())
    .filter((name) => name !== "" && !(isContact && GOOGLE_SYSTEM_GROUP.test(name)))
    .map((name) => shortenText(row, name, MAX_TAG_NAME_LENGTH, "tagNameShortened"));
  const longName = names.find((name) => !isWithinLength(name, MAX_TAG_NAME_LENGTH));
  if (longName) row.errors.push({ code: "tagNameTooLong", value: longName });
  return names;
}

function readPhone(row: RowContext): string | null {
  const text = readPhoneText(row.cells, row.columns);
  if (text === "") return null;
  const phone = parsePhoneCell(text, row.options.regionCode);
  if (phone === null) row.warnings.push({ code: "phoneOmitted", value: text });
  return phone;
}

export function readRowFields(row: RowContext): RowFields {
  const { cells, columns, options } = row;
  const offsetsText = getCell(cells, columns, "offsets");
  const timeText = getCell(cells, columns, "time");
  // An event without reminders is exported with empty offsets and its time.
  const hasOwnOffsets =
    offsetsText !== "" || (timeText !== "" && columns.indexesByField.has("offsets"));
  return {
    title: shortenText(row, readRowTitle(cells, columns), MAX_TITLE_LENGTH, "titleShortened"),
    tagNames: readTagNames(row),
    phone: readPhone(row),
    reminderOffsets: hasOwnOffsets ? parseOffsets(offsetsText) : options.defaultOffsets,
    reminderTime: timeText === "" ? options.defaultTime : (parseTime(timeText) ?? ""),
    customNotificationText: getCell(cells, columns, "customText"),
  };
}

/** `dateLabel` becomes the first line, since no other field can hold it. */
export function readNote(row: RowContext, dateLabel: string): string {
  const note = [dateLabel, getCell(row.cells, row.columns, "note")].filter(Boolean).join("\n");
  return shortenText(row, note, MAX_NOTE_LENGTH, "noteShortened");
}
