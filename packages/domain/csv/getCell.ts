import { unescapeFormula } from "./formulaEscape";
import type { CsvField } from "./headerNames";
import type { CsvColumns } from "./mapColumns";

/** Google Contacts joins the values of one cell with this. */
export const GOOGLE_VALUE_SEPARATOR = ":::";
/** Google Contacts marks its own groups, as in "* myContacts". */
export const GOOGLE_SYSTEM_GROUP = /^\*\s/;

/** Exports write ="07400" so that a spreadsheet keeps the value as text. */
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Outlook writes "0/0/00" or 1 January 4501, in the system's format, for no date. */
const OUTLOOK_EMPTY_DATE = /^(0+([./-] ?0+){2}|(0?1[./-] ?){2}4501|4501([./-] ?0?1){2})\.?$/;

/** A cell that is missing at the end of a row is empty. */
export function getCellAt(cells: readonly string[], index: number): string {
  const cell = cells[index];
  if (!cell) return "";
  const text = cell.trim();
  return TEXT_FORMULA.exec(text)?.[1]?.trim() ?? unescapeFormula(text);
}

/** Returns the first non-empty cell among the columns of `field`, or "". */
export function getCell(cells: readonly string[], columns: CsvColumns, field: CsvField): string {
  const indexes = columns.indexesByField.get(field);
  if (!indexes) return "";
  for (const index of indexes) {
    const cell = getCellAt(cells, index);
    if (cell !== "") return cell;
  }
  return "";
}

/** True for an empty cell, and for what people type in place of a number they do not know. */
export function isBlankValue(text: string): boolean {
  return /^([-–—?]*|n\/?a|none|null|unknown)$/i.test(text);
}

export function isOutlookEmptyDate(text: string): boolean {
  return OUTLOOK_EMPTY_DATE.test(text);
}

export function splitGoogleValues(cell: string): string[] {
  return cell.split(GOOGLE_VALUE_SEPARATOR).map((value) => value.trim());
}
