import { describe, expect, test } from "vitest";

import { parsePhoneCell } from "./parsePhoneCell";

describe("parsePhoneCell", () => {
  test.each([
    ["+447400123456", null, "+447400123456"],
    ["+4407400123456", null, "+447400123456"],
    ["+44 (0)7400 123456", "US", "+447400123456"],
    ["+375 8 29 491 1991", null, "+375294911991"],
    ["+55 90 11 96123 4567", null, "+5511961234567"],
    ["07400 123456", "GB", "+447400123456"],
    ["7400123456", "GB", "+447400123456"],
    ["4805551234", "US", "+14805551234"],
    ["3101234", "BB", "+12463101234"],
    ["447400123456", "GB", "+447400123456"],
    ["79001234567", "GB", "+79001234567"],
    ["79001234567.0", null, "+79001234567"],
    ["9001234567", "RU", "+79001234567"],
    ["390236618300", "GB", "+390236618300"],
    ["2290195123456", "NZ", "+2290195123456"],
  ])("reads %s in region %s as %s", (text, regionCode, expected) => {
    expect(parsePhoneCell(text, regionCode)).toBe(expected);
  });

  test("rejects bare digits that are valid both as a national and as an international number", () => {
    expect(parsePhoneCell("79001234567", "DE")).toBeNull();
  });

  test.each(["7.9E+10", "4,47400123E+11", "555-12", "+999123456789", "ask Mum"])(
    "rejects %s",
    (text) => {
      expect(parsePhoneCell(text, "GB")).toBeNull();
    },
  );
});
