import { expect, test } from "vitest";

import { createTagResolver } from "./createTagResolver";
import { validateTagName } from "./tag";

test.each([
  [" ", "tagNameMissing"],
  ["a".repeat(31), "tagNameTooLong"],
  ["a|b", "tagNameHasSeparator"],
  ["СЕМЬЯ", "tagNameNotUnique"],
  ["cafe\u0301", "tagNameNotUnique"],
])("rejects the tag name %j", (name, errorCode) => {
  expect(validateTagName(name, ["Семья", "Café"])).toEqual({ status: "invalid", errorCode });
});

test("names that differ by an accent are different tags", () => {
  expect(validateTagName(" Cafe ", ["Café"])).toEqual({ status: "valid", name: "Cafe" });
});

test("resolving names reuses a stored tag and creates an unknown one once", () => {
  const resolver = createTagResolver(
    [{ id: "stored", name: "Work", color: "#000000" }],
    () => "new",
  );
  expect(resolver.resolveTagIds(["WORK", "Choir", "choir"])).toEqual(["stored", "new"]);
  expect(resolver.createdTags).toMatchObject([{ id: "new", name: "Choir" }]);
});
