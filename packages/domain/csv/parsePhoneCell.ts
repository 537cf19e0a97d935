import { isInAssignedRange } from "../phone/isInAssignedRange";
import {
  buildInternationalNumber,
  buildNumberInRegion,
  parsePhoneNumber,
  parsePhoneToE164,
} from "../phone/phone";

/** What a spreadsheet leaves of a number that it took for an integer. */
const BARE_DIGITS = /^([1-9]\d*)(?:[.,]0)?$/;
/** "7.9E+10" has lost its last digits. */
const EXPONENT = /\de[+-]?\d/i;

/** For digits that can hold a trunk prefix or a calling code, or that are in no assigned range. */
function parseBothReadings(digits: string, regionCode: string | null): string | null {
  const internationalText = `+${digits}`;
  const national = parsePhoneNumber(digits, regionCode);
  if (national?.number === internationalText) return internationalText;

  const international = parsePhoneNumber(internationalText, null);
  // The parser drops a trunk prefix after the calling code. Bare digits with one are national.
  if (international?.number !== internationalText) return national?.number ?? null;
  if (national === null) return internationalText;

  const isNationalAssigned = isInAssignedRange(national);
  if (isNationalAssigned === isInAssignedRange(international)) return null;
  return isNationalAssigned ? national.number : internationalText;
}

/** A spreadsheet drops both a leading "+" and a leading "0", so `digits` has two readings. */
function parseBareDigits(digits: string, regionCode: string | null): string | null {
  // Most cells are valid national numbers as they are, and need neither parse.
  const national = buildNumberInRegion(digits, regionCode);
  if (!national?.isValid()) return parseBothReadings(digits, regionCode);
  const international = buildInternationalNumber(digits);
  return international && isInAssignedRange(international) ? null : national.number;
}

/** Returns the E.164 form of a cell, or null when it is invalid or can mean two numbers. */
export function parsePhoneCell(text: string, regionCode: string | null): string | null {
  if (EXPONENT.test(text)) return null;
  const digits = BARE_DIGITS.exec(text)?.[1];
  return digits ? parseBareDigits(digits, regionCode) : parsePhoneToE164(text, regionCode);
}
