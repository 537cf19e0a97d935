import { isValidPhoneNumber, PhoneNumber } from "libphonenumber-js";

import { parsePhone } from "../phone/phone";

/** What a spreadsheet leaves of a number that it took for an integer. */
const BARE_DIGITS = /^([1-9]\d*)(?:[.,]0)?$/;
/** "7.9E+10" has lost its last digits. */
const EXPONENT = /\de[+-]?\d/i;

/** Takes half the time of a full parse, which dominates the reading of a large file. */
function isE164(text: string): boolean {
  if (!/^\+\d+$/.test(text)) return false;
  try {
    const phoneNumber = new PhoneNumber(text);
    // A leading zero can be a trunk prefix, which only the full parse removes.
    return !phoneNumber.nationalNumber.startsWith("0") && phoneNumber.isPossible();
  } catch {
    // The constructor throws on an unknown calling code.
    return false;
  }
}

/** Returns the E.164 form of a cell, or null when it is invalid or can mean two numbers. */
export function parsePhoneCell(text: string, regionCode: string | null): string | null {
  const compactText = text.replace(/[ ()-]/g, "");
  if (isE164(compactText)) return compactText;
  if (EXPONENT.test(text)) return null;
  const digits = BARE_DIGITS.exec(text)?.[1];
  if (!digits) return parsePhone(text, regionCode);

  // A spreadsheet drops both a leading "+" and a leading "0".
  const national = parsePhone(digits, regionCode);
  if (national === `+${digits}`) return national;
  const international = isE164(`+${digits}`) ? `+${digits}` : null;
  if (!national || !international) return national ?? international;
  const isNationalValid = isValidPhoneNumber(national);
  if (isNationalValid === isValidPhoneNumber(international)) return null;
  return isNationalValid ? national : international;
}
