import { describe, expect, test } from "vitest";

import { CSV_OPTIONS, parseCsvLines, parseCsvText } from "../../../test/parseCsvText";
import { MAX_FILE_BYTE_COUNT } from "../import/importFile";
import { MAX_CSV_ROW_COUNT } from "./csvImport";
import { parseEventsCsv } from "./parseEventsCsv";

describe("the layout of a CSV file", () => {
  test.each([
    ["semicolons", "Name;Birthday\nVale, Mira;1995-06-10\nIda;9 May"],
    ["tabs", "Name\tBirthday\nVale, Mira\t1995-06-10\nIda\t9 May"],
    ["a separator line", "\uFEFFsep=;\r\nName;Birthday\r\nVale, Mira;1995-06-10\r\nIda;9 May\r\n"],
    ["mixed line ends", 'Name,Birthday\r"Vale, Mira",1995-06-10\r\nIda,9 May\n'],
    ["spaces around quoted cells", 'Birthday, Name\n"June 10, 1995", "Vale, Mira" \n9 May, "Ida" '],
    [
      "title rows",
      'Our dates\nExported:,2026-01-01\n\nName,Birthday\n"Vale, Mira",1995-06-10\nIda,9 May',
    ],
    ["a row of group names", "Name;Date;\nName;Day;Month\nVale, Mira;10;6\nIda;9;5"],
    ["a repeated header", "Name;Birthday\nVale, Mira;1995-06-10\nName;Birthday\nIda;9 May"],
    ["blank rows and columns", "Name;Birthday\nVale, Mira;1995-06-10;;\n;\n  \nIda;9 May;\n;;\n"],
    ["text formulas", 'Name;Birthday\n="Vale, Mira";="1995-06-10"\nIda;9 May'],
    ["an empty header above the names", ";Birthday\nVale, Mira;1995-06-10\nIda;9 May"],
    ["an indented title row", ";Birthdays\n\nName;Birthday\nVale, Mira;1995-06-10\nIda;9 May"],
    ["a quotation in a title row", '"Our" dates\nName;Birthday\nVale, Mira;1995-06-10\nIda;9 May'],
    ["NUL padding", "Name;Birthday\nVale, Mira\0\0;1995-06-10\0\nIda;9 May"],
  ])("accepts %s", (_, text) => {
    expect(parseCsvText(text)).toMatchObject({
      drafts: [
        { title: "Vale, Mira", day: 10, month: 6 },
        { title: "Ida", day: 9, month: 5 },
      ],
      errors: [],
    });
  });

  test.each(['"Dune" is her favourite', '"Dune" and "Emma"'])(
    "keeps the quotes of the unquoted cell %s",
    (note) => {
      const { drafts } = parseCsvLines([
        "Name,Birthday,Notes",
        `Ida,9 May,${note}`,
        'Tomas,2 January,"Chess,\n""Go"" too"',
      ]);

      expect(drafts).toMatchObject([{ note }, { note: 'Chess,\n"Go" too' }]);
    },
  );

  test("numbers rows as a spreadsheet does", () => {
    const { errors } = parseCsvLines([
      "sep=,",
      "Name,Birthday,Notes",
      'Ida,9 May,"a\nb"',
      "",
      "Tomas,soon",
    ]);

    expect(errors).toMatchObject([{ rowNumber: 4, code: "dateInvalid", value: "soon" }]);
  });

  test("reports a dated row above the header", () => {
    const { errors } = parseCsvLines(["Ida,9 May", "Name,Birthday", "Tomas,2 January"]);

    expect(errors).toMatchObject([{ rowNumber: 1, code: "aboveHeader", rowLabel: "Ida" }]);
  });

  test("reports a row whose unquoted comma adds a cell", () => {
    expect(parseCsvLines(["Name,Birthday", "Ida,May 9, 1962"])).toMatchObject({
      drafts: [],
      errors: [{ rowNumber: 2, code: "tooManyCells" }],
    });
  });

  test("accepts the maximum row count", () => {
    const { drafts } = parseCsvLines(["Name,Birthday", "Ida,9 May\n".repeat(MAX_CSV_ROW_COUNT)]);

    expect(drafts).toHaveLength(MAX_CSV_ROW_COUNT);
  });
});

describe("an unusable CSV file", () => {
  test.each([
    ["empty", ""],
    ["empty", "\uFEFF \r\n,,,\r\n"],
    ["missingHeader", "Ida,birthday,9,5,1962,Friend"],
    ["missingHeader", "Name,Phone\nIda,07400 123456"],
  ])("is rejected as %s: %j", (reason, text) => {
    expect(parseCsvText(text)).toEqual({ status: "rejected", reason });
  });

  test.each([
    ["UTF-16", Buffer.from("\uFEFFName,Birthday\nIda,9 May", "utf16le")],
    ["UTF-16 without a byte order mark", Buffer.from("Name,Birthday\nIda,9 May", "utf16le")],
    ["a ZIP archive", Buffer.from("504b0304140000000800c7a1", "hex")],
  ])("is rejected as notUtf8: %s", (_, bytes) => {
    expect(parseEventsCsv(bytes, CSV_OPTIONS)).toEqual({ status: "rejected", reason: "notUtf8" });
  });

  test.each([
    ["the end of the file", 'Name,Birthday\nIda,9 May\n"Tomas,2 January\nNora,1 July'],
    ["a later quoted cell", 'Name,Birthday\nIda,9 May\n"Tomas,2 January\n"Nora",1 July'],
    ["a quoted cell of its row", 'Name,Birthday\nIda,9 May\n"Tomas,"2 January"\nNora,1 July'],
  ])("is rejected when a quote stays open until %s", (_, text) => {
    expect(parseCsvText(text)).toEqual({
      status: "rejected",
      reason: "unclosedQuote",
      rowNumber: 3,
    });
  });

  test("is rejected when a second table has other columns", () => {
    const result = parseCsvText("Name,Day,Month\nIda,9,5\n\nName,Month,Day\nTomas,1,2");

    expect(result).toEqual({ status: "rejected", reason: "secondHeader", rowNumber: 4 });
  });

  test("is rejected above the byte limit", () => {
    const result = parseEventsCsv(new Uint8Array(MAX_FILE_BYTE_COUNT + 1), CSV_OPTIONS);

    expect(result).toEqual({ status: "rejected", reason: "tooLarge" });
  });

  test("is rejected above the row limit", () => {
    const result = parseCsvText(`Name,Birthday\n${"Ida,9 May\n".repeat(MAX_CSV_ROW_COUNT + 1)}`);

    expect(result).toEqual({ status: "rejected", reason: "tooManyRows" });
  });
});
