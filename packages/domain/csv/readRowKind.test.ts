import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("the kind cell", () => {
  test.each([
    ["🎂 Birthday", "birthday", ""],
    ["-", "birthday", ""],
    ["Mum's birthday", "birthday", "Mum's birthday"],
    ["Our 25th wedding anniversary", "anniversary", "Our 25th wedding anniversary"],
    ["Dad’s death anniversary", "other", "Dad’s death anniversary"],
    ["Name day", "other", "Name day"],
  ])("%j yields the kind %s and the note %j", (text, kind, note) => {
    const { drafts } = parseCsvLines(["Name,Event,Date", `Ida,${text},26 July`]);

    expect(drafts).toMatchObject([{ kind, note }]);
  });

  test("of Birday is kept above the note when the app has no such kind", () => {
    const { drafts } = parseCsvLines([
      "type, name, surname, yearMatter, date, notes",
      "NAME_DAY,Ida,,false,1970-07-26,Tulips",
    ]);

    expect(drafts).toMatchObject([{ kind: "other", note: "Name day\nTulips" }]);
  });
});
