import { expect, test, vi } from "vitest";

import { MAX_EVENT_COUNT } from "@candleday/domain/event/event";

import { createTestContext } from "../../../../test/createTestServices";
import { exportToCloud, shareExportFile } from "./exportActions";

test("a file that would exceed the import limit is not shared", async () => {
  // JSON writes a control character as six bytes.
  const events = Array(MAX_EVENT_COUNT).fill({
    note: "\u0001".repeat(500),
    title: "\u0001".repeat(80),
  });
  const context = await createTestContext({ events });
  expect(await shareExportFile(context, "backup")).toBe("tooLarge");
  expect(context.services.files.sharedFiles).toEqual([]);
});

test("a failed write does not count as a backup", async () => {
  const context = await createTestContext({ events: [{}] });
  const failure = { status: "failed", reason: "ioError" };
  const backup = { ...context.services.backup, write: async () => failure };
  expect(await exportToCloud(context, backup, vi.fn())).toEqual(failure);
  expect(context.dataStore.getState().settings.lastBackupAt).toBeNull();
});

test("an empty phone writes no backup, since iCloud may not have listed the old one yet", async () => {
  const context = await createTestContext();
  const { backup } = context.services;
  expect(await exportToCloud(context, backup, async () => true)).toEqual({ status: "empty" });
  expect(await backup.container.readFile()).toBeNull();
});
