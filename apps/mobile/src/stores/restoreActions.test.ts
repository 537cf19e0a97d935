import { describe, expect, test, vi } from "vitest";

import { MAX_EVENT_COUNT } from "@candleday/domain/event/event";

import { buildDraft, buildEvent } from "../../../../test/buildEvent";
import { createTestContext } from "../../../../test/createTestServices";
import { selectAppData } from "./dataStore";
import { addEvents, EventLimitError } from "./eventActions";
import { restoreBackup } from "./restoreActions";
import { addWish } from "./wishActions";

function buildEvents(count, overrides) {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({ title: `Guest ${index}`, ...overrides }),
  );
}

// More events than one INSERT holds, so that a failure can fall between two batches.
const BACKUP = {
  exportedAt: "2027-03-12T18:04:00.000Z",
  events: buildEvents(260, { tagIds: ["family", "club"], contactId: "7" }),
  tags: [
    { id: "club", name: "Club", color: "#0284c7" },
    { id: "family", name: "Family", color: "#e11d48" },
  ],
  wishes: [{ id: "cheers", occasion: "general", text: "Cheers", builtIn: false }],
};
const DRAFTS = BACKUP.events.map(({ title }) => buildDraft({ title, tagNames: ["Club"] }));

async function createPopulatedContext() {
  const context = await createTestContext({ events: [{ tagNames: ["Family", "Work"] }] });
  await addWish(context, { occasion: "birthday", text: "Hooray" });
  await context.requestSync();
  return context;
}

function readDatabase(context) {
  return context.database.runTransaction(selectAppData);
}

describe.each([
  ["an import", (context) => addEvents(context, DRAFTS)],
  ["a Merge", (context) => restoreBackup(context, BACKUP, { mode: "merge", source: "iCloud" })],
  ["a Replace", (context) => restoreBackup(context, BACKUP, { mode: "replace", source: "iCloud" })],
])("%s", (_, writeData) => {
  test("leaves the store equal to the database", async () => {
    const context = await createPopulatedContext();
    await writeData(context);
    expect(await readDatabase(context)).toEqual(context.dataStore.getState());
  });

  test("leaves the data as it was when any one of its statements fails", async () => {
    vi.spyOn(console, "warn").mockImplementation(() => undefined);
    const context = await createPopulatedContext();
    const { database } = context.services;
    const expected = context.dataStore.getState();
    let failedStatement = "";

    for (let failureIndex = 0; failedStatement !== "COMMIT"; failureIndex += 1) {
      const startIndex = database.statements.length;
      database.injectFailure(() => database.statements.length - 1 === startIndex + failureIndex);
      await expect(writeData(context)).rejects.toThrow("Injected failure");
      failedStatement = database.statements[startIndex + failureIndex];

      expect(context.dataStore.getState()).toEqual(expected);
      expect(await readDatabase(context)).toEqual(expected);
    }
  });
});

test("Replace leaves exactly the backup's records", async () => {
  const context = await createPopulatedContext();
  await restoreBackup(context, BACKUP, { mode: "replace", source: "file" });
  const { exportedAt, ...expected } = BACKUP;
  expect(await readDatabase(context)).toMatchObject(expected);
});

test.each([
  ["iCloud", BACKUP.exportedAt],
  ["file", null],
])("a restore from the source %s sets lastBackupAt to %s", async (source, expected) => {
  const context = await createTestContext();
  await restoreBackup(context, BACKUP, { mode: "merge", source });
  expect(context.dataStore.getState().settings.lastBackupAt).toBe(expected);
});

test.each(["merge", "replace"])(
  "mode %s drops contact ids where they are not unique",
  async (mode) => {
    const context = await createTestContext();
    context.services.contacts.hasUniqueContactIds = false;
    await restoreBackup(context, BACKUP, { mode, source: "file" });
    expect(context.dataStore.getState().events[0].contactId).toBeNull();
  },
);

test("a Merge past the event limit is refused", async () => {
  const context = await createPopulatedContext();
  const backup = { ...BACKUP, events: buildEvents(MAX_EVENT_COUNT) };
  await expect(restoreBackup(context, backup, { mode: "merge", source: "file" })).rejects.toThrow(
    EventLimitError,
  );
});
