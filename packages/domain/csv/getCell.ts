import { unescapeFormula } from "./formulaEscape";
import type { CsvField } from "./headerNames";
import type { CsvColumns } from "./mapColumns";

/** Google Contacts joins the values of one cell with this. */
export const GOOGLE_VALUE_SEPARATOR = ":::";

/** Exports write ="07400" so that a spreadsheet keeps the value as text. */
const TEXT_FORMULA = /^="([^"]*)"$/;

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
