import { type CountryCode, Metadata, PhoneNumber } from "libphonenumber-js";
import metadata from "libphonenumber-js/min/metadata";

/** A country that shares a calling code with a main country, as Canada does with the US. */
type SecondaryCountry = { country: CountryCode; leadingDigits: RegExp };

function buildSecondaryCountry(country: CountryCode): SecondaryCountry {
  const countryMetadata = new Metadata();
  countryMetadata.selectNumberingPlan(country);
  const pattern = countryMetadata.numberingPlan?.leadingDigits() || "";
  return { country, leadingDigits: new RegExp(`^(?:${pattern})`) };
}

// Built once: `isValidPhoneNumber` parses again and compiles up to 25 patterns for each number.
const SECONDARY_COUNTRIES_BY_CALLING_CODE = new Map(
  Object.entries(metadata.country_calling_codes).map(([callingCode, countries]) => [
    callingCode,
    countries.slice(1).map(buildSecondaryCountry),
  ]),
);

function isValidInCountry({ number }: PhoneNumber, country: CountryCode): boolean {
  const phoneNumber = new PhoneNumber(number);
  phoneNumber.country = country;
  return phoneNumber.isValid();
}

/** True when the main country of the calling code, or else another one, uses the number's range. */
export function isInAssignedRange(phoneNumber: PhoneNumber): boolean {
  if (phoneNumber.isValid()) return true;
  const countries = SECONDARY_COUNTRIES_BY_CALLING_CODE.get(phoneNumber.countryCallingCode) ?? [];
  return countries.some(
    ({ country, leadingDigits }) =>
      leadingDigits.test(phoneNumber.nationalNumber) && isValidInCountry(phoneNumber, country),
  );
}
