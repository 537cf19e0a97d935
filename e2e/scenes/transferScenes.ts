import { readFileSync } from "node:fs";

import type { Page } from "playwright-core";

import { buildLargeCsv } from "../../test/buildLargeCsv";
import type { CloudStatus } from "../../test/fakes/createFakeBackup";
import type { FakeContactsState } from "../../test/fakes/createFakeContactsReader";
import { clickControl, fillField, scrollScreen } from "../helpers/actions";
import {
  importFile,
  openDataRow,
  pauseInserts,
  pauseReading,
  waitForText,
} from "../helpers/transferActions";
import type { Scene } from "./Scene";

const BACKUP_JSON = readFileSync("test/fixtures/v1/dates-backup.json", "utf8");

const FAMILY_CSV = `Name,Birthday,Phone,Type
Lena Brandt,1992-01-08,07700 900101
Yuki Tanaka,29 February
Uncle Ben,1960-13-02
Sam Rivera,30 June 2015,123
,3 May 1971
Ida and Owen,4 August 2018
Lena Brandt,1992-01-08,07700 900101`;

const AMBIGUOUS_CSV = "Name,Birthday,Age\nMira Vale,03/04/1995,31\nTomas Reed,05/06/85,41";

function createContactsScene(
  name: string,
  state: Partial<FakeContactsState>,
  text: string,
  continueNavigation?: Scene["navigate"],
): Scene {
  return {
    name: `contacts-${name}`,
    async navigate(page) {
      await page.evaluate((value) => window.preview.standIns.contacts.store.setState(value), state);
      await openDataRow(page, "Import from contacts");
      await waitForText(page, text);
      await continueNavigation?.(page);
    },
  };
}

function createPendingContactsScene(
  name: string,
  method: "requestPermission" | "readContacts",
  text: string,
): Scene {
  return {
    name: `contacts-${name}`,
    async navigate(page) {
      await page.evaluate((key) => {
        window.preview.standIns.contacts[key] = () => new Promise<never>(() => undefined);
      }, method);
      await openDataRow(page, "Import from contacts");
      await waitForText(page, text);
    },
  };
}

function createFileScene(
  name: string,
  contents: string | Buffer,
  text: string,
  continueNavigation?: Scene["navigate"],
): Scene {
  return {
    name: `file-${name}`,
    async navigate(page) {
      await importFile(
        page,
        name.startsWith("backup") ? "dates-backup.json" : "family-dates.csv",
        contents,
      );
      await waitForText(page, text);
      await continueNavigation?.(page);
    },
  };
}

function setUpCloud(page: Page, status: CloudStatus, json: string | null): Promise<void> {
  return page.evaluate(
    async (state) => {
      const { backup } = window.preview.standIns;
      backup.store.setState({ status: state.status });
      if (state.json !== null) await backup.container.writeFile(state.json);
    },
    { status, json },
  );
}

function createCloudScene(
  name: string,
  status: CloudStatus,
  json: string | null,
  text: string,
  continueNavigation?: Scene["navigate"],
): Scene {
  return {
    name: `restore-${name}`,
    sampleData: "typical",
    async navigate(page) {
      await setUpCloud(page, status, json);
      await openDataRow(page, "Import from iCloud");
      await waitForText(page, text);
      await continueNavigation?.(page);
    },
  };
}

const CONTACTS_SCENES: Scene[] = [
  createPendingContactsScene("asking", "requestPermission", "Opening your contacts"),
  createPendingContactsScene("loading", "readContacts", "Looking for birthdays"),
  createContactsScene("denied", { permission: "denied" }, "No access to contacts"),
  createContactsScene("failed", { hasReadFailure: true }, "couldn’t be read"),
  createContactsScene("empty", { contacts: [] }, "No birthdays found"),
  createContactsScene("limited", { permission: "limited" }, "Share more"),
  createContactsScene(
    "limited-empty",
    { permission: "limited", sharedCount: 0 },
    "No birthdays found",
  ),
  createContactsScene("list", {}, "9 birthdays found", (page) =>
    clickControl(page, /^Chloé/, "checkbox"),
  ),
  createContactsScene("no-matches", {}, "9 birthdays found", (page) =>
    fillField(page, "Search contacts", "xyz"),
  ),
  createContactsScene("all-added", { permission: "limited" }, "Share more", async (page) => {
    await clickControl(page, "Import 2 birthdays");
    await waitForText(page, "2 added");
    await openDataRow(page, "Import from contacts");
    await waitForText(page, "Done");
  }),
  createContactsScene("result", {}, "9 birthdays found", async (page) => {
    await clickControl(page, "Import 9 birthdays");
    await waitForText(page, "9 added");
  }),
  createContactsScene("already-added", {}, "9 birthdays found", async (page) => {
    await clickControl(page, /^Chloé/, "checkbox");
    await clickControl(page, "Import 8 birthdays");
    await waitForText(page, "8 added");
    await openDataRow(page, "Import from contacts");
    await waitForText(page, "Import 1 birthday");
  }),
];

const FILE_SCENES: Scene[] = [
  {
    name: "file-reading",
    async navigate(page) {
      await pauseReading(page);
      await importFile(page, "family-dates.csv", FAMILY_CSV);
      await waitForText(page, "Reading your file");
    },
  },
  createFileScene("preview", FAMILY_CSV, "Import preview"),
  createFileScene("preview-end", FAMILY_CSV, "Import preview", (page) => scrollScreen(page, 600)),
  createFileScene(
    "ignored-columns",
    "Name,Birthday,Address,Gift\nMira Vale,1995-04-03,2 Mill Lane,Tea",
    "These columns have values",
  ),
  createFileScene("date-order", AMBIGUOUS_CSV, "Which comes first"),
  createFileScene("date-order-answered", AMBIGUOUS_CSV, "Which comes first", async (page) => {
    await clickControl(page, /^Day first/);
    await waitForText(page, "Import preview");
  }),
  createFileScene("only-problems", "Name,Birthday\nUncle Ben,spring", "Import preview"),
  createFileScene("progress", buildLargeCsv(1200), "Import preview", async (page) => {
    await pauseInserts(page);
    await clickControl(page, "Import 1,200 events");
    await waitForText(page, "Adding 500 of 1,200");
  }),
  createFileScene("event-limit", buildLargeCsv(10_001), "holds up to 10,000"),
  createFileScene("empty", "", "This file is empty"),
  createFileScene("not-utf8", Buffer.from("Jörg", "latin1"), "isn’t UTF-8 text"),
  createFileScene("missing-header", "Ida,9 May", "header row is missing"),
  createFileScene("unclosed-quote", 'Name,Birthday\n"Ida,9 May', "isn’t closed in row 2"),
  createFileScene("backup-new-phone", BACKUP_JSON, "Your backup"),
  createFileScene("backup-newer", '{"version":2}', "needs a newer Candleday"),
];

const CLOUD_SCENES: Scene[] = [
  {
    name: "restore-loading",
    async navigate(page) {
      await page.evaluate(() => {
        window.preview.standIns.backup.read = () => new Promise(() => undefined);
      });
      await openDataRow(page, "Import from iCloud");
      await waitForText(page, "Looking for your backup");
    },
  },
  createCloudScene("merge", "online", BACKUP_JSON, "In this backup"),
  createCloudScene("replace", "online", BACKUP_JSON, "In this backup", (page) =>
    clickControl(page, /^Replace/, "radio"),
  ),
  createCloudScene("unavailable", "signedOut", null, "iCloud is unavailable"),
  createCloudScene("offline", "offline", null, "No connection"),
  createCloudScene("not-found", "online", null, "No backup in iCloud yet"),
  createCloudScene("downloading", "downloading", null, "still downloading"),
  createCloudScene("damaged", "online", BACKUP_JSON.slice(0, 99), "can’t be read"),
  {
    name: "export-overwrite",
    sampleData: "typical",
    async navigate(page) {
      await setUpCloud(page, "online", BACKUP_JSON);
      await openDataRow(page, /^Export to iCloud/);
      await waitForText(page, "Overwrite the backup");
    },
  },
  {
    name: "export-done",
    sampleData: "typical",
    async navigate(page) {
      await openDataRow(page, /^Export to iCloud/);
      await clickControl(page, "OK");
      await page.getByText("Last iCloud backup").scrollIntoViewIfNeeded();
    },
  },
];

export const TRANSFER_SCENES: Scene[] = [
  { name: "import-sources", navigate: (page) => clickControl(page, "Import") },
  {
    name: "restore-sources",
    isFirstLaunch: true,
    navigate: (page) => clickControl(page, "Restore from a backup"),
  },
  ...CONTACTS_SCENES,
  ...FILE_SCENES,
  ...CLOUD_SCENES,
];
