import type { DateOrder } from "./csvImport";
import {
  ADDRESS_BOOK_KEY_PATTERN,
  type CsvField,
  GOOGLE_KEY_PATTERN,
  getHeaderKey,
  HEADER_KEYS_BY_FIELD,
  QUALIFIED_KEY_PATTERNS,
} from "./headerNames";

export type CsvColumns = {
  /** "candleday" is validated strictly. The others shorten long text to keep the date. */
  dialect: "candleday" | "contacts" | "sheet";
  headerNames: string[];
  /** Only `phone` has several indexes, in order of preference. */
  indexesByField: Map<CsvField, number[]>;
  /** Google's "Event N - Label" and "Event N - Value" pairs. `labelIndex` is -1 when absent. */
  eventColumns: { labelIndex: number; valueIndex: number }[];
  /** The order that a header such as "Birthday (dd/mm/yyyy)" declares. */
  declaredDateOrder: DateOrder | null;
};

type IndexesByField = CsvColumns["indexesByField"];

const NAME_FIELDS: CsvField[] = ["name", "firstName", "lastName"];
const TITLE_FIELDS: CsvField[] = [...NAME_FIELDS, "title", "nickname"];
const DATE_FIELDS: CsvField[] = ["birthday", "anniversary", "date"];
const FALLBACK_TITLE_KEYS = ["EVENT", "DESCRIPTION", "OCCASION", "DETAILS"];

const MAX_HEADER_NAME_LENGTH = 100;
const DATA_CELL_PATTERN = /^\d{1,2}$|^\d+[./-]\d+[./-]\d+$/;

function hasAnyField(indexesByField: IndexesByField, fields: CsvField[]): boolean {
  return fields.some((field) => indexesByField.has(field));
}

function hasDayAndMonth(indexesByField: IndexesByField): boolean {
  return indexesByField.has("day") && indexesByField.has("month");
}

function matchListedKeys(keys: string[]): IndexesByField {
  const indexesByField: IndexesByField = new Map();
  for (const [field, fieldKeys] of HEADER_KEYS_BY_FIELD) {
    const indexes = fieldKeys.map((key) => keys.indexOf(key)).filter((index) => index >= 0);
    if (indexes.length === 0) continue;
    indexesByField.set(field, field === "phone" ? indexes : indexes.slice(0, 1));
  }
  return indexesByField;
}

function matchQualifiedKeys(keys: string[], indexesByField: IndexesByField): void {
  const hasTitle = hasAnyField(indexesByField, [...NAME_FIELDS, "title"]);
  const hasDate = hasAnyField(indexesByField, ["birthday", "date", "day"]);
  const usedIndexes = new Set([...indexesByField.values()].flat());
  for (const [field, pattern] of QUALIFIED_KEY_PATTERNS) {
    if (field === "birthday" ? hasDate : hasTitle) continue;
    if (field === "name" && indexesByField.has("firstName")) continue;
    const index = keys.findIndex((key, index) => !usedIndexes.has(index) && pattern.test(key));
    if (index < 0) continue;
    indexesByField.set(field, [index]);
    usedIndexes.add(index);
  }
}

function moveField(indexesByField: IndexesByField, source: CsvField, target: CsvField): void {
  const indexes = indexesByField.get(source);
  if (indexes && !indexesByField.has(target)) indexesByField.set(target, indexes);
  indexesByField.delete(source);
}

/** Resolves the header names whose meaning depends on the other columns. */
function resolveAmbiguousFields(indexesByField: IndexesByField, keys: string[]): void {
  // Beside a first or last name, "Title" is an honorific.
  if (hasAnyField(indexesByField, ["firstName", "lastName"])) indexesByField.delete("title");
  // Without a name, "Event" or "Description" says what the date is.
  const titleIndex = FALLBACK_TITLE_KEYS.map((key) => keys.indexOf(key)).find(
    (index) => index >= 0,
  );
  if (titleIndex !== undefined && !hasAnyField(indexesByField, TITLE_FIELDS)) {
    for (const [field, indexes] of indexesByField) {
      if (indexes.includes(titleIndex)) indexesByField.delete(field);
    }
    indexesByField.set("title", [titleIndex]);
  }
  moveField(indexesByField, "description", "note");
  // Beside a birthday, "Date" is another fact, such as the day that the row was added.
  if (indexesByField.has("birthday")) indexesByField.delete("date");
  // "Tag" is German for "day".
  if (keys.includes("MONAT") && keys.includes("TAG")) moveField(indexesByField, "tags", "day");
}

function findEventColumns(keys: string[]): CsvColumns["eventColumns"] {
  return keys.flatMap((key, valueIndex) => {
    const prefix = /^(EVENT\d+)VALUE$/.exec(key)?.[1];
    if (!prefix) return [];
    const labelIndex = Math.max(keys.indexOf(`${prefix}LABEL`), keys.indexOf(`${prefix}TYPE`));
    return { labelIndex, valueIndex };
  });
}

function getDialect(indexesByField: IndexesByField, keys: string[]): CsvColumns["dialect"] {
  const isAddressBook =
    indexesByField.has("firstName") && keys.some((key) => ADDRESS_BOOK_KEY_PATTERN.test(key));
  if (isAddressBook || keys.some((key) => GOOGLE_KEY_PATTERN.test(key))) return "contacts";
  const hasOwnColumns = hasDayAndMonth(indexesByField) && keys.includes("TITLE");
  return hasOwnColumns && !hasAnyField(indexesByField, NAME_FIELDS) ? "candleday" : "sheet";
}

function getDeclaredDateOrder(dateHeaderNames: string[]): DateOrder | null {
  const text = dateHeaderNames.join("\n");
  const isDayFirst = /\b(dd?|day)[./-](mm?|month)\b/i.test(text);
  const isMonthFirst = /(^|[^./-])\b(mm?|month)[./-](dd?|day)\b/i.test(text);
  if (isDayFirst === isMonthFirst) return null;
  return isDayFirst ? "dayFirst" : "monthFirst";
}

/** Returns null unless `cells` is a header that names a title column and a date column. */
export function mapColumns(cells: readonly string[]): CsvColumns | null {
  const headerNames = cells.map((cell) => cell.trim().slice(0, MAX_HEADER_NAME_LENGTH));
  if (headerNames.some((name) => DATA_CELL_PATTERN.test(name))) return null;

  const keys = headerNames.map(getHeaderKey);
  const indexesByField = matchListedKeys(keys);
  matchQualifiedKeys(keys, indexesByField);
  resolveAmbiguousFields(indexesByField, keys);
  const eventColumns = findEventColumns(keys);

  const hasDate =
    hasAnyField(indexesByField, DATE_FIELDS) ||
    hasDayAndMonth(indexesByField) ||
    eventColumns.length > 0;
  if (!hasDate || !hasAnyField(indexesByField, TITLE_FIELDS)) return null;

  const dateIndexes = DATE_FIELDS.flatMap((field) => indexesByField.get(field) ?? []);
  return {
    dialect: getDialect(indexesByField, keys),
    headerNames,
    indexesByField,
    eventColumns,
    declaredDateOrder: getDeclaredDateOrder(dateIndexes.map((index) => headerNames[index] ?? "")),
  };
}
