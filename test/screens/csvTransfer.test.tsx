import { act, fireEvent, screen } from "@testing-library/react-native";

import { MAX_FILE_BYTE_COUNT } from "@candleday/domain/import/importFile";

import { deleteEvents } from "../../apps/mobile/src/stores/eventActions";
import { buildLargeCsv } from "../buildLargeCsv";
import { listPendingReminders } from "../createTestServices";
import { CSV_HEADER } from "../parseCsvText";
import {
  flushUpdates,
  getOpenDialog,
  listTitles,
  openTab,
  pressControl,
  renderApp,
} from "../renderApp";
import { pickFile, pressAndWait, pressDataRow } from "../transferSteps";

const AMBIGUOUS_CSV = "Name,Birthday\nIda,03/04/95";

async function openPreview(contents, appOptions) {
  const app = await renderApp(appOptions);
  await pickFile(app, contents);
  return app;
}

function listPortableFields(app) {
  return app.getData().events.map(({ id, createdAt, updatedAt, ...fields }) => fields);
}

test("acceptance: five events survive export, deletion and import", async () => {
  const app = await renderApp({
    events: [
      { title: "Jo’el van der Lune", tagNames: ["Family", "Close"], phone: "+79001234567" },
      {
        title: "Vale, Mira",
        kind: "anniversary",
        day: 29,
        month: 2,
        year: null,
        note: 'One\n"two"',
      },
      { title: "=Зоя", kind: "other", reminderOffsets: [], customNotificationText: "'-{name}" },
      { title: "R2 Bex", tagNames: ["Close", "Family"], reminderTime: "18:30" },
      { title: "R2 Bex", year: 2001 },
    ],
  });
  const expected = listPortableFields(app);
  await pressDataRow("Export CSV");
  await act(() =>
    deleteEvents(
      app.context,
      app.getData().events.map(({ id }) => id),
    ),
  );

  await pickFile(app, app.files.sharedFiles[0].text);
  await pressAndWait("Import 5 events");
  expect(listPortableFields(app)).toEqual(expected);
});

test("acceptance: a row with month 13 is listed, and the valid rows are imported", async () => {
  const app = await openPreview(
    `${CSV_HEADER}\n"Vale, Mira",birthday,10,6\nUncle Ben,birthday,2,13`,
  );
  expect(screen.getByText("row 3: month 13 out of range")).toBeOnTheScreen();

  await pressAndWait("Import 1 event");
  expect(screen.getByText("1 added, 1 skipped")).toBeOnTheScreen();
  expect(listTitles(app)).toEqual(["Vale, Mira"]);
});

test("the export is named after the date", async () => {
  const app = await renderApp({ events: [{}] });
  await pressDataRow("Export CSV");
  expect(app.files.sharedFiles).toMatchObject([
    { name: "candleday-2027-03-14.csv", mimeType: "text/csv" },
  ]);
});

test("without events, the export says so and shares nothing", async () => {
  const app = await renderApp();
  await pressDataRow("Export CSV");
  expect(getOpenDialog(app).title).toBe("Nothing to export yet");
  expect(app.files.sharedFiles).toEqual([]);
});

test("a failed export is reported", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderApp({ events: [{}] });
  jest.spyOn(app.files, "shareFile").mockRejectedValue(new Error("No space"));
  await pressDataRow("Export CSV");
  expect(getOpenDialog(app).title).toBe("That didn’t export");
});

test("nothing is stored before the user confirms", async () => {
  const app = await openPreview("Name,Birthday,Tags\nIda,9 May,Club");
  expect(screen.getByText("Ida")).toBeOnTheScreen();
  expect(app.getData()).toMatchObject({ events: [], tags: [] });
});

test("unknown tags are created, and known ones are reused", async () => {
  const app = await openPreview("Name,Birthday,Tags\nIda,9 May,FAMILY|Club", {
    events: [{ tagNames: ["Family"] }],
  });
  await pressAndWait("Import 1 event");
  expect(app.getData().tags.map(({ name }) => name)).toEqual(["Family", "Club"]);
});

test("a duplicate is listed as already here, skipped and counted", async () => {
  await openPreview("Name,Birthday\nMIRA VALE,10 June\nIda,9 May", { events: [{}] });
  expect(screen.getByRole("heading", { name: "Already here" })).toBeOnTheScreen();
  await pressAndWait("Import 1 event");
  expect(screen.getByText("1 added, 1 skipped")).toBeOnTheScreen();
});

test("reminders are scheduled with no further action", async () => {
  const app = await openPreview(`${CSV_HEADER}\nIda,,9,5,,,,,7,18:30`);
  await pressAndWait("Import 1 event");
  expect(listPendingReminders(app)).toMatchObject([{ fireAt: "2027-05-02T18:30" }]);
});

test("a double tap imports once", async () => {
  const app = await openPreview("Name,Birthday\nIda,9 May");
  const button = screen.getByRole("button", { name: "Import 1 event" });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
  expect(listTitles(app)).toEqual(["Ida"]);
});

test("an ambiguous date is asked about, and then shown whole", async () => {
  await openPreview(AMBIGUOUS_CSV);
  await pressAndWait("Month first · 4 March");
  expect(screen.getByText("4 March 1995")).toBeOnTheScreen();
});

test("the answer about the date order can be changed", async () => {
  await openPreview(AMBIGUOUS_CSV);
  for (const name of [/^Month first/, "Change", /^Day first/]) await pressAndWait(name);
  expect(screen.getByText("3 April 1995")).toBeOnTheScreen();
});

test("a warning quotes the cell unchanged", async () => {
  await openPreview("Name,Birthday,Phone\nIda,9 May,{{rowNumber}} $&");
  expect(
    screen.getByText("row 2: phone “{{rowNumber}} $&” couldn’t be read and is left out"),
  ).toBeOnTheScreen();
});

test("a column that is not imported is named", async () => {
  await openPreview("Name,Birthday,Address\nIda,9 May,Elm Row");
  expect(
    screen.getByText("This column has values that aren’t imported: Address"),
  ).toBeOnTheScreen();
});

test.each([
  ["This file is empty", ""],
  ["No dates in this file", CSV_HEADER],
  ["This file isn’t UTF-8 text", Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xc7)],
  ["The header row is missing", "Ida,birthday,9,5"],
  ["A quote isn’t closed in row 2", 'Name,Birthday\n"Ida,9 May'],
  ["A second table starts in row 3", "Name,Birthday\nIda,9 May\nName,Anniversary\nOwen,4 August"],
  ["This file has too many rows", buildLargeCsv(20_001)],
  ["This file is too large", new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
])("an unusable file gets the message: %s", async (title, contents) => {
  await openPreview(contents);
  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

test("a corrected file can be chosen from the message", async () => {
  const app = await openPreview("Ida,9 May");
  app.files.setNextFile("dates.csv", "Name,Birthday\nIda,9 May");
  await pressAndWait("Choose another file");
  expect(screen.getByRole("button", { name: "Import 1 event" })).toBeOnTheScreen();
});

test("a failure of the picker is reported", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await renderApp();
  jest.spyOn(app.files, "pickFile").mockRejectedValue(new Error("Not downloaded"));
  await pressDataRow("Import a file");
  expect(screen.getByText("This file couldn’t be read")).toBeOnTheScreen();
});

test("cancelling the picker stays in Settings", async () => {
  await renderApp();
  await pressDataRow("Import a file");
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeOnTheScreen();
});

test("an import past the event limit is refused before it starts", async () => {
  await openPreview(buildLargeCsv(10_000), { events: [{}] });
  expect(screen.getByText(/10,001 events, and Candleday holds up to 10,000/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull();
});

test("the preview shows that it is reading before it parses", async () => {
  const app = await renderApp();
  app.files.setNextFile("dates.csv", buildLargeCsv(1));
  await openTab("Settings");
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Import a file" })));
  expect(screen.getByText("Reading your file")).toBeOnTheScreen();
});

test("a large import shows its progress while it writes", async () => {
  const { database } = await openPreview(buildLargeCsv(1000));
  jest
    .spyOn(database, "run")
    .mockResolvedValueOnce()
    .mockReturnValueOnce(new Promise(() => undefined));
  await pressControl("Import 1,000 events");
  expect(screen.getByRole("progressbar", { name: "Adding 250 of 1,000" })).toBeOnTheScreen();
});
