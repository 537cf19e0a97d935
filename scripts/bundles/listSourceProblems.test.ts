import { expect, test } from "vitest";

import { listSourceProblems } from "./listSourceProblems";

const PRODUCTION_PATHS = ["/apps/mobile/index.ts", "/node_modules/library/dev/index.js"];

test("a bundle of production code passes", () => {
  expect(listSourceProblems(PRODUCTION_PATHS)).toEqual([]);
});

test.each([
  "/dev/sampleData/samples.ts",
  "/test/fakes/createFakeClock.ts",
  "/packages/domain/date/calendarDate.test.ts",
  "/node_modules/react-native-web/dist/index.js",
])("%s is reported", (path) => {
  expect(listSourceProblems([...PRODUCTION_PATHS, path])).toEqual([expect.stringContaining(path)]);
});

test("a source map with another path format is reported", () => {
  expect(listSourceProblems(["index.ts"])).toEqual([
    expect.stringContaining("not in the source map"),
  ]);
});
