import { readdirSync, readFileSync } from "node:fs";

import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { CSV_OPTIONS, parseCsvLines } from "../../../test/parseCsvText";
import { createMutationArbitrary } from "../../../test/userDataArbitrary";
import { createEventFieldsSchema } from "../event/eventSchema";
import { parseEventsCsv } from "./parseEventsCsv";

const FIXTURE_DIRECTORY = "test/fixtures/csv";

function parseFixture(name: string) {
  return parseEventsCsv(readFileSync(`${FIXTURE_DIRECTORY}/${name}`), CSV_OPTIONS);
}

describe("parseEventsCsv", () => {
  test("reads an export that a spreadsheet saved again", () => {
    expect(parseFixture("saved-by-spreadsheet.csv")).toMatchObject({
      drafts: [
        {
          title: "Anna K.",
          month: 3,
          tagNames: ["Family", "Close"],
          phone: "+79001234567",
          reminderTime: "09:00",
        },
        { title: "Jörg Weiß", kind: "birthday", month: 11, phone: null, reminderOffsets: [0, 1] },
        { title: "Owen Pike", phone: "+447400123456", reminderTime: "18:30" },
      ],
      errors: [],
      warnings: [{ rowNumber: 6, code: "phoneOmitted" }],
    });
  });

  test("keeps the valid rows and lists the others", () => {
    expect(parseFixture("invalid-rows.csv")).toMatchObject({
      drafts: [{ title: "Mira Vale" }, { title: "Lena Frost", day: 29, month: 2 }],
      errors: [
        { rowNumber: 3, code: "monthOutOfRange" },
        { rowNumber: 5, code: "titleMissing" },
        { rowNumber: 6, code: "dateDoesNotExist" },
        { rowNumber: 7, code: "yearOutOfRange" },
      ],
    });
  });

  test("reads a sheet that spells each date differently", () => {
    expect(parseFixture("name-and-date.csv")).toMatchObject({
      drafts: [
        { day: 10, month: 6, year: 1995 },
        { day: 2, month: 1, year: 1985, note: "Chess" },
        { day: 9, month: 5, year: 1962 },
        { day: 9, month: 12, year: null },
        { day: 24, month: 12, year: 1970 },
        { day: 29, month: 2, year: null, title: "Jo’el van der Lune" },
      ],
      errors: [],
    });
  });

  test("reads an export of Google Contacts", () => {
    expect(parseFixture("google-contacts.csv")).toMatchObject({
      drafts: [
        { title: "Ida Marsh", year: null, tagNames: ["Family"], phone: "+447400123456" },
        { title: "Owen J. Pike", kind: "birthday", year: 1990, tagNames: [] },
        { title: "Owen J. Pike", kind: "anniversary", year: 2018 },
        { title: "Nora Quill", day: 1, month: 7, year: null },
      ],
      errors: [],
      undatedContactCount: 1,
    });
  });

  test("reads an export of Outlook", () => {
    expect(parseFixture("outlook.csv")).toMatchObject({
      drafts: [
        { title: "Mira Vale", kind: "birthday", day: 10, month: 6, tagNames: ["Friends", "Work"] },
        { title: "Tomas Reed", kind: "anniversary", day: 21, month: 9 },
      ],
      errors: [],
    });
  });

  test("reads an export of Birday", () => {
    expect(parseFixture("birday.csv")).toMatchObject({
      drafts: [
        { title: "Mira Vale", kind: "birthday", year: 1990, note: "Loves tulips" },
        { title: "Ida", kind: "anniversary", year: null },
        { title: "Tomas Reed", kind: "other", year: null },
      ],
      errors: [],
      warnings: [],
    });
  });

  test("rejects a file in Windows-1252", () => {
    expect(parseFixture("windows-1252.csv")).toEqual({ status: "rejected", reason: "notUtf8" });
  });

  test.each(readdirSync(FIXTURE_DIRECTORY))(
    "yields only valid drafts for any mutation of %s",
    (name) => {
      const schema = createEventFieldsSchema(CSV_OPTIONS.today.year);
      fc.assert(
        fc.property(
          createMutationArbitrary(readFileSync(`${FIXTURE_DIRECTORY}/${name}`)),
          (bytes) => {
            const result = parseEventsCsv(bytes, { ...CSV_OPTIONS, dateOrder: "dayFirst" });
            const drafts = result.status === "parsed" ? result.drafts : [];

            expect(drafts.filter((draft) => !schema.safeParse(draft).success)).toEqual([]);
          },
        ),
        { numRuns: 300 },
      );
    },
  );
});

describe("a year after an unquoted comma", () => {
  test("is a row error when it lands in another column", () => {
    const result = parseCsvLines(["Name,Birthday,Notes", "Ben,March 14, 1990"]);

    expect(result).toMatchObject({ drafts: [], errors: [{ rowNumber: 2, code: "tooManyCells" }] });
  });

  test("is read when it lands in the year column", () => {
    const result = parseCsvLines(["Name,Birthday,Year", "Ben,March 14, 1990"]);

    expect(result).toMatchObject({ drafts: [{ day: 14, month: 3, year: 1990 }], errors: [] });
  });
});
