import { describe, expect, test } from "vitest";

import { parseContactDate } from "./parseContactDate";

describe("parseContactDate", () => {
  test.each([
    "1970-12-24",
    "19701224",
    "1970-12-24T00:00:00.000Z",
    "24.12.1970",
    "12/24/70",
    "Dec 24, 1970",
  ])("reads %s as 24 December 1970", (text) => {
    expect(parseContactDate(text, 2027)).toEqual({ day: 24, month: 12, year: 1970 });
  });

  test.each(["", "03/04/1995", "34860", "1970"])("rejects %j", (text) => {
    expect(parseContactDate(text, 2027)).toBeNull();
  });
});
