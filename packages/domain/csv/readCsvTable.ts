import Papa from "papaparse";

import { MAX_CSV_ROW_COUNT, type RejectedCsv } from "./csvImport";
import { type CsvColumns, mapColumns } from "./mapColumns";

export type CsvRow = { rowNumber: number; cells: string[] };

/** Blank rows and repeats of the header are omitted. */
export type CsvTable = {
  status: "read";
  columns: CsvColumns;
  rowsAboveHeader: CsvRow[];
  rows: CsvRow[];
};

type Header = { delimiter: string; rowNumber: number; columns: CsvColumns };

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

/** papaparse recognizes a quoted cell only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  // Matching every quoted cell, padded or not, steps over the text inside it. The bound on escaped
  // quotes keeps the regular expression within its stack.
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = new RegExp(
    `(^|${boundary}) *("[^"]*(?:""[^"]*){0,9999}")(?= *${boundary})`,
    "g",
  );
  return text.replace(quotedCell, "$1$2");
}

function findHeaderWithDelimiter(text: string, delimiter: string): Header | null {
  const { data } = Papa.parse<string[]>(removeSpacesBeforeQuotedCells(text, delimiter), {
    ...PARSE_CONFIG,
    delimiter,
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  let header: Header | null = null;
  for (const [index, cells] of data.entries()) {
    const columns = cells.length > 1 ? mapColumns(cells) : null;
    // A row of group names can match too, so a more detailed row directly below it wins.
    if (columns && columns.indexesByField.size > (header?.columns.indexesByField.size ?? 0)) {
      header = { delimiter, rowNumber: index + 1, columns };
    } else if (header) {
      break;
    }
  }
  return header;
}

function findHeader(text: string): Header | undefined {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.flatMap((delimiter) => findHeaderWithDelimiter(start, delimiter) ?? []).sort(
    (left, right) => left.rowNumber - right.rowNumber,
  )[0];
}

function readRows(text: string, header: Header): CsvTable | RejectedCsv {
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

  Papa.parse<string[]>(removeSpacesBeforeQuotedCells(text, delimiter), {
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

export function readCsvTable(fileText: string): CsvTable | RejectedCsv {
  if (!/[^\s,;]/.test(fileText)) return { status: "rejected", reason: "empty" };
  const text = `${fileText.replace(/\r\n?/g, "\n").replace(SEPARATOR_LINE, "").trimEnd()}\n`;
  const header = findHeader(text);
  if (header) return readRows(text.replaceAll("\0", ""), header);
  // UTF-16 without a byte order mark and some binary files are valid UTF-8 that is full of NUL.
  return { status: "rejected", reason: text.includes("\0") ? "notUtf8" : "missingHeader" };
}
