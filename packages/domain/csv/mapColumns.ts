import type { DateOrder } from "./csvImport";
import { detectDialect } from "./detectDialect";
import { type CsvField, getHeaderKey, HEADER_KEYS_BY_FIELD } from "./headerNames";
import { matchQualifiedDates, matchQualifiedNames } from "./matchQualifiedKeys";

/** A pair such as Google's "Event 1 - Label" and "Event 1 - Value". `labelIndex` can be -1. */
type LabelledColumn = { labelIndex: number; valueIndex: number };

export type CsvColumns = {
  /** "candleday" is validated strictly. The others shorten long text to keep the date. */
  dialect: "candleday" | "contacts" | "sheet";
  headerNames: string[];
  /** Only `phone` has several indexes, in order of preference. */
  indexesByField: Map<CsvField, number[]>;
  eventColumns: LabelledColumn[];
  phoneColumns: LabelledColumn[];
  /** True for "Next birthday", whose year is not the year of birth. */
  isNextOccurrence: boolean;
  /** The order that a header such as "Birthday (dd/mm/yyyy)" declares. */
  declaredDateOrder: DateOrder | null;
};

export type IndexesByField = CsvColumns["indexesByField"];

const TITLE_FIELDS: CsvField[] = ["name", "firstName", "lastName", "title", "nickname", "fileAs"];
const DATE_FIELDS: CsvField[] = ["birthday", "anniversary", "date"];
const FALLBACK_TITLE_KEYS = ["EVENT", "DESCRIPTION", "OCCASION", "DETAILS"];
const NEXT_BIRTHDAY_KEY = /^(NEXT|UPCOMING)(BIRTHDAY|BDAY)S?$/;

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

function moveField(indexesByField: IndexesByField, source: CsvField, target: CsvField): void {
  const indexes = indexesByField.get(source);
  if (indexes && !indexesByField.has(target)) indexesByField.set(target, indexes);
  indexesByField.delete(source);
}

/** Resolves the header names whose meaning depends on the other columns. */
function resolveAmbiguousFields(indexesByField: IndexesByField, keys: string[]): void {
  // Beside a first or last name, "Title" is an honorific.
  if (hasAnyField(indexesByField, ["firstName", "lastName"])) indexesByField.delete("title");
  // A last name alone does not identify a person.
  if (indexesByField.has("lastName") && !hasAnyField(indexesByField, ["name", "firstName"])) {
    moveField(indexesByField, "nickname", "name");
  }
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
  // "Aniversario" is a birthday in Portuguese, and an anniversary beside the Spanish "Cumpleaños".
  if (keys.includes("CUMPLEANOS") && keys.includes("ANIVERSARIO")) {
    indexesByField.set("anniversary", [keys.indexOf("ANIVERSARIO")]);
  }
}

/** Takes "Next birthday" as the birthday when there is no other date. Returns whether it did. */
function matchNextBirthday(indexesByField: IndexesByField, keys: string[]): boolean {
  if (hasAnyField(indexesByField, ["birthday", "date"]) || hasDayAndMonth(indexesByField)) {
    return false;
  }
  const index = keys.findIndex((key) => NEXT_BIRTHDAY_KEY.test(key));
  if (index >= 0) indexesByField.set("birthday", [index]);
  return index >= 0;
}

/** The first group of `valueKeyPattern` is the prefix that the two keys of a pair share. */
function findLabelledColumns(keys: string[], valueKeyPattern: RegExp): LabelledColumn[] {
  return keys.flatMap((key, valueIndex) => {
    const prefix = valueKeyPattern.exec(key)?.[1];
    if (!prefix) return [];
    const labelIndex = Math.max(keys.indexOf(`${prefix}LABEL`), keys.indexOf(`${prefix}TYPE`));
    return { labelIndex, valueIndex };
  });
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
  matchQualifiedDates(indexesByField, keys);
  matchQualifiedNames(indexesByField, keys);
  resolveAmbiguousFields(indexesByField, keys);
  const isNextOccurrence = matchNextBirthday(indexesByField, keys);
  const eventColumns = findLabelledColumns(keys, /^(EVENT\d+)VALUE$/);

  const hasDate =
    hasAnyField(indexesByField, DATE_FIELDS) ||
    hasDayAndMonth(indexesByField) ||
    eventColumns.length > 0;
  if (!hasDate || !hasAnyField(indexesByField, TITLE_FIELDS)) return null;

  const dateIndexes = DATE_FIELDS.flatMap((field) => indexesByField.get(field) ?? []);
  return {
    dialect: detectDialect(indexesByField, keys),
    headerNames,
    indexesByField,
    eventColumns,
    phoneColumns: findLabelledColumns(keys, /^(PHONE\d+)VALUE$/),
    isNextOccurrence,
    declaredDateOrder: getDeclaredDateOrder(dateIndexes.map((index) => headerNames[index] ?? "")),
  };
}

/** Maps a header such as ",Birthday", whose empty first cell is above the names. */
export function mapColumnsWithUnnamedTitle(cells: readonly string[]): CsvColumns | null {
  const [firstCell, ...otherCells] = cells;
  const columns = firstCell?.trim() === "" ? mapColumns(["Name", ...otherCells]) : null;
  // With another column before the date, the first one can hold row numbers instead.
  const isDateSecond = DATE_FIELDS.some((field) => columns?.indexesByField.get(field)?.[0] === 1);
  return isDateSecond ? columns : null;
}
