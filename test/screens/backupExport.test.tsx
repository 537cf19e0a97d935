import { act, screen } from "@testing-library/react-native";

import { addEvents, deleteEvents } from "../../apps/mobile/src/stores/eventActions";
import { buildDraft } from "../buildEvent";
import { EXPORT_ROW, OLD_EVENTS, readBackupTitles, renderAppWithBackup } from "../cloudSteps";
import { answerDialog, getOpenDialog, listTitles, openTab, renderApp } from "../renderApp";
import { pressDataRow } from "../transferSteps";

describe("export to iCloud", () => {
  test("Settings says when there has never been a backup", async () => {
    await renderApp();
    await openTab("Settings");
    expect(screen.getByRole("button", { name: "Export to iCloud, Never" })).toBeOnTheScreen();
  });

  test("the first export writes the backup and shows its time", async () => {
    const app = await renderApp({ events: OLD_EVENTS });
    await pressDataRow(EXPORT_ROW);
    expect(await readBackupTitles(app)).toEqual(["Mum", "Ida"]);
    expect(screen.getByText("Last iCloud backup: 14 March 2027 at 08:00.")).toBeOnTheScreen();
  });

  test("this phone's own backup is overwritten without a question", async () => {
    const app = await renderApp({ events: [{ title: "Mum" }] });
    await pressDataRow(EXPORT_ROW);
    await answerDialog(app, "OK");
    await act(() => addEvents(app.context, [buildDraft({ title: "Ida" })]));
    await pressDataRow(EXPORT_ROW);
    expect(await readBackupTitles(app)).toEqual(["Mum", "Ida"]);
  });

  test("a backup with more events than the phone is asked about", async () => {
    const app = await renderApp({ events: OLD_EVENTS });
    await pressDataRow(EXPORT_ROW);
    await answerDialog(app, "OK");
    await act(() => deleteEvents(app.context, [app.getData().events[0].id]));
    await pressDataRow(EXPORT_ROW);
    expect(getOpenDialog(app).message).toMatch(/2 events .* more than this phone has/);
  });

  test.each([
    ["damaged", "online"],
    ["still downloading", "downloading"],
  ])("a backup that is %s is asked about", async (_, status) => {
    const app = await renderApp({ events: OLD_EVENTS });
    await app.backup.container.writeFile("{");
    app.backup.store.setState({ status });
    await pressDataRow(EXPORT_ROW);
    expect(getOpenDialog(app).message).toMatch(/can’t be read/);
  });

  test("Overwrite replaces another phone's backup", async () => {
    const app = await renderAppWithBackup([{ title: "Owen" }]);
    await pressDataRow(EXPORT_ROW);
    await answerDialog(app, "Overwrite");
    expect(await readBackupTitles(app)).toEqual(["Owen"]);
  });
});

describe.each([
  ["signedOut", "iCloud is unavailable on this device"],
  ["offline", "No connection; try again later"],
])("while iCloud is %s", (status, title) => {
  test("an export shows the message and changes nothing", async () => {
    const app = await renderAppWithBackup([{}]);
    app.backup.store.setState({ status });
    await pressDataRow(EXPORT_ROW);
    expect(getOpenDialog(app).title).toBe(title);
    expect(await app.backup.container.readFile()).toBe(app.json);
    expect(app.getData().settings.lastBackupAt).toBeNull();
  });

  test("an import shows the message and every event remains", async () => {
    const app = await renderAppWithBackup([{}]);
    app.backup.store.setState({ status });
    await pressDataRow("Import from iCloud");
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(listTitles(app)).toEqual(["Mira Vale"]);
  });
});
