import type { CalendarDate } from "../date/calendarDate";
import type { EventDraft, ReminderOffset } from "../event/event";
import type { EventErrorCode } from "../event/eventSchema";

export const MAX_CSV_ROW_COUNT = 20_000;

export type DateOrder = "dayFirst" | "monthFirst";

export type CsvImportOptions = {
  today: CalendarDate;
  regionCode: string | null;
  defaultOffsets: readonly ReminderOffset[];
  defaultTime: string;
  /** Applies to the numeric dates whose order the file's own values leave open. */
  dateOrder?: DateOrder;
};

/** The row, or one of its dates, is not imported. */
export type CsvErrorCode =
  | EventErrorCode
  | "dateMissing"
  | "dayMissing"
  | "monthMissing"
  | "dayInvalid"
  | "monthInvalid"
  | "yearInvalid"
  | "dateInvalid"
  | "tagNameTooLong"
  | "tooManyCells"
  | "aboveHeader";

/** The row is imported with a change, or with a value that needs checking. */
export type CsvWarningCode =
  | "phoneOmitted"
  | "titleShortened"
  | "noteShortened"
  | "tagNameShortened"
  | "kindUnknown"
  | "dateInFuture"
  | "dateFromSerialNumber";

/** `value` is the cell text that caused the issue. */
export type CellIssue<Code> = { code: Code; value: string };

/** `rowNumber` is the one that a spreadsheet shows. `rowLabel` is the row's title or its cells. */
export type RowIssue<Code> = CellIssue<Code> & { rowNumber: number; rowLabel: string };

export type ParsedCsv = {
  status: "parsed";
  drafts: EventDraft[];
  errors: RowIssue<CsvErrorCode>[];
  warnings: RowIssue<CsvWarningCode>[];
  /** Rows of a contacts export that hold no date. */
  undatedContactCount: number;
  /** Columns with values that are not imported. Empty for a contacts export. */
  ignoredColumnNames: string[];
};

/** `example` is a date from the file, and `numbers` are its first two numbers. */
export type AmbiguousCsv = {
  status: "ambiguousDateOrder";
  example: string;
  numbers: [number, number];
};

export type RejectedCsv =
  | {
      status: "rejected";
      reason: "empty" | "notUtf8" | "missingHeader" | "tooLarge" | "tooManyRows";
    }
  | { status: "rejected"; reason: "unclosedQuote" | "secondHeader"; rowNumber: number };

export type CsvImportResult = ParsedCsv | AmbiguousCsv | RejectedCsv;
