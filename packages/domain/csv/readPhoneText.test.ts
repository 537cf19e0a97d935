import { describe, expect, test } from "vitest";

import { parseCsvLines } from "../../../test/parseCsvText";

describe("the phone number of a row", () => {
  const GOOGLE_HEADER =
    "First Name,Birthday,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value";

  test.each([
    ["Home,020 7946 0000,Mobile,07400 123456", "+447400123456"],
    ["Work Fax,020 7946 0001,Home,020 7946 0000", "+442079460000"],
    ["Work Fax,020 7946 0001,,", null],
  ])("follows Google's labels in %s", (phoneCells, phone) => {
    const { drafts } = parseCsvLines([GOOGLE_HEADER, `Ida,--05-09,${phoneCells}`]);

    expect(drafts).toMatchObject([{ phone }]);
  });

  test.each(["-", "n/a"])("comes from the next column when the mobile cell is %j", (text) => {
    const { drafts } = parseCsvLines([
      "Name,Birthday,Mobile,Phone",
      `Ida,9 May,${text},020 7946 0000`,
    ]);

    expect(drafts).toMatchObject([{ phone: "+442079460000" }]);
  });
});
