import { describe, expect, test } from "vitest";

import { getImportFormat } from "./importFile";

describe("getImportFormat", () => {
  test.each([
    ['{"version":1}', "backup"],
    ["\uFEFF\r\n {", "backup"],
    ["Name,Birthday\n{name},9 May", "csv"],
    ["", "csv"],
  ])("takes %j for %s", (text, expected) => {
    expect(getImportFormat(new TextEncoder().encode(text))).toBe(expected);
  });
});
