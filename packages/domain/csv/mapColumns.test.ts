import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("the header of a personal sheet", () => {
  test.each([
    ["Full Name,DOB", "Mira Vale,1995-06-10"],
    ["BIRTH_DATE,person", "1995-06-10,Mira Vale"],
    ["Name*,Date of Birth (optional):", "Mira Vale,1995-06-10"],
    ["Employee name,Next birthday,Employee D.O.B.", "Mira Vale,2027-06-10,1995-06-10"],
    ["Child's first name,Child's last name,Born", "Mira,Vale,1995-06-10"],
    ["Surname,Forename,Birthday", "Vale,Mira,1995-06-10"],
    ["Name,Surname,Birthday", "Mira,Vale,1995-06-10"],
    ["Name,Surname,Birthday", "Mira Vale,Vale,1995-06-10"],
    ["Name,Vorname,Geburtstag", "Vale,Mira,10. Juni 1995"],
    ["Name,Tag,Monat,Jahr", "Mira Vale,10,6,1995"],
    ["Title,Name,Birthday", "Dr.,Mira Vale,1995-06-10"],
    ["Name,Month,Day,Year", "Mira Vale,June,10th,95"],
    ["Name,Birth Month,Birth Day,Birth Year", "Mira Vale,6,10,1995"],
    ["Name,Month,Date,Year", "Mira Vale,Jun,10,1995"],
    ["Name,Birthday,Year", "Mira Vale,10 June,1995"],
    ["Name,Birthday,Day,Month", "Mira Vale,1995-06-10,Saturday,June"],
    ["Name,Date,Birthday", "Mira Vale,2020-01-01,1995-06-10"],
    ["Name,Birthday,Type", "Mira Vale,1995-06-10,Colleague"],
    ["Couple,Month/Day,Year", "Mira Vale,6/10,1995"],
    ["Event,Date", "Mira Vale,1995-06-10"],
    ["Event,Type,Date", "Mira Vale,Birthday,1995-06-10"],
    ["Description,When", "Mira Vale,1995-06-10"],
    ["Name,Birthday (dd/mm/yyyy)", "Mira Vale,10/06/1995"],
    ["Name,Birthday MM/DD/YYYY", "Mira Vale,06/10/1995"],
    ["Employee Name,Start Date,Employee DOB", "Mira Vale,2020-01-15,1995-06-10"],
    ["Name,Date,Actual Birthday", "Mira Vale,2026-01-15,1995-06-10"],
    ["Name,Date,Birthday gift", "Mira Vale,1995-06-10,Tulips"],
    ["Name,Date,Spouse's birthday", "Mira Vale,1995-06-10,1990-01-02"],
    ["Employee,Spouse DOB,Employee DOB", "Mira Vale,1990-01-02,1995-06-10"],
    ["Parent Name,Child Name,Child DOB", "Ida Marsh,Mira Vale,1995-06-10"],
    ["Parent first name,Child first name,Child surname,DOB", "Ida,Mira,Vale,1995-06-10"],
    ["First Name,Last Name,Child,Child's birthday", "Ida,Marsh,Mira Vale,1995-06-10"],
    ["Contact Name,Student,Birthday", "Ida Marsh,Mira Vale,1995-06-10"],
    ["Title,Contact Name,Birthday", "Dr.,Mira Vale,1995-06-10"],
    ["Employee,Employee Name,Birthday", "E104,Mira Vale,1995-06-10"],
    ["Last Name,Preferred Name,DOB", "Vale,Mira,1995-06-10"],
    ["Last Name,Nickname,DOB", "Vale,Mira,1995-06-10"],
    ["Family Name,Child,Birthday", "Vale,Mira,1995-06-10"],
    ["Name 👤,Birthday 🎂", "Mira Vale,1995-06-10"],
    ["Kid,Bday ❤️", "Mira Vale,1995-06-10"],
    ["Family Member,Birthday", "Mira Vale,1995-06-10"],
    ["Relative,Birthday", "Mira Vale,1995-06-10"],
    ["Name/Event,Date", "Mira Vale,1995-06-10"],
    ["Name,Birth,Phone", "Mira Vale,1995-06-10,"],
    ["Name,Geb.,Telefon", "Mira Vale,10. Juni 1995,"],
  ])("is understood as %s", (header, row) => {
    expect(parseCsvLines([header, row])).toMatchObject({
      drafts: [{ title: "Mira Vale", kind: "birthday", day: 10, month: 6, year: 1995 }],
      errors: [],
      warnings: [],
    });
  });

  test("takes the kind from an occasion column beside a name", () => {
    const { drafts } = parseCsvLines(["Name,Occasion,Date", "Ida and Owen,Wedding,2018-08-04"]);

    expect(drafts).toMatchObject([{ title: "Ida and Owen", kind: "anniversary" }]);
  });

  test("yields an event for each of a birthday and an anniversary column", () => {
    const { drafts } = parseCsvLines(["Name,Anniversary,Birthday", "Ida,4 August,9 May"]);

    expect(drafts).toMatchObject([
      { kind: "birthday", month: 5 },
      { kind: "anniversary", month: 8 },
    ]);
  });

  test.each(["Name,Work Anniversary", "Nom,Anniversaire de mariage ou fête"])(
    "yields an anniversary from %s",
    (header) => {
      const { drafts } = parseCsvLines([header, "Ida,2018-08-04"]);

      expect(drafts).toMatchObject([{ kind: "anniversary", year: 2018 }]);
    },
  );

  test("reads Aniversario as an anniversary beside Cumpleaños", () => {
    const { drafts } = parseCsvLines(["Nombre,Aniversario,Cumpleaños", "Ida,2018-08-04,"]);

    expect(drafts).toMatchObject([{ kind: "anniversary" }]);
  });

  test("puts a middle name between Name and Surname", () => {
    const { drafts } = parseCsvLines(["Name,Middle name,Surname,Birthday", "Owen,J.,Pike,9 May"]);

    expect(drafts).toMatchObject([{ title: "Owen J. Pike" }]);
  });

  test("does not take the year of a next birthday as the year of birth", () => {
    const { drafts } = parseCsvLines(["Name,Next birthday,Age", "Ida,2 January 2028,37"]);

    expect(drafts).toMatchObject([{ kind: "birthday", day: 2, month: 1, year: null }]);
  });
});
