import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { parseSwift } from "./parseSwift";

const SWIFT_PATHS = ["apps/mobile/modules", "apps/mobile/targets"].flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".swift"))
    .map((name) => join(directory, name)),
);

// The parser recovers from an error with an ERROR node or by inserting a zero-width token.
function listErrorLines(node) {
  const { start, end } = node.range();
  if (node.kind() === "ERROR" || start.index === end.index) return [start.line + 1];
  return node.children().flatMap(listErrorLines);
}

test.each(SWIFT_PATHS)("%s has no syntax error", (path) => {
  expect(listErrorLines(parseSwift(readFileSync(path, "utf8")))).toEqual([]);
});

test.each(["struct A {\n  let b: Int\n", "let a = max(1, 2\n", "let = 1\n"])(
  "the check rejects %j",
  (source) => {
    expect(listErrorLines(parseSwift(source))).not.toEqual([]);
  },
);
