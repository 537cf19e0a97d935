import { isSupportedCountry, isValidPhoneNumber } from "libphonenumber-js";
import {
  type MetadataJson,
  type PhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/core";
import metadata from "libphonenumber-js/min/metadata";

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

/** True when the main country of the calling code, or else another one, uses the number's range. */
export function isInAssignedRange(phoneNumber: PhoneNumber): boolean {
  return phoneNumber.isValid() || isValidPhoneNumber(phoneNumber.number);
}

/** Adds the international grouping to an E.164 number. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone, metadata)?.formatInternational() ?? phone;
}
