import Papa from "papaparse";

import { MAX_CSV_ROW_COUNT, type RejectedCsv } from "./csvImport";
import { joinBirdayNotes } from "./joinBirdayNotes";
import { type CsvColumns, mapColumns, mapColumnsWithUnnamedTitle } from "./mapColumns";
import { escapeLiteralQuotes, removeSpacesBeforeQuotedCells } from "./normalizeQuotes";

export type CsvRow = { rowNumber: number; cells: string[] };

/** Blank rows and repeats of the header are omitted. */
export type CsvTable = {
  status: "read";
  columns: CsvColumns;
  rowsAboveHeader: CsvRow[];
  rows: CsvRow[];
};

type Header = { delimiter: string; rowNumber: number; columns: CsvColumns };

type ColumnMapper = (cells: string[]) => CsvColumns | null;

const DELIMITERS = [",", ";", "\t"];
/** Excel reads this line as an instruction and does not count it as a row. */
const SEPARATOR_LINE = /^"?sep=[,;\t]"?[,;\t]*\n/i;
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 100;
/** The height of an Excel sheet, which bounds the blank rows that a real file can hold. */
const MAX_ROW_NUMBER = 1_048_576;

// An explicit newline skips papaparse's detection, which is quadratic on Hermes. Its fast mode
// would split the whole text before the row limit applies.
const PARSE_CONFIG = { newline: "\n", fastMode: false } as const;

function findHeaderWithDelimiter(
  text: string,
  delimiter: string,
  mapCells: ColumnMapper,
): Header | null {
  const unpaddedText = removeSpacesBeforeQuotedCells(text, delimiter);
  const { data } = Papa.parse<string[]>(escapeLiteralQuotes(unpaddedText, delimiter), {
    ...PARSE_CONFIG,
    delimiter,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  let header: Header | null = null;
  for (const [index, cells] of data.entries()) {
    const columns = cells.length > 1 ? mapCells(cells) : null;
    // A row of group names can match too, so a more detailed row directly below it wins.
    if (columns && columns.indexesByField.size > (header?.columns.indexesByField.size ?? 0)) {
      header = { delimiter, rowNumber: index + 1, columns };
    } else if (header) {
      break;
    }
  }
  return header;
}

function findHeader(text: string, mapCells: ColumnMapper): Header | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap(
    (delimiter) => findHeaderWithDelimiter(start, delimiter, mapCells) ?? [],
  ).sort((left, right) => left.rowNumber - right.rowNumber)[0];
}

function parseRows(text: string, header: Header): CsvTable | RejectedCsv {
  const { delimiter, columns } = header;
  const table: CsvTable = { status: "read", columns, rowsAboveHeader: [], rows: [] };
  let rejection: RejectedCsv | null = null;
  let rowNumber = 0;

  function addRow(cells: string[]): void {
    const isBlank = cells.every((cell) => cell.trim() === "");
    const isHeader = columns.headerNames.every((name, index) => name === cells[index]?.trim());
    if (isBlank || isHeader || rowNumber === header.rowNumber) return;
    (rowNumber < header.rowNumber ? table.rowsAboveHeader : table.rows).push({ rowNumber, cells });
  }

  Papa.parse<string[]>(text, {
    ...PARSE_CONFIG,
    delimiter,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      addRow(data);
      // A stray quote merges the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) rejection = { status: "rejected", reason: "unclosedQuote", rowNumber };
      else if (table.rows.length > MAX_CSV_ROW_COUNT || rowNumber > MAX_ROW_NUMBER + 1) {
        rejection = { status: "rejected", reason: "tooManyRows" };
      }
      if (rejection) parser.abort();
    },
  });
  return rejection ?? table;
}

function readRows(text: string, header: Header): CsvTable | RejectedCsv {
  const { delimiter, columns } = header;
  const unpaddedText = removeSpacesBeforeQuotedCells(text, delimiter);
  let table = parseRows(unpaddedText, header);
  // Only a file with a quote error pays for the escaping.
  if (table.status === "rejected" && table.reason === "unclosedQuote") {
    table = parseRows(escapeLiteralQuotes(unpaddedText, delimiter), header);
  }
  if (table.status === "rejected") return table;
  return { ...table, rows: joinBirdayNotes(table.rows, columns, delimiter) };
}

export function readCsvTable(fileText: string): CsvTable | RejectedCsv {
  if (!/[^\s,;]/.test(fileText)) return { status: "rejected", reason: "empty" };
  const text = `${fileText.replace(/\r\n?/g, "\n").replace(SEPARATOR_LINE, "").trimEnd()}\n`;
  const header = findHeader(text, mapColumns) ?? findHeader(text, mapColumnsWithUnnamedTitle);
  if (header) return readRows(text.replaceAll("\0", ""), header);
  // UTF-16 without a byte order mark and some binary files are valid UTF-8 that is full of NUL.
  return { status: "rejected", reason: text.includes("\0") ? "notUtf8" : "missingHeader" };
}
