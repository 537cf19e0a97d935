import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js";
import { type MetadataJson, PhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/core";
import metadata from "libphonenumber-js/min/metadata";

import { isInAssignedRange } from "./isInAssignedRange";

/**
 * Lists only the main country of each calling code. Finding the exact country would take most of
 * the time of a large import, and changes only which lengths are possible, not the E.164 form.
 */
const MAIN_COUNTRY_METADATA: MetadataJson = {
  ...metadata,
  country_calling_codes: Object.fromEntries(
    Object.entries(metadata.country_calling_codes).map(([callingCode, countries]) => [
      callingCode,
      countries.slice(0, 1),
    ]),
  ),
};

/** Returns null unless the number has a possible length. A national one requires `regionCode`. */
export function parsePhoneNumber(text: string, regionCode: string | null): PhoneNumber | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry }, MAIN_COUNTRY_METADATA);
  if (!phoneNumber) return null;
  if (phoneNumber.isPossible()) return phoneNumber;
  // Canada has seven-digit service numbers, but most of that length only lack their area code.
  const hasSevenDigits = /^\+1\d{7}$/.test(phoneNumber.number);
  return hasSevenDigits && isInAssignedRange(phoneNumber) ? phoneNumber : null;
}

export function parsePhoneToE164(text: string, regionCode: string | null): string | null {
  return parsePhoneNumber(text, regionCode)?.number ?? null;
}

/** Reads `digits` as a calling code and the rest, unparsed. Null without a known calling code. */
export function buildInternationalNumber(digits: string): PhoneNumber | null {
  try {
    return new PhoneNumber(`+${digits}`, MAIN_COUNTRY_METADATA);
  } catch {
    return null;
  }
}

/** Reads `digits` as what follows the calling code of `regionCode`, unparsed. */
export function buildNumberInRegion(digits: string, regionCode: string | null): PhoneNumber | null {
  if (!regionCode || !isSupportedCountry(regionCode)) return null;
  return buildInternationalNumber(getCountryCallingCode(regionCode) + digits);
}

/** Adds the international grouping to an E.164 number. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, metadata)?.formatInternational() ?? phone;
}
