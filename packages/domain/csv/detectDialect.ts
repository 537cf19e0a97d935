import { EXPORT_HEADER } from "./formatEventsCsv";
import {
  GOOGLE_SYSTEM_GROUP,
  GOOGLE_VALUE_SEPARATOR,
  getCell,
  isOutlookEmptyDate,
} from "./getCell";
import { getHeaderKey } from "./headerNames";
import type { CsvColumns, IndexesByField } from "./mapColumns";
import type { CsvRow } from "./readCsvTable";

const EXPORT_KEYS = EXPORT_HEADER.map(getHeaderKey);

/** Columns that only Google Contacts writes. */
const GOOGLE_KEY =
  /^(GROUPMEMBERSHIP|ADDITIONALNAME|PHONETICFIRSTNAME|(PHONE|EMAIL|EVENT)\d+VALUE)$/;
/** Columns that only Outlook writes. */
const OUTLOOK_KEY = /^(EMAILDISPLAYNAME|EMAIL2ADDRESS|BUSINESSPHONE2|BUSINESSFAX|WEITEREVORNAMEN)$/;
const HONORIFIC_KEY = /^(TITLE|ANREDE|TITRE|TRATAMIENTO)$/;

/** A personal sheet can have any one of Outlook's common columns, but rarely this combination. */
function isAddressBookHeader(indexesByField: IndexesByField, keys: string[]): boolean {
  if (keys.some((key) => GOOGLE_KEY.test(key) || OUTLOOK_KEY.test(key))) return true;
  return (
    keys.some((key) => HONORIFIC_KEY.test(key)) &&
    indexesByField.has("middleName") &&
    indexesByField.has("phone") &&
    indexesByField.has("tags")
  );
}

export function detectDialect(
  indexesByField: IndexesByField,
  keys: string[],
): CsvColumns["dialect"] {
  if (isAddressBookHeader(indexesByField, keys)) return "contacts";
  const mappedIndexes = [...indexesByField.values()].flat();
  const hasOnlyOwnColumns = mappedIndexes.every((index) => EXPORT_KEYS.includes(keys[index] ?? ""));
  return hasOnlyOwnColumns ? "candleday" : "sheet";
}

function hasAddressBookValue(cells: string[], columns: CsvColumns): boolean {
  const tagsText = getCell(cells, columns, "tags");
  return (
    tagsText.includes(GOOGLE_VALUE_SEPARATOR) ||
    GOOGLE_SYSTEM_GROUP.test(tagsText) ||
    isOutlookEmptyDate(getCell(cells, columns, "birthday")) ||
    isOutlookEmptyDate(getCell(cells, columns, "anniversary"))
  );
}

/** Recognizes by its values an address book that was exported with only a few columns. */
export function refineDialect(columns: CsvColumns, rows: CsvRow[]): CsvColumns {
  const isAddressBook =
    columns.dialect === "sheet" &&
    columns.indexesByField.has("firstName") &&
    rows.some(({ cells }) => hasAddressBookValue(cells, columns));
  return isAddressBook ? { ...columns, dialect: "contacts" } : columns;
}

export function isBirdayExport(columns: CsvColumns): boolean {
  return columns.indexesByField.has("hasYear");
}
