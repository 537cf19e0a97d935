import { addDays } from "../date/calendarDate";
import type { EventDate } from "../event/event";
import { foldForSearch } from "../text/foldForSearch";
import { parseMonthName } from "./parseMonthName";
import { parseYear } from "./parseNumberCells";

/** Two numbers of which either can be the day, as in "03/04/1995". */
export type UnorderedDate = {
  type: "unordered";
  numbers: [number, number];
  year: number | null;
  separator: string;
};

/** The ranges of the numbers are unchecked. */
export type DateCell = { type: "ordered" | "serialNumber"; date: EventDate } | UnorderedDate;

const MAX_DATE_LENGTH = 60;
const SPREADSHEET_EPOCH = { year: 1899, month: 12, day: 30 };

// The patterns apply to upper-case text.
const TIME_SUFFIX = /(?:T|,? )\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[AP]M|Z|UTC|[+-]\d\d:?\d\d)?$/;
/** Four digits only, since two digits in parentheses can be an age. */
const PARENTHESIZED_YEAR = /\((\d{4})\)/;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]0+)?$/;
const COMPACT_ISO_DATE = /^(19\d\d|20\d\d|1604)(\d\d)(\d\d)$/;
/** "--03-14" and "--0314" from vCard, and "3月14日". */
const YEARLESS_MONTH_FIRST = /^--(\d\d)-?(\d\d)$|^(\d\d?)月 ?(\d\d?)日$/;
const TOKEN = /\d+|[^\d\s.,/'–年月日-]+/g;
/** Ordinal suffixes, connecting words, weekdays and placeholders for an unknown year. */
const FILLER_TOKEN =
  /^(ST|ND|RD|TH|ER|OF|THE|DE|Г|\?+|X+|Y+|(MON|TUES?|WED(NES)?|THU(RS?)?|FRI|SAT(UR)?|SUN)(DAY)?)$/;

function createOrderedDate(day: string, month: string | number, year: number | null): DateCell {
  return { type: "ordered", date: { day: Number(day), month: Number(month), year } };
}

/** Address books write "0000" for an unknown year. */
function parseYearToken(token: string, currentYear: number): number | null {
  return token === "0000" ? null : parseYear(token, currentYear);
}

export function isYearToken(token: string): boolean {
  return token.length >= 4 || Number(token) > 31;
}

function parseWithMonthName(
  month: number,
  numbers: string[],
  currentYear: number,
): DateCell | null {
  const [first = "", second] = numbers;
  if (numbers.length === 0 || numbers.length > 2) return null;
  // A lone year, as in "March 1990", is not a day.
  if (!second) return isYearToken(first) ? null : createOrderedDate(first, month, null);
  const [day, year] = first.length === 4 ? [second, first] : [first, second];
  return createOrderedDate(day, month, parseYearToken(year, currentYear));
}

function parseNumbers(numbers: string[], text: string, currentYear: number): DateCell | null {
  const [first = "", second = "", third] = numbers;
  if (numbers.length < 2 || numbers.length > 3 || second.length > 2) return null;
  if (third && third.length <= 2 && first.length === 4) {
    return createOrderedDate(third, second, parseYearToken(first, currentYear));
  }
  if (first.length > 2) return null;
  return {
    type: "unordered",
    numbers: [Number(first), Number(second)],
    year: third ? parseYearToken(third, currentYear) : null,
    separator: /\d(\D)/.exec(text)?.[1] ?? "",
  };
}

/** Returns null when `cell` is not recognizable as a date. */
export function parseDateCell(cell: string, currentYear: number): DateCell | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = foldForSearch(cell).replace(TIME_SUFFIX, "").replace(PARENTHESIZED_YEAR, " $1");

  const serialNumber = SERIAL_NUMBER.exec(text)?.[1];
  if (serialNumber) {
    return { type: "serialNumber", date: addDays(SPREADSHEET_EPOCH, Number(serialNumber)) };
  }
  const [, isoYear, isoMonth, isoDay] = COMPACT_ISO_DATE.exec(text) ?? [];
  if (isoMonth && isoDay) return createOrderedDate(isoDay, isoMonth, Number(isoYear));
  const [, month, day] = YEARLESS_MONTH_FIRST.exec(text)?.filter(Boolean) ?? [];
  if (month && day) return createOrderedDate(day, month, null);

  const tokens = text.match(TOKEN) ?? [];
  const numbers = tokens.filter((token) => /^\d/.test(token));
  const words = tokens.filter((token) => !/^\d/.test(token) && !FILLER_TOKEN.test(token));
  if (numbers.some((token) => token.length > 4)) return null;
  if (words.length === 0) return parseNumbers(numbers, text, currentYear);
  const namedMonth = parseMonthName(words.join(" "));
  return namedMonth === null ? null : parseWithMonthName(namedMonth, numbers, currentYear);
}
