import { expect, test } from "vitest";

import { runExpoTool } from "../../scripts/runExpoTool";

function runAutolinking(...toolArguments) {
  const options = { projectDirectory: "apps/mobile" };
  return JSON.parse(runExpoTool("autolinking", [...toolArguments, "--json"], options));
}

function resolveModules(platform) {
  return runAutolinking("resolve", "--platform", platform).modules;
}

test("iOS links the iCloud module and the widget storage", () => {
  const classNames = resolveModules("apple").flatMap(({ modules }) =>
    modules.map((module) => module.class),
  );
  expect(classNames).toEqual(
    expect.arrayContaining(["ICloudBackupModule", "ExtensionStorageModule"]),
  );
});

test("Android links notifications and background tasks, but not iCloud", () => {
  const packageNames = resolveModules("android").map(({ packageName }) => packageName);
  expect(packageNames).toEqual(
    expect.arrayContaining(["expo-notifications", "expo-background-task"]),
  );
  expect(packageNames).not.toContain("icloud-backup");
});

test("no native module is installed in two versions", () => {
  expect(runAutolinking("verify").duplicates).toEqual([]);
});
