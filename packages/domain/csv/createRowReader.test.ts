import { describe, expect, test } from "vitest";

import { CSV_HEADER, parseCsvLines } from "../../../test/parseCsvText";

describe("a row of the app's own format", () => {
  test.each([
    [",birthday,3,5", "titleMissing", ""],
    [`${"x".repeat(81)},birthday,3,5`, "titleTooLong", ""],
    ["Ida,party,3,5", "kindInvalid", "party"],
    ["Ida,birthday", "dateMissing", ""],
    ["Ida,birthday,,5", "dayMissing", ""],
    ["Ida,birthday,3", "monthMissing", ""],
    ["Ida,birthday,x,5", "dayInvalid", "x"],
    ["Ida,birthday,3,Spring", "monthInvalid", "Spring"],
    ["Ida,birthday,32,5", "dayOutOfRange", "32"],
    ["Ida,birthday,3,13", "monthOutOfRange", "13"],
    ["Ida,birthday,31,4", "dateDoesNotExist", "31"],
    ["Ida,birthday,3,5,199x", "yearInvalid", "199x"],
    ["Ida,birthday,3,5,1899", "yearOutOfRange", "1899"],
    ["Ida,birthday,3,5,2028", "yearOutOfRange", "2028"],
    [`Ida,birthday,3,5,,${"x".repeat(31)}`, "tagNameTooLong", "x".repeat(31)],
    [`Ida,birthday,3,5,,,${"x".repeat(501)}`, "noteTooLong", ""],
    ["Ida,birthday,3,5,,,,,2|x", "offsetInvalid", "2|x"],
    ["Ida,birthday,3,5,,,,,2|4|5", "offsetInvalid", "2|4|5"],
    ["Ida,birthday,3,5,,,,,0,25:00", "timeInvalid", "25:00"],
    [`Ida,birthday,3,5,,,,,,,${"x".repeat(121)}`, "notificationTextTooLong", ""],
  ])("is listed and not imported: case %#", (row, code, value) => {
    expect(parseCsvLines([CSV_HEADER, row])).toMatchObject({
      drafts: [],
      errors: [{ rowNumber: 2, code, value }],
    });
  });

  test("is labelled by its cells when it has no title", () => {
    expect(parseCsvLines([CSV_HEADER, ",,3,5,1971"]).errors[0]?.rowLabel).toBe("3, 5, 1971");
  });

  test.each(["1604", "", "?", "n/a"])("has no year when the cell is %j", (year) => {
    expect(parseCsvLines([CSV_HEADER, `Ida,,9,5,${year}`]).drafts).toMatchObject([{ year: null }]);
  });

  test.each(["1,990", "1 990", "1\u00a0990", "1.990"])("reads the grouped year %j", (year) => {
    const { drafts } = parseCsvLines([CSV_HEADER, `Ida,,9,5,"${year}"`]);

    expect(drafts).toMatchObject([{ year: 1990 }]);
  });

  test("keeps commas and semicolons inside tag names", () => {
    const { drafts } = parseCsvLines([CSV_HEADER, 'Ida,,9,5,,"Family, Close|Work; Golf"']);

    expect(drafts).toMatchObject([{ tagNames: ["Family, Close", "Work; Golf"] }]);
  });

  test("takes the user's defaults when offsets and time are empty", () => {
    const { drafts } = parseCsvLines([CSV_HEADER, "Ida,,9,5"], {
      defaultOffsets: [7],
      defaultTime: "20:00",
    });

    expect(drafts).toMatchObject([
      { kind: "birthday", reminderOffsets: [7], reminderTime: "20:00" },
    ]);
  });

  test("has no reminders when only the offsets are empty", () => {
    const { drafts } = parseCsvLines([CSV_HEADER, "Ida,,9,5,,,,,,18:30"]);

    expect(drafts).toMatchObject([{ reminderOffsets: [], reminderTime: "18:30" }]);
  });

  test("is imported without an invalid phone number, with a warning", () => {
    expect(parseCsvLines([CSV_HEADER, "Ida,,9,5,,,,555"])).toMatchObject({
      drafts: [{ phone: null }],
      warnings: [{ rowNumber: 2, code: "phoneOmitted", value: "555" }],
    });
  });
});

describe("a row of a personal sheet", () => {
  test("takes the default offsets when the sheet has only a time column", () => {
    const { drafts } = parseCsvLines(["Name,Birthday,Reminder time", "Ida,9 May,18:30"]);

    expect(drafts).toMatchObject([{ reminderOffsets: [0, 1], reminderTime: "18:30" }]);
  });

  test("keeps its date when its text is too long", () => {
    const text = "x".repeat(600);
    const { drafts, warnings } = parseCsvLines([
      "Name,Birthday,Tags,Notes",
      `${text},9 May,${text},${text}`,
    ]);

    expect(drafts).toMatchObject([
      {
        title: `${"x".repeat(79)}…`,
        tagNames: [`${"x".repeat(29)}…`],
        note: `${"x".repeat(499)}…`,
      },
    ]);
    expect(warnings.map(({ code }) => code)).toEqual([
      "titleShortened",
      "tagNameShortened",
      "noteShortened",
    ]);
  });

  test("is listed when it has no date", () => {
    const { errors } = parseCsvLines(["First name,Last name,Birthday", "Ida,Marsh,"]);

    expect(errors).toMatchObject([{ rowNumber: 2, code: "dateMissing", rowLabel: "Ida Marsh" }]);
  });

  test("imports an unknown occasion as other, with a warning", () => {
    expect(parseCsvLines(["Name,Occasion,Date", "Ida,Graduation,9 May"])).toMatchObject({
      drafts: [{ kind: "other" }],
      warnings: [{ code: "kindUnknown", value: "Graduation" }],
    });
  });

  test.each(["Family, Close", "Family; Close", "Family|Close"])("splits the tags %j", (tags) => {
    const { drafts } = parseCsvLines(["Name,Birthday,Tags", `Ida,9 May,"${tags}"`]);

    expect(drafts).toMatchObject([{ tagNames: ["Family", "Close"] }]);
  });

  test.each(["1990", "90"])("prefers the year column's %s to the year of entry", (year) => {
    const { drafts } = parseCsvLines(["Name,Birthday,Year", `Ida,14/03/2027,${year}`]);

    expect(drafts).toMatchObject([{ day: 14, month: 3, year: 1990 }]);
  });

  test.each(["10", "2026"])("keeps the date's year beside the school year %s", (year) => {
    const { drafts } = parseCsvLines(["Name,Birthday,Year", `Ida,14/03/2012,${year}`]);

    expect(drafts).toMatchObject([{ year: 2012 }]);
  });

  test("imports a date later this year with a warning", () => {
    expect(parseCsvLines(["Name,Birthday", "Ida,14/03/27", "Owen,15/03/27"])).toMatchObject({
      drafts: [{ year: 2027 }, { year: 2027 }],
      warnings: [{ rowNumber: 3, code: "dateInFuture", value: "15/03/27" }],
    });
  });

  test("imports a serial number with a warning", () => {
    expect(parseCsvLines(["Name,Birthday", "Mira,34860"])).toMatchObject({
      drafts: [{ day: 10, month: 6, year: 1995 }],
      warnings: [{ code: "dateFromSerialNumber", value: "34860" }],
    });
  });
});

describe("a row of a contacts export", () => {
  const OLD_GOOGLE_HEADER =
    "Name,Given Name,Additional Name,Family Name,Name Prefix,Birthday,Notes,Group Membership,Phone 1 - Type,Phone 1 - Value,Organization 1 - Name,Organization 1 - Title,Event 1 - Type,Event 1 - Value";

  test("is read from Google's old header", () => {
    const row =
      "Ida Marsh,Ida,,Marsh,,--05-09,Chess,* My Contacts ::: Club,Mobile,07400 123456 ::: 020 7946 0000,Acme,Chief";

    expect(parseCsvLines([OLD_GOOGLE_HEADER, row]).drafts).toMatchObject([
      {
        title: "Ida Marsh",
        day: 9,
        month: 5,
        note: "Chess",
        tagNames: ["Club"],
        phone: "+447400123456",
      },
    ]);
  });

  test("yields every value of an event cell, and keeps a custom label in the note", () => {
    const row = "Ida,Ida,,,,,,,,,,,Anniversary ::: Graduation,2018-08-04 ::: 2001-07-01";

    expect(parseCsvLines([OLD_GOOGLE_HEADER, row]).drafts).toMatchObject([
      { kind: "anniversary", year: 2018, note: "" },
      { kind: "other", year: 2001, note: "Graduation" },
    ]);
  });

  test("takes the organization as the title of a contact without a name", () => {
    const { drafts } = parseCsvLines([OLD_GOOGLE_HEADER, ",,,,,--05-09,,,,,Acme"]);

    expect(drafts).toMatchObject([{ title: "Acme" }]);
  });

  test("takes File As as the title of a contact without a name", () => {
    const { drafts } = parseCsvLines(["First Name,Nickname,File As,Birthday", ",,Granny,--05-09"]);

    expect(drafts).toMatchObject([{ title: "Granny" }]);
  });

  test("keeps its valid date when another is invalid", () => {
    expect(
      parseCsvLines([OLD_GOOGLE_HEADER, "Ida,,,,,spring,,,,,,,Anniversary,2018-08-04"]),
    ).toMatchObject({
      drafts: [{ kind: "anniversary" }],
      errors: [{ code: "dateInvalid", value: "spring" }],
    });
  });

  test("prefers Outlook's mobile number to an earlier column", () => {
    const header =
      "Title,First Name,Last Name,Job Title,Business Phone,Home Phone,Mobile Phone,Birthday";
    const { drafts } = parseCsvLines([
      header,
      "Dr.,Ida,Marsh,Chief,020 7946 0000,,07400 123456,5/29/1962",
    ]);

    expect(drafts).toMatchObject([{ title: "Ida Marsh", phone: "+447400123456" }]);
  });

  test.each(["", "0/0/00", "0.0.00", "00/00/0000", "00. 0. 0.", "1/1/4501", "4501-01-01"])(
    "is counted as undated when its date is %j",
    (date) => {
      const result = parseCsvLines([
        "Title,First Name,Middle Name,Last Name,Mobile Phone,Categories,Birthday",
        `,Front,,Desk,,,${date}`,
      ]);

      expect(result).toMatchObject({ drafts: [], errors: [], undatedContactCount: 1 });
    },
  );
});
