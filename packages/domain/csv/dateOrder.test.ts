import { describe, expect, test } from "vitest";

import { parseCsvLines, parseCsvText } from "../../../test/parseCsvText";

function buildFile(...dates: string[]) {
  return ["Name,Birthday", ...dates.map((date) => `Ida,${date}`)].join("\n");
}

describe("the order of day and month", () => {
  test.each([
    ["25/12/1985", { day: 3, month: 4 }],
    ["12/25/1985", { day: 4, month: 3 }],
  ])("follows from %s in the same file", (unambiguousDate, expected) => {
    const { drafts } = parseCsvLines([buildFile("03/04/1995", unambiguousDate)]);

    expect(drafts).toMatchObject([expected, { day: 25, month: 12 }]);
  });

  test.each([
    ["no value decides", ["05/06/1985"]],
    ["values contradict each other", ["25/12/1985", "12/25/1985"]],
    ["only a value with another separator decides", ["25.12.1985"]],
    ["only an impossible value has a number above 12", ["31/13/1985"]],
  ])("is asked for when %s", (_, dates) => {
    expect(parseCsvText(buildFile(...dates, "03/04/1995")).status).toBe("ambiguousDateOrder");
  });

  test("is asked for with an example that has two readings", () => {
    const result = parseCsvText(buildFile("25/12/1985", "12/25/1985", "03/04/1995"));

    expect(result).toMatchObject({ example: "03/04/1995", numbers: [3, 4] });
  });

  test("is not asked for when both readings are the same", () => {
    expect(parseCsvLines([buildFile("05/05/1995")]).drafts).toMatchObject([{ day: 5, month: 5 }]);
  });

  test("follows the user's answer", () => {
    expect(parseCsvLines([buildFile("03/04/1995")], { dateOrder: "monthFirst" })).toMatchObject({
      drafts: [{ day: 4, month: 3 }],
    });
  });

  test("makes a value that contradicts the answer a row error", () => {
    const result = parseCsvLines([buildFile("25/12/1985", "05/13/1990")], {
      dateOrder: "dayFirst",
    });

    expect(result.errors).toMatchObject([{ rowNumber: 3, code: "monthOutOfRange", value: "13" }]);
  });
});
