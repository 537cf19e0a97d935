import { formatIsoTime, MINUTES_PER_DAY, MINUTES_PER_HOUR } from "../date/localDateTime";

const INTEGER_PATTERN = /^(-?\d+(?:[.,]\d+)?(?:e\+?\d+)?)(?:st|nd|rd|th|\.)?$/i;
const CLOCK_TIME_PATTERN = /^(\d{1,2})(?:[:.h](\d{2})(?::\d{2})?)?\s*(?:([ap])\.?\s?m\.?)?$/i;
/** A spreadsheet's number format writes 1990 as "1,990", "1.990" or "1 990". */
const GROUPED_YEAR_PATTERN = /^([12])[,.'’\s](\d{3})$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;

/** Accepts "14", "14.0", "1.4E+01", "14th" and full-width digits. Returns null for other text. */
export function parseInteger(text: string): number | null {
  if (/^\d{1,9}$/.test(text)) return Number(text);
  const digits = INTEGER_PATTERN.exec(text.normalize("NFKC"))?.[1];
  const value = Number(digits?.replace(",", "."));
  return Number.isSafeInteger(value) ? value : null;
}

/** A two-digit year is the latest such year up to `currentYear`. */
export function parseYear(text: string, currentYear: number): number | null {
  const twoDigits = /^'?(\d{2})$/.exec(text)?.[1];
  if (twoDigits === undefined) return parseInteger(text.replace(GROUPED_YEAR_PATTERN, "$1$2"));
  return currentYear - ((currentYear - Number(twoDigits)) % 100);
}

/** Returns one entry per distinct offset, which is null where it is not an integer. */
export function parseOffsets(text: string): (number | null)[] {
  return [...new Set(text.match(/[^|,;\s]+/g)?.map(parseInteger))];
}

/** Returns "HH:mm" for "9:00", "6:30:00 PM", "6pm" or "0.375", or null. The range is unchecked. */
export function parseTime(text: string): string | null {
  // A spreadsheet stores a time as a fraction of a day, and writes that once the format is lost.
  if (DAY_FRACTION_PATTERN.test(text)) {
    const minuteOfDay = Math.round(Number(text.replace(",", ".")) * MINUTES_PER_DAY);
    const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
    return formatIsoTime({ hour, minute: minuteOfDay % MINUTES_PER_HOUR });
  }
  const [, hourText, minuteText, period] = CLOCK_TIME_PATTERN.exec(text.normalize("NFKC")) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (!period) return minuteText ? formatIsoTime({ hour, minute }) : null;
  if (hour > 12) return null;
  return formatIsoTime({ hour: (hour % 12) + (period.toLowerCase() === "p" ? 12 : 0), minute });
}
