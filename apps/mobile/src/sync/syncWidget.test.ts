import { expect, test, vi } from "vitest";

import { buildDraft } from "../../../../test/buildEvent";
import {
  createTestContext,
  createTestServices,
  listPendingReminders,
} from "../../../../test/createTestServices";
import { addEvents, deleteEvents } from "../stores/eventActions";
import { updateSettings } from "../stores/settingsActions";

vi.mock("../utils/logError");

function readOccurrences({ services }) {
  return JSON.parse(services.widget.store.getState().json).occurrences;
}

test("adding an event updates the widget without a sync request", async () => {
  const context = await createTestContext();
  await addEvents(context, [buildDraft({ title: "Mum" })]);
  await vi.waitFor(() => expect(readOccurrences(context)[0].title).toBe("Mum"));
});

test("deleting the last event empties the widget", async () => {
  const context = await createTestContext({ events: [{}] });
  await deleteEvents(context, [context.dataStore.getState().events[0].id]);
  await vi.waitFor(() => expect(readOccurrences(context)).toEqual([]));
});

test("the widget is updated while reminders are off", async () => {
  const context = await createTestContext();
  await updateSettings(context, { notificationsEnabled: false });
  await addEvents(context, [buildDraft({ title: "Mum" })]);
  await vi.waitFor(() => expect(readOccurrences(context)[0].title).toBe("Mum"));
});

test("the widget is updated when syncing reminders fails", async () => {
  const services = createTestServices();
  vi.spyOn(services.notifier, "pending").mockRejectedValue(new Error("Unavailable"));
  const context = await createTestContext({ services, events: [{ title: "Mum" }] });
  expect(readOccurrences(context)[0].title).toBe("Mum");
});

test("reminders are scheduled when writing the widget payload fails", async () => {
  const services = createTestServices();
  vi.spyOn(services.widget, "writePayload").mockThrow(new Error("Unavailable"));
  await createTestContext({ services, events: [{ reminderOffsets: [0] }] });
  expect(listPendingReminders(services)).toHaveLength(1);
});

test("a sync succeeds on a platform without the widget", async () => {
  const context = await createTestContext({ services: { ...createTestServices(), widget: null } });
  expect(await context.requestSync()).toBe(true);
});
