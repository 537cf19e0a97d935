import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("the ignored columns of a sheet", () => {
  test("include each filled column that maps to no field", () => {
    const result = parseCsvLines(["Name,Birthday,Age,Gift,Name,", "Ida,9 May,64,,Owen,x"]);

    expect(result.ignoredColumnNames).toEqual(["Age", "Name", "#6"]);
  });

  test.each([
    ["Name,Date,What", "Ida,9 May,Tulips", "What"],
    ["Name,Birthday,Title", "Ida,9 May,Dr.", "Title"],
    ["Name,Birthday,Nickname", "Ida,9 May,Dee", "Nickname"],
    ["Name,Birthday,Company", "Ida,9 May,Acme", "Company"],
    ["Name,Birthday,Type", "Ida,9 May,Colleague", "Type"],
    ["Name,Anniversary,Type", "Ida,9 May,Work", "Type"],
    ["Name,Date,Kind,Type", "Ida,9 May,Birthday,Colleague", "Type"],
    ["Name,Birthday,Year", "Ida,9 May 2012,10", "Year"],
    ["Name,Day,Date", "Ida,Monday,9 May", "Day"],
    ["Name,Birthday,Phone,Mobile", "Ida,9 May,020 7946 0000,07400 123456", "Phone"],
  ])("include the overridden column of %s", (header, row, name) => {
    expect(parseCsvLines([header, row]).ignoredColumnNames).toEqual([name]);
  });

  test("exclude the columns that repeat an imported value", () => {
    const result = parseCsvLines([
      "Name,First name,Last name,Birthday,Month,Year",
      "Ida Marsh,Ida,Marsh,9 May 1962,May,1962",
    ]);

    expect(result.ignoredColumnNames).toEqual([]);
  });
});
