import { fireEvent, screen } from "@testing-library/react-native";

import { listPendingReminders } from "../createTestServices";
import {
  answerDialog,
  flushUpdates,
  getOpenDialog,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from "../renderApp";

async function fillNewEvent({
  title = "Test Person",
  day = "10",
  month = "June",
  year = "1995",
} = {}) {
  await pressControl("Add event");
  await typeText("Title", title);
  await typeText("Day", day);
  await pressControl("Month");
  await pressControl(month, "radio");
  await typeText("Year (optional)", year);
}

test("acceptance: a new birthday is counted down and has one reminder", async () => {
  const app = await renderApp();
  await fillNewEvent();
  await pressControl("Same day", "checkbox");
  await pressControl("Save");
  expect(
    screen.getByRole("button", { name: "Test Person, Thursday 10 June, in 88 days, turns 32" }),
  ).toBeOnTheScreen();
  expect(listPendingReminders(app)).toMatchObject([
    { fireAt: "2027-06-09T09:00", body: "Test Person: in 1 day" },
  ]);
});

test("acceptance: 31 April is rejected and nothing is saved", async () => {
  const app = await renderApp();
  await fillNewEvent({ day: "31", month: "April" });
  await pressControl("Save");
  expect(screen.getByText("This date does not exist")).toBeOnTheScreen();
  expect(app.getData().events).toEqual([]);
});

test("every field is saved", async () => {
  const app = await renderApp({ events: [{ title: "Other", tagNames: ["Family"] }] });
  await fillNewEvent();
  await pressControl("Anniversary", "radio");
  await pressControl("14 days before", "checkbox");
  await pressControl(/^Time/);
  await typeText("Time picker", "18:30");
  await pressControl("Family", "checkbox");
  await pressControl("New tag");
  await typeText("New tag name", "Choir");
  await pressControl("Add tag");
  await typeText("Notification text", "Call {name}");
  await typeText("Note", "Tulips");
  await typeText("Phone", "07400 123456");
  await pressControl("Save");
  const { events, tags } = app.getData();
  expect(tags.map(({ name }) => name)).toEqual(["Family", "Choir"]);
  expect(events[1]).toMatchObject({
    kind: "anniversary",
    reminderOffsets: [0, 1, 14],
    reminderTime: "18:30",
    tagIds: tags.map(({ id }) => id),
    customNotificationText: "Call {name}",
    note: "Tulips",
    phone: "+447400123456",
  });
});

test("a new event is shown even if a search was active", async () => {
  await renderApp({ events: [{}] });
  await typeText("Search names, notes and tags", "Mira");
  await fillNewEvent();
  await pressControl("Save");
  expect(screen.getByText("Test Person")).toBeOnTheScreen();
});

test("a saved event is there after a restart", async () => {
  const app = await renderApp();
  await fillNewEvent();
  await pressControl("Save");
  await launchApp(app);
  expect(screen.getByText("Test Person")).toBeOnTheScreen();
});

test("an empty form names each missing field", async () => {
  await renderApp();
  await pressControl("Add event");
  await pressControl("Save");
  expect(screen.getAllByRole("alert")).toHaveLength(3);
  expect(screen.getByText("Enter a title")).toBeOnTheScreen();
});

test("an error disappears once the field is corrected", async () => {
  await renderApp();
  await fillNewEvent({ day: "31" });
  await pressControl("Save");
  await typeText("Day", "30");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a hint appears when the title and date are already stored", async () => {
  await renderApp({ events: [{ title: "test person" }] });
  await fillNewEvent();
  expect(screen.getByText(/^You already have an event/)).toBeOnTheScreen();
});

test("a counter appears near the length limit", async () => {
  await renderApp();
  await fillNewEvent({ title: "a".repeat(70) });
  expect(screen.getByText("70/80")).toBeOnTheScreen();
});

test("a double tap on Save saves once", async () => {
  const app = await renderApp();
  await fillNewEvent();
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await flushUpdates();
  expect(app.getData().events).toHaveLength(1);
});

test("a failed save keeps what was typed, and can be repeated", async () => {
  const app = await renderApp();
  await fillNewEvent();
  app.database.injectFailure((statement) => statement.startsWith("INSERT"));
  await pressControl("Save");
  expect(getOpenDialog(app).title).toBe("That didn’t save");
  await answerDialog(app, "OK");
  app.database.injectFailure(null);
  await pressControl("Save");
  expect(app.getData().events).toMatchObject([{ title: "Test Person" }]);
});

test("Keep editing keeps the typed text", async () => {
  const app = await renderApp();
  await fillNewEvent();
  await pressControl("Cancel");
  await answerDialog(app, "Keep editing");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Test Person");
});

test("Discard closes the editor", async () => {
  const app = await renderApp();
  await fillNewEvent();
  await pressControl("Cancel");
  await answerDialog(app, "Discard");
  expect(screen.queryByLabelText("Title")).toBeNull();
});

test("Discard stores neither the event nor its new tag", async () => {
  const app = await renderApp();
  await fillNewEvent();
  await pressControl("New tag");
  await typeText("New tag name", "Choir");
  await pressControl("Add tag");
  await pressControl("Cancel");
  await answerDialog(app, "Discard");
  expect(app.getData()).toMatchObject({ events: [], tags: [] });
});

test("Cancel without changes closes the editor without asking", async () => {
  await renderApp();
  await pressControl("Add event");
  await pressControl("Cancel");
  expect(screen.queryByLabelText("Title")).toBeNull();
});

async function renameStoredEvent(title) {
  await pressControl(/^Mira Vale/);
  await pressControl("Edit");
  await typeText("Title", title);
  await pressControl("Save");
}

test("an edit returns to the details", async () => {
  await renderApp({ events: [{}] });
  await renameStoredEvent("Mira Reed");
  expect(screen.getByRole("heading", { name: "Mira Reed" })).toBeOnTheScreen();
});

test("an edit keeps the other fields", async () => {
  const app = await renderApp({
    events: [{ phone: "+79001234567", tagNames: ["Family"], note: "Tulips" }],
  });
  const [storedEvent] = app.getData().events;
  await renameStoredEvent("Mira Reed");
  expect(app.getData().events).toEqual([{ ...storedEvent, title: "Mira Reed" }]);
});

test("an invalid stored phone number does not block an edit of another field", async () => {
  const app = await renderApp({ events: [{ phone: "+15551234" }] });
  await renameStoredEvent("Mira Reed");
  expect(app.getData().events).toMatchObject([{ title: "Mira Reed", phone: "+15551234" }]);
});
