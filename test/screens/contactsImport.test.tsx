import { act, screen } from "@testing-library/react-native";

import { updateEvent } from "../../apps/mobile/src/stores/eventActions";
import { buildDraft } from "../buildEvent";
import { createTestServices, listPendingReminders } from "../createTestServices";
import {
  answerDialog,
  enterForeground,
  getOpenDialog,
  launchApp,
  listTitles,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";
import { pressAndWait, pressDataRow } from "../transferSteps";

const IDA = {
  id: "ida",
  name: "Ida Marsh",
  birthday: { day: 2, month: 1, year: 1962 },
  phone: "07400 123456",
};
const OWEN = {
  id: "owen",
  name: "Owen Pike",
  birthday: { day: 24, month: 12, year: null },
  phone: null,
};
const ZOE = {
  id: "zoe",
  name: "Zoë Quill",
  birthday: { day: 9, month: 5, year: 1604 },
  phone: null,
};

async function openContacts(state, appOptions) {
  const app = await renderApp(appOptions);
  app.contacts.store.setState(state);
  await pressDataRow("Import from contacts");
  return app;
}

async function importIda() {
  const app = await openContacts({ contacts: [IDA] });
  await pressAndWait("Import 1 birthday");
  return app;
}

test("acceptance: two contacts are added, and then shown as already added", async () => {
  await openContacts({ contacts: [IDA, OWEN] });
  await pressAndWait("Import 2 birthdays");
  expect(screen.getByText("2 added, 0 skipped")).toBeOnTheScreen();

  await pressDataRow("Import from contacts");
  expect(screen.getAllByText("already added")).toHaveLength(2);
  expect(screen.queryByRole("checkbox", { checked: true })).toBeNull();
});

test("acceptance: denied permission is explained, with a button that opens Settings", async () => {
  const { device } = await openContacts({ permission: "denied" });
  expect(screen.getByText(/Allow access to Contacts in Settings/)).toBeOnTheScreen();
  await pressControl("Open Settings");
  expect(device.store.getState().openSettingsCount).toBe(1);
});

test("the list appears on return from Settings with permission", async () => {
  const app = await openContacts({ permission: "denied", contacts: [IDA] });
  await pressControl("Open Settings");
  app.contacts.store.setState({ permission: "granted" });
  await enterForeground(app);
  expect(screen.getByText("Ida Marsh")).toBeOnTheScreen();
});

test("another return to the foreground does not ask for permission again", async () => {
  const app = await openContacts({ permission: "denied" });
  const requestPermission = jest.spyOn(app.contacts, "requestPermission");
  await enterForeground(app);
  expect(requestPermission).not.toHaveBeenCalled();
});

test("January and December, the year and the phone number are stored", async () => {
  const app = await openContacts({ contacts: [IDA, OWEN, ZOE] });
  await pressAndWait("Import 3 birthdays");
  expect(app.getData().events).toMatchObject([
    {
      title: "Ida Marsh",
      kind: "birthday",
      day: 2,
      month: 1,
      year: 1962,
      phone: "+447400123456",
      contactId: "ida",
    },
    { title: "Owen Pike", day: 24, month: 12, year: null },
    { title: "Zoë Quill", year: null },
  ]);
});

test("only a contact with a year gets an age", async () => {
  const leapDay = { ...ZOE, birthday: { day: 29, month: 2, year: null } };
  const withYear = { ...IDA, birthday: { day: 24, month: 12, year: 1970 } };
  await openContacts({ contacts: [OWEN, leapDay, withYear] });
  await pressAndWait("Import 3 birthdays");
  expect(screen.getAllByText(/turns/)).toHaveLength(1);
  expect(screen.getByText(/turns 57/)).toBeOnTheScreen();
});

test("reminders are scheduled with no further action", async () => {
  const app = await importIda();
  expect(listPendingReminders(app).map(({ fireAt }) => fireAt)).toEqual([
    "2028-01-01T09:00",
    "2028-01-02T09:00",
  ]);
});

test("a contact whose birthday has no day or month is not listed", async () => {
  await openContacts({ contacts: [{ ...IDA, birthday: { day: null, month: null, year: 1962 } }] });
  expect(screen.getByText("No birthdays found")).toBeOnTheScreen();
});

test.each([
  [
    "an invalid phone number",
    { phone: "123" },
    /^1 added, 0 skipped\s+1 phone number wasn’t valid and was left out: Ida Marsh$/,
  ],
  ["a long name", { name: "x".repeat(90) }, /^1 added, 0 skipped\s+1 long name was shortened/],
])("a contact with %s is imported with a warning", async (_name, fields, expectedText) => {
  await openContacts({ contacts: [{ ...IDA, ...fields }] });
  await pressAndWait("Import 1 birthday");
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [IDA.phone, false],
  ["123", true],
])("with the phone number %s, the notice's hasWarning is %s", async (phone, expected) => {
  const app = await openContacts({ contacts: [{ ...IDA, phone }] });
  await pressAndWait("Import 1 birthday");
  expect(app.context.noticeStore.getState().notice.hasWarning).toBe(expected);
});

test("the warning about invalid phone numbers names the first three contacts", async () => {
  const contacts = ["Ann", "Ben", "Cat", "Dan"].map((name) => ({
    ...IDA,
    id: name,
    name,
    phone: "123",
  }));
  await openContacts({ contacts });
  await pressAndWait("Import 4 birthdays");
  expect(screen.getByText(/were left out: Ann, Ben, Cat…$/)).toBeOnTheScreen();
});

test.each(["Jo’el van der Lune", "R2 Bex"])("the name %s is stored unchanged", async (name) => {
  const app = await openContacts({ contacts: [{ ...IDA, name }] });
  await pressAndWait("Import 1 birthday");
  expect(listTitles(app)).toEqual([name]);
});

test("a renamed contact is already added", async () => {
  const app = await importIda();
  app.contacts.store.setState({ contacts: [{ ...IDA, name: "Ida Pike" }] });
  await pressDataRow("Import from contacts");
  expect(screen.getByText("already added")).toBeOnTheScreen();
});

test("a second import skips an edited event and keeps the edits", async () => {
  const app = await importIda();
  const edits = buildDraft({ title: "Gran", kind: "other", tagNames: ["Family"] });
  await act(() => updateEvent(app.context, app.getData().events[0].id, edits));
  const [editedEvent] = app.getData().events;

  app.contacts.store.setState({ contacts: [IDA, OWEN] });
  await pressDataRow("Import from contacts");
  await pressAndWait("Import 1 birthday");
  expect(screen.getByText("1 added, 1 skipped")).toBeOnTheScreen();
  expect(app.getData().events).toEqual([
    editedEvent,
    expect.objectContaining({ contactId: "owen" }),
  ]);
});

test("an unticked contact is not imported", async () => {
  const app = await openContacts({ contacts: [IDA, OWEN] });
  await pressControl(/^Ida Marsh/, "checkbox");
  await pressAndWait("Import 1 birthday");
  expect(listTitles(app)).toEqual(["Owen Pike"]);
});

test("Select all takes only the contacts that match the search", async () => {
  const app = await openContacts({ contacts: [IDA, OWEN, ZOE] });
  await pressControl("Deselect all");
  await typeText("Search contacts", "quill zoe");
  await pressControl("Select all");
  await pressAndWait("Import 1 birthday");
  expect(listTitles(app)).toEqual(["Zoë Quill"]);
});

test("sharing more contacts extends the list and keeps the selection", async () => {
  await openContacts({ permission: "limited", contacts: [IDA, OWEN, ZOE] });
  await pressControl(/^Ida Marsh/, "checkbox");
  await pressControl("Share more");
  expect(screen.getByRole("checkbox", { name: /^Zoë Quill/ })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: /^Ida Marsh/ })).not.toBeChecked();
});

test("a failed read can be retried", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await openContacts({ hasReadFailure: true, contacts: [IDA] });
  app.contacts.store.setState({ hasReadFailure: false });
  await pressControl("Retry");
  expect(screen.getByText("Ida Marsh")).toBeOnTheScreen();
});

test("a failed write is reported and the import can be repeated", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const app = await openContacts({ contacts: [IDA] });
  app.database.injectFailure((statement) => statement.startsWith("INSERT"));
  await pressAndWait("Import 1 birthday");
  expect(getOpenDialog(app).title).toBe("That didn’t save");
  await answerDialog(app, "OK");
  app.database.injectFailure(null);
  await pressAndWait("Import 1 birthday");
  expect(listTitles(app)).toEqual(["Ida Marsh"]);
});

test("without birthdays, Add manually opens the editor", async () => {
  await openContacts({ contacts: [] });
  await pressAndWait("Add manually");
  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
});

test("of 5,000 contacts, only the visible rows are rendered", async () => {
  const contacts = Array.from({ length: 5000 }, (_, index) => ({
    ...OWEN,
    id: `${index}`,
    name: `Guest ${index}`,
  }));
  await openContacts({ contacts });
  expect(screen.getByRole("button", { name: "Import 5,000 birthdays" })).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(50);
});

test.each([
  ["onboarding", ["Import from contacts"]],
  ["the empty list", ["Add manually", "Import", /^From contacts/]],
])("contacts are imported from %s", async (_, controlNames) => {
  const services = createTestServices();
  services.contacts.store.setState({ contacts: [IDA] });
  await launchApp(services);
  for (const name of [...controlNames, "Import 1 birthday"]) await pressAndWait(name);
  expect(screen.getByText("1 added, 0 skipped")).toBeOnTheScreen();
});
