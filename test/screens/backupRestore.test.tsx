import { screen } from "@testing-library/react-native";

import {
  createOldDeviceBackup,
  EXPORT_ROW,
  OLD_EVENTS,
  readBackupTitles,
  renderAppWithBackup,
} from "../cloudSteps";
import { createTestServices, listPendingReminders } from "../createTestServices";
import {
  answerDialog,
  flushUpdates,
  getOpenDialog,
  launchApp,
  listTitles,
  openTab,
  pressControl,
  renderApp,
} from "../renderApp";
import { pickFile, pressAndWait, pressDataRow } from "../transferSteps";

async function startReplace() {
  await pressDataRow("Import from iCloud");
  await pressControl(/^Replace/, "radio");
  await pressControl("Replace");
}

describe("import from iCloud", () => {
  test("the backup's date is shown before anything changes", async () => {
    const app = await renderAppWithBackup([{}]);
    await pressDataRow("Import from iCloud");
    expect(screen.getByText("iCloud\n12 March 2027 at 18:04")).toBeOnTheScreen();
    expect(listTitles(app)).toEqual(["Mira Vale"]);
  });

  test("Merge adds what is new and keeps the phone's version of a duplicate", async () => {
    const app = await renderAppWithBackup([{ title: "MUM", note: "From the phone" }]);
    await pressDataRow("Import from iCloud");
    await pressAndWait("Merge");
    expect(screen.getByText("1 added, 1 skipped")).toBeOnTheScreen();
    expect(app.getData()).toMatchObject({
      events: [{ note: "From the phone" }, { title: "Ida" }],
      tags: [{ name: "Family" }],
      wishes: [{ text: "Cheers" }],
    });
  });

  test("Replace names the number of events that it removes", async () => {
    const app = await renderAppWithBackup([{ title: "A" }, { title: "B" }, { title: "C" }]);
    await startReplace();
    expect(getOpenDialog(app).title).toBe("Replace 3 events?");
  });

  test("a cancelled Replace keeps every event", async () => {
    const app = await renderAppWithBackup([{ title: "A" }, { title: "B" }, { title: "C" }]);
    await startReplace();
    await answerDialog(app, "Cancel");
    expect(listTitles(app)).toEqual(["A", "B", "C"]);
  });

  test("after Replace, the nearest 60 reminders of the backup are pending", async () => {
    const oldEvents = Array.from({ length: 40 }, (_, index) => ({
      title: `Guest ${index}`,
      day: 2 + (index % 20),
      month: index < 20 ? 4 : 5,
    }));
    const app = await renderAppWithBackup([{ title: "Removed", day: 20, month: 3 }], oldEvents);
    await startReplace();
    await answerDialog(app, "Replace");
    const reminders = listPendingReminders(app);
    expect(reminders).toHaveLength(60);
    expect([reminders[0].fireAt, reminders[59].fireAt]).toEqual([
      "2027-04-01T09:00",
      "2027-05-11T09:00",
    ]);
  });

  test.each([
    ["No backup in iCloud yet", null],
    ["This backup can’t be read", '{"version":1,"events":[{"id":'],
    ["This backup needs a newer Candleday", '{"version":2}'],
  ])("every event remains after the message: %s", async (title, json) => {
    const app = await renderApp({ events: [{}] });
    if (json) await app.backup.container.writeFile(json);
    await pressDataRow("Import from iCloud");
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(listTitles(app)).toEqual(["Mira Vale"]);
  });

  test("Retry finds a backup that has finished downloading", async () => {
    const app = await renderAppWithBackup([]);
    app.backup.store.setState({ status: "downloading" });
    await pressDataRow("Import from iCloud");
    app.backup.store.setState({ status: "online" });
    await pressAndWait("Retry");
    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
  });
});

describe("a change of phone", () => {
  test("onboarding restores everything from iCloud", async () => {
    const { json, data } = await createOldDeviceBackup();
    const services = createTestServices();
    await services.backup.container.writeFile(json);
    const runtime = await launchApp(services);
    for (const name of ["Restore from a backup", /^From iCloud/, "Restore"])
      await pressAndWait(name);
    expect(screen.getByText("2 events restored")).toBeOnTheScreen();
    expect((await runtime.loadContext()).dataStore.getState()).toEqual(data);
  });

  test("importing contacts and then exporting does not overwrite the old backup unasked", async () => {
    const app = await renderAppWithBackup([]);
    const contacts = ["A", "B", "C"].map((id) => ({
      id,
      name: id,
      birthday: { day: 9, month: 5, year: null },
      phone: null,
    }));
    app.contacts.store.setState({ contacts });
    await pressDataRow("Import from contacts");
    await pressAndWait("Import 3 birthdays");

    await pressDataRow(EXPORT_ROW);
    expect(getOpenDialog(app).message).toMatch(
      /2 events from 12 March 2027 at 18:04, and this phone didn’t make it/,
    );
    await answerDialog(app, "Cancel");
    expect(await app.backup.container.readFile()).toBe(app.json);
  });

  test("after merging the old backup from that question, an export holds both phones' events", async () => {
    const app = await renderAppWithBackup([{ title: "Owen" }]);
    await pressDataRow(EXPORT_ROW);
    await answerDialog(app, "Import it first");
    await flushUpdates();
    await pressAndWait("Merge");
    await pressDataRow(EXPORT_ROW);
    expect(await readBackupTitles(app)).toEqual(["Owen", "Mum", "Ida"]);
  });

  test("a shared backup file restores on another phone", async () => {
    const oldApp = await renderApp({ events: OLD_EVENTS });
    await pressDataRow("Share a backup file");
    const [{ name, text }] = oldApp.files.sharedFiles;
    const app = await renderApp();
    await pickFile(app, text, name);
    await pressAndWait("Restore");
    expect(app.getData()).toEqual(oldApp.getData());
  });

  test("a phone without iCloud offers only files and contacts", async () => {
    await launchApp({ ...createTestServices(), backup: null });
    await pressControl("Add manually");
    await openTab("Settings");
    expect(screen.queryByText(/iCloud/)).toBeNull();
  });
});
