import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("a kind column with another name", () => {
  test.each([
    "Who,When,What",
    "Name,Date,Title",
    "First name,Date,Title",
    "Name,Date,Category",
    "Name,Birthday,Category",
    "Name,Date,Birthday or Anniversary",
  ])("is found in %s", (header) => {
    expect(
      parseCsvLines([header, "Ida,4 August,Anniversary", "Owen,9 May,Birthday"]),
    ).toMatchObject({
      drafts: [
        { title: "Ida", kind: "anniversary", tagNames: [] },
        { title: "Owen", kind: "birthday", tagNames: [] },
      ],
      ignoredColumnNames: [],
    });
  });

  test("can hold mostly unknown kinds when it is a title column", () => {
    const { drafts } = parseCsvLines(["Who,What,When", "Ida,Birthday,9 May", "Owen,Died,2 June"]);

    expect(drafts).toMatchObject([{ kind: "birthday" }, { kind: "other", note: "Died" }]);
  });

  test("is not a category that holds mostly tags", () => {
    const { drafts } = parseCsvLines([
      "Name,Date,Category",
      "Ida,9 May,Wedding",
      "Owen,2 June,Family",
    ]);

    expect(drafts).toMatchObject([{ tagNames: ["Wedding"] }, { tagNames: ["Family"] }]);
  });

  test("is not a group of wedding guests beside a birthday column", () => {
    const { drafts } = parseCsvLines(["Name,Birthday,Group", "Ida,9 May,Wedding"]);

    expect(drafts).toMatchObject([{ kind: "birthday", tagNames: ["Wedding"] }]);
  });
});
