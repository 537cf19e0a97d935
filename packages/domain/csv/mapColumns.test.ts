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

  test("names the columns whose values are not imported", () => {
    const result = parseCsvLines(["Name,Birthday,Age,Gift,Name,", "Ida,9 May,64,,Owen,x"]);

    expect(result.ignoredColumnNames).toEqual(["Age", "Name", "#6"]);
  });
});
