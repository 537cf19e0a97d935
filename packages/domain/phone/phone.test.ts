import fc from "fast-check";
import { getCountries, getExampleNumber, parsePhoneNumberFromString } from "libphonenumber-js";
import examples from "libphonenumber-js/mobile/examples";
import { describe, expect, test } from "vitest";

import { isInAssignedRange } from "./isInAssignedRange";
import { parsePhoneNumber, parsePhoneToE164 } from "./phone";

/** A valid number of any country: its example with other last digits, parsed with all metadata. */
const validNumberArbitrary = fc
  .tuple(fc.constantFrom(...getCountries()), fc.stringMatching(/^\d{1,7}$/))
  .map(([country, digits]) => {
    const example = getExampleNumber(country, examples).number;
    return parsePhoneNumberFromString(example.slice(0, -digits.length) + digits);
  })
  .filter((phoneNumber) => phoneNumber?.isValid() === true);

const PROPERTY_OPTIONS = { numRuns: 1000 };

describe("parsePhoneToE164", () => {
  test("reads the international format of any country without a region", () => {
    fc.assert(
      fc.property(validNumberArbitrary, (expected) => {
        expect(parsePhoneToE164(expected.formatInternational(), null)).toBe(expected.number);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("reads the national format of any country as the unreduced metadata does", () => {
    fc.assert(
      fc.property(validNumberArbitrary, (phoneNumber) => {
        const text = phoneNumber.formatNational();
        const expected = parsePhoneNumberFromString(text, phoneNumber.country);
        fc.pre(expected?.isValid() === true);
        expect(parsePhoneToE164(text, phoneNumber.country)).toBe(expected.number);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each(["US", "CA"])("rejects a number without its area code in region %s", (regionCode) => {
    expect(parsePhoneToE164("555-1234", regionCode)).toBeNull();
  });

  test.each([
    ["310-1234", "CA"],
    ["+1 310 1234", "GB"],
  ])("reads the Canadian service number %s in region %s", (text, regionCode) => {
    expect(parsePhoneToE164(text, regionCode)).toBe("+13101234");
  });

  test("rejects a national number without a region", () => {
    expect(parsePhoneToE164("07400 123456", null)).toBeNull();
  });
});

describe("isInAssignedRange", () => {
  test("accepts a valid number of any country", () => {
    fc.assert(
      fc.property(validNumberArbitrary, ({ number }) => {
        expect(isInAssignedRange(parsePhoneNumber(number, null))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ["+12125551234", true],
    ["+14165551234", true],
    ["+18762101234", true],
    ["+15115551234", false],
  ])("%s is %s", (phone, expected) => {
    expect(isInAssignedRange(parsePhoneNumber(phone, null))).toBe(expected);
  });
});
