import { describe, expect, test } from "vitest";

import { parseInteger, parseOffsets, parseTime } from "./parseNumberCells";

describe("parseInteger", () => {
  test.each(["14", "014", "14.0", "14,00", "1.4E+01", "14th", "14.", "１４"])(
    "reads %s as 14",
    (text) => {
      expect(parseInteger(text)).toBe(14);
    },
  );

  test.each(["", "14.5", "about 14", "0x0E", "NaN", "1e999", "#REF!"])("rejects %j", (text) => {
    expect(parseInteger(text)).toBeNull();
  });
});

describe("parseOffsets", () => {
  test.each(["0|3", "0, 3", "0;3", "0 | 3"])("splits %s", (text) => {
    expect(parseOffsets(text)).toEqual([0, 3]);
  });
});

describe("parseTime", () => {
  test.each([
    ["9:00", "09:00"],
    ["09:05:00", "09:05"],
    ["6:30:00 PM", "18:30"],
    ["6:30\u202fp.m.", "18:30"],
    ["6pm", "18:00"],
    ["12:15 AM", "00:15"],
    ["12:15 PM", "12:15"],
    ["18.30", "18:30"],
    ["0.375", "09:00"],
  ])("reads %s as %s", (text, expected) => {
    expect(parseTime(text)).toBe(expected);
  });

  test.each(["9", "13:00 PM", "morning"])("rejects %s", (text) => {
    expect(parseTime(text)).toBeNull();
  });
});
