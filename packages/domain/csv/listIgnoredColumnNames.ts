import { getCell, getCellAt, isBlankValue } from "./getCell";
import type { CsvField } from "./headerNames";
import { type DatedRow, getDateYear } from "./listRowDates";
import type { CsvColumns } from "./mapColumns";
import { parseYear } from "./parseNumberCells";
import { readPhoneText } from "./readPhoneText";
import { readRowTitle } from "./readRowTitle";

type MappedCell = { field: CsvField; text: string };

/** True when another cell of `row` is read instead of this one, as a name is for a nickname. */
function isOverridden(
  { field, text }: MappedCell,
  { cells, dates }: DatedRow,
  columns: CsvColumns,
  currentYear: number,
): boolean {
  const mainDate = dates.find(({ kind }) => kind === null);
  switch (field) {
    case "title":
    case "firstName":
    case "middleName":
    case "lastName":
    case "nickname":
    case "fileAs":
    case "organization":
      return !readRowTitle(cells, columns).includes(text);
    case "phone":
      return !text.includes(readPhoneText(cells, columns));
    case "kind":
      return !mainDate;
    case "occasion":
      return !mainDate || getCell(cells, columns, "kind") !== "";
    case "day":
    case "month":
      return !mainDate?.text.includes(text);
    case "year":
      if (!mainDate) return true;
      return (
        mainDate.value.type !== "invalid" &&
        getDateYear(mainDate.value) !== parseYear(text, currentYear)
      );
    default:
      return false;
  }
}

/** Returns the name of each column with a value that is not imported. */
export function listIgnoredColumnNames(
  columns: CsvColumns,
  rows: DatedRow[],
  currentYear: number,
): string[] {
  if (columns.dialect === "contacts") return [];
  const fieldsByIndex = new Map(
    [...columns.indexesByField].flatMap(([field, indexes]) =>
      indexes.map((index) => [index, field] as const),
    ),
  );
  // One pass over the cells, since a header can be far wider than its rows.
  const filledIndexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      if (!fieldsByIndex.has(index) && cell.trim() !== "") filledIndexes.add(index);
    });
  }

  function isColumnIgnored(index: number): boolean {
    const field = fieldsByIndex.get(index);
    if (!field) return filledIndexes.has(index);
    if (columns.dialect === "candleday") return false;
    return rows.some((row) => {
      const text = getCellAt(row.cells, index);
      // A row without a date is already listed as an error.
      if (row.dates.length === 0 || isBlankValue(text)) return false;
      return isOverridden({ field, text }, row, columns, currentYear);
    });
  }

  return columns.headerNames.flatMap((name, index) =>
    isColumnIgnored(index) ? name || `#${index + 1}` : [],
  );
}
