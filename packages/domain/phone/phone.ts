import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns the E.164 form of `text`, or null. A national number requires `regionCode`. */
export function parsePhone(text: string, regionCode: string | null): string | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** Adds the international grouping to an E.164 number. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
