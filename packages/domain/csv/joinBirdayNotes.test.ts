import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

const BIRDAY_HEADER = "type, name, surname, yearMatter, date, notes";

describe("an unquoted note of Birday", () => {
  test.each(["Tea, cake", "Gifts:\nbook, pen\ntulips", '"Dune" is her favourite, by far'])(
    "is read whole: %j",
    (note) => {
      const result = parseCsvLines([
        BIRDAY_HEADER,
        `BIRTHDAY,Ida,,true,1962-05-09,${note}`,
        "BIRTHDAY,Owen,,true,1990-12-09,",
      ]);

      expect(result).toMatchObject({ drafts: [{ note }, { title: "Owen", note: "" }], errors: [] });
    },
  );

  test("does not absorb a following event without a date", () => {
    const result = parseCsvLines([
      BIRDAY_HEADER,
      "BIRTHDAY,Ida,,true,1962-05-09,Tea",
      "BIRTHDAY,Owen",
    ]);

    expect(result).toMatchObject({
      drafts: [{ note: "Tea" }],
      errors: [{ rowNumber: 3, code: "dateMissing" }],
    });
  });
});

test("Birday's null in a surname or note is empty", () => {
  const result = parseCsvLines([BIRDAY_HEADER, "BIRTHDAY,Ida,null,true,1962-05-09,null"]);

  expect(result).toMatchObject({ drafts: [{ title: "Ida", note: "" }] });
});
