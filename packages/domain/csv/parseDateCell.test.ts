import { describe, expect, test } from "vitest";

import { parseDateCell } from "./parseDateCell";

describe("parseDateCell", () => {
  test.each([
    "1990-03-14",
    "1990/3/14",
    "1990.03.14",
    "19900314",
    "1990-03-14T00:00:00.000Z",
    "1990-03-14 00:00:00",
    "14 March 1990",
    "14th of March, 1990",
    "March 14th, 1990",
    "Mar. 14, 1990",
    "March 14 (1990)",
    "14-Mar-90",
    "14 Mar '90",
    "14MAR1990",
    "1990-Mar-14",
    "Wednesday, March 14, 1990",
    "14. März 1990",
    "14 de marzo de 1990",
    "14 марта 1990 г.",
    "1990年3月14日",
    "１９９０－０３－１４",
    "14\u00a0March\u00a01990",
  ])("reads %s as 14 March 1990", (text) => {
    expect(parseDateCell(text, 2027)).toEqual({
      type: "ordered",
      date: { day: 14, month: 3, year: 1990 },
    });
  });

  test.each([
    "--03-04",
    "--0304",
    "4 March",
    "March 4th",
    "04-Mar",
    "3月4日",
    "4 March ????",
    "0000-03-04",
    "4 March 0000",
  ])("reads %s as 4 March without a year", (text) => {
    expect(parseDateCell(text, 2027)).toEqual({
      type: "ordered",
      date: { day: 4, month: 3, year: null },
    });
  });

  test.each([
    ["03/04/1995", 1995],
    ["3.4.95", 1995],
    ["3-4-27", 2027],
    ["3/4/28", 1928],
    ["3/4/00", 2000],
    ["3/4", null],
    ["3.4.", null],
    ["3/4/1995 12:00:00 AM", 1995],
  ])("leaves the order of %s open, with the year %s", (text, year) => {
    expect(parseDateCell(text, 2027)).toMatchObject({ type: "unordered", numbers: [3, 4], year });
  });

  test("converts a spreadsheet's serial number", () => {
    expect(parseDateCell("34860", 2027)).toEqual({
      type: "serialNumber",
      date: { day: 10, month: 6, year: 1995 },
    });
  });

  test.each([
    "1990",
    "March 1990",
    "Mar-90",
    "3/1990",
    "1990-03",
    "March",
    "soon",
    "14 Jui",
    "March 14 (37)",
    "1/2/3/4",
    "#####",
    "14 March or April",
  ])("rejects %s", (text) => {
    expect(parseDateCell(text, 2027)).toBeNull();
  });
});
