import { readFileSync } from "node:fs";

import { beforeEach, expect, test, vi } from "vitest";

import { createBackup } from "./createBackup";

const mockedExports = vi.hoisted(() => ({ ICloudBackupModule: null }));
vi.mock("../../modules/icloud-backup", () => mockedExports);

const SWIFT_SOURCE = readFileSync(
  "apps/mobile/modules/icloud-backup/ios/BackupExceptions.swift",
  "utf8",
);

function getSwiftErrorCode(className) {
  return new RegExp(`class ${className}:[^"]+"(\\w+)"`).exec(SWIFT_SOURCE)[1];
}

const nativeModule = { write: vi.fn(), read: vi.fn() };

beforeEach(() => {
  vi.resetAllMocks();
  mockedExports.ICloudBackupModule = nativeModule;
});

test("there is no backup where the native module is absent", () => {
  mockedExports.ICloudBackupModule = null;
  expect(createBackup()).toBeNull();
});

test("write passes the JSON to the native module", async () => {
  nativeModule.write.mockResolvedValue(undefined);
  expect(await createBackup().write("{}")).toEqual({ status: "written" });
  expect(nativeModule.write).toHaveBeenCalledWith("{}");
});

test("read returns the file's JSON", async () => {
  nativeModule.read.mockResolvedValue("{}");
  expect(await createBackup().read()).toEqual({ status: "read", json: "{}" });
});

test.each([
  ["ICloudUnavailableException", "unavailable"],
  ["OfflineException", "offline"],
  ["BackupNotFoundException", "notFound"],
  ["BackupDownloadingException", "downloading"],
])("the code of Swift's %s is the failure %s", async (className, reason) => {
  nativeModule.read.mockRejectedValue({ code: getSwiftErrorCode(className) });
  expect(await createBackup().read()).toEqual({ status: "failed", reason });
});

test("any other error is an I/O failure", async () => {
  nativeModule.write.mockRejectedValue({ code: "ERR_UNEXPECTED" });
  expect(await createBackup().write("{}")).toEqual({ status: "failed", reason: "ioError" });
});
