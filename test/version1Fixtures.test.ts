// These files are what version 1 wrote. Every later version must open them, so they never change.
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { parseBackup } from "@candleday/domain/backup/parseBackup";
import { parseEventsCsv } from "@candleday/domain/csv/parseEventsCsv";

import { createTestContext } from "./createTestServices";
import { createTestDatabase } from "./fakes/createTestDatabase";
import { CSV_OPTIONS } from "./parseCsvText";

const FIXTURE_DIRECTORY = "test/fixtures/v1";

const EXPECTED_EVENTS = [
  {
    title: "Anna K.",
    kind: "birthday",
    day: 14,
    month: 3,
    year: 1990,
    note: "Loves tulips",
    phone: "+79001234567",
    reminderOffsets: [0, 3],
    reminderTime: "09:00",
    customNotificationText: null,
  },
  {
    title: "Vale, Mira",
    kind: "anniversary",
    day: 29,
    month: 2,
    year: null,
    note: 'First line\nsays "hello"',
    phone: null,
    reminderOffsets: [],
    reminderTime: "18:30",
    customNotificationText: "Call {name}",
  },
  { title: "=Zoë", kind: "other", day: 1, month: 12, year: 2020, note: "- buy flowers" },
];

function assertUserData({ events, tags, wishes }) {
  expect(events).toMatchObject(EXPECTED_EVENTS);
  expect(tags).toMatchObject([
    { name: "Close", color: "#7c3aed" },
    { name: "Family", color: "#e11d48" },
  ]);
  expect(events[0]).toMatchObject({ contactId: "contact-anna", tagIds: [tags[1].id, tags[0].id] });
  expect(wishes).toMatchObject([{ occasion: "birthday", text: "Cake is on me, {name}." }]);
}

test("the version 1 database opens", async () => {
  const directory = mkdtempSync(path.join(tmpdir(), "candleday-"));
  const filePath = path.join(directory, "candleday.db");
  copyFileSync(`${FIXTURE_DIRECTORY}/candleday.db`, filePath);
  const database = createTestDatabase(filePath);
  onTestFinished(() => {
    database.dispose();
    rmSync(directory, { recursive: true });
  });

  const data = (await createTestContext({ database })).dataStore.getState();
  assertUserData(data);
  expect(data.settings).toMatchObject({
    defaultOffsets: [0, 7],
    defaultTime: "08:30",
    soundName: "harp",
    fontScale: "l",
    lastBackupAt: "2027-03-12T18:04:00.000Z",
  });
});

test("the version 1 backup opens", () => {
  const json = readFileSync(`${FIXTURE_DIRECTORY}/dates-backup.json`, "utf8");
  assertUserData(parseBackup(json, 2027).backup);
});

test("the version 1 CSV file opens", () => {
  const { drafts } = parseEventsCsv(readFileSync(`${FIXTURE_DIRECTORY}/dates.csv`), CSV_OPTIONS);
  expect(drafts).toMatchObject(EXPECTED_EVENTS);
  expect(drafts[0].tagNames).toEqual(["Family", "Close"]);
});
