import { expect, test } from "vitest";

import { countLeadingResults, LEADING_COUNT } from "./countLeadingResults";

test("a keystroke mounts two results", () => {
  expect(countLeadingResults([1, 2, 3, 4], [])).toBe(2);
});

test("mounted results stay up to the first unmounted one", () => {
  expect(countLeadingResults([1, 2, 3, 4, 5, 6], [3, 4, 6])).toBe(4);
});

test("a subset of the mounted results is not deferred", () => {
  expect(countLeadingResults([1, 3, 5, 7], [1, 2, 3, 4, 5, 6, 7])).toBe(LEADING_COUNT);
});

test("the count is at most LEADING_COUNT", () => {
  const mountedResults = [1, 2, 3, 4, 5, 6, 7, 8];
  expect(countLeadingResults([...mountedResults, 9], mountedResults)).toBe(LEADING_COUNT);
});
