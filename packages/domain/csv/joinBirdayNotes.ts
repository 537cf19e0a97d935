import { isBirdayExport } from "./detectDialect";
import { getCell } from "./getCell";
import type { CsvColumns } from "./mapColumns";
import type { CsvRow } from "./readCsvTable";

const BIRDAY_TYPE = /^(BIRTHDAY|ANNIVERSARY|DEATH|NAME_DAY|OTHER)$/;

function hasYearFlag(cells: string[], columns: CsvColumns): boolean {
  return /^(true|false)$/i.test(getCell(cells, columns, "hasYear"));
}

function isEventRow(cells: string[], columns: CsvColumns): boolean {
  return (
    BIRDAY_TYPE.test(getCell(cells, columns, "occasion")) ||
    hasYearFlag(cells, columns) ||
    /\d/.test(getCell(cells, columns, "date"))
  );
}

/** Omits the empty cells with which a spreadsheet pads a row. */
function joinCells(cells: string[], delimiter: string): string {
  let length = cells.length;
  while (cells[length - 1] === "") length -= 1;
  return cells.slice(0, length).join(delimiter);
}

/**
 * Birday never quotes its last column, the note, so a comma in it adds a cell and a line break
 * adds a row. Returns `rows` with each note in one cell, or unchanged for any other file.
 */
export function joinBirdayNotes(rows: CsvRow[], columns: CsvColumns, delimiter: string): CsvRow[] {
  const noteIndex = columns.headerNames.length - 1;
  const isNoteLast = columns.indexesByField.get("note")?.[0] === noteIndex;
  if (!isBirdayExport(columns) || !isNoteLast) return rows;

  const joinedRows: CsvRow[] = [];
  for (const { rowNumber, cells } of rows) {
    const previousCells = joinedRows.at(-1)?.cells;
    if (previousCells?.[noteIndex] && !isEventRow(cells, columns)) {
      previousCells[noteIndex] += `\n${joinCells(cells, delimiter)}`;
    } else if (hasYearFlag(cells, columns)) {
      const note = joinCells(cells.slice(noteIndex), delimiter);
      // Kotlin formats a missing surname or note as "null".
      const values = [...cells.slice(0, noteIndex), note].map((cell) =>
        cell === "null" ? "" : cell,
      );
      joinedRows.push({ rowNumber, cells: values });
    } else {
      joinedRows.push({ rowNumber, cells: [...cells] });
    }
  }
  return joinedRows;
}
