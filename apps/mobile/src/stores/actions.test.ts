import { expect, test } from "vitest";

import { MAX_EVENT_COUNT } from "@candleday/domain/event/event";

import { buildDraft } from "../../../../test/buildEvent";
import { createTestContext } from "../../../../test/createTestServices";
import { selectAppData } from "./dataStore";
import {
  addEvents,
  applyDefaultReminders,
  deleteEvents,
  EventLimitError,
  updateEvent,
} from "./eventActions";
import { updateSettings } from "./settingsActions";
import { addTag, deleteTag, updateTag } from "./tagActions";
import { addWish, deleteWish, updateWish } from "./wishActions";

async function createPopulatedContext() {
  const context = await createTestContext({
    events: [{ title: "Mum", tagNames: ["Family", "Close"] }, { title: "Wedding" }],
  });
  await addWish(context, { occasion: "general", text: "Hello" });
  await context.requestSync();
  return context;
}

const ACTIONS = {
  addEvents: (context) =>
    addEvents(context, [
      buildDraft({
        title: "'); DROP TABLE events; -- ?",
        note: "一\n🎂",
        phone: "+447400123456",
        contactId: "7",
        tagNames: ["New", "close"],
      }),
    ]),
  updateEvent: (context, { events }) =>
    updateEvent(
      context,
      events[0].id,
      buildDraft({ year: null, tagNames: ["New", "Close", "Family"] }),
    ),
  deleteEvents: (context, { events }) =>
    deleteEvents(
      context,
      events.map(({ id }) => id),
    ),
  applyDefaultReminders: (context) => {
    context.services.clock.setLocalTime("2027-03-15T08:00");
    return applyDefaultReminders(context);
  },
  addTag: (context) => addTag(context, { name: "Work", color: "#0284c7" }),
  updateTag: (context, { tags }) => updateTag(context, { ...tags[0], name: "Kin" }),
  deleteTag: (context, { tags }) => deleteTag(context, tags[0].id),
  addWish: (context) => addWish(context, { occasion: "birthday", text: "Hi {name}" }),
  updateWish: (context, { wishes }) => updateWish(context, { ...wishes[0], text: "Hi" }),
  deleteWish: (context, { wishes }) => deleteWish(context, wishes[0].id),
  updateSettings: (context) =>
    updateSettings(context, { notificationsEnabled: false, defaultOffsets: [], fontScale: "xl" }),
};

test.each(Object.entries(ACTIONS))(
  "%s changes the store and the database alike",
  async (_name, runAction) => {
    const context = await createPopulatedContext();
    const initialData = context.dataStore.getState();
    await runAction(context, initialData);
    expect(context.dataStore.getState()).not.toEqual(initialData);
    expect(await context.database.runTransaction(selectAppData)).toEqual(
      context.dataStore.getState(),
    );
  },
);

test.each(Object.entries(ACTIONS))(
  "%s changes nothing when its commit fails",
  async (_name, runAction) => {
    const context = await createPopulatedContext();
    const initialData = context.dataStore.getState();
    context.services.database.injectFailure((statement) => statement === "COMMIT");
    await expect(runAction(context, initialData)).rejects.toThrow("Injected failure");
    expect(context.dataStore.getState()).toBe(initialData);
    expect(await selectAppData(context.services.database)).toEqual(initialData);
  },
);

test("deleting an event deletes its tag links", async () => {
  const context = await createPopulatedContext();
  await deleteEvents(context, [context.dataStore.getState().events[0].id]);
  expect(await context.services.database.query("SELECT * FROM event_tags")).toEqual([]);
});

test("editing an event keeps its contact id", async () => {
  const context = await createTestContext({ events: [{ contactId: "7" }] });
  await updateEvent(context, context.dataStore.getState().events[0].id, buildDraft());
  expect(context.dataStore.getState().events[0].contactId).toBe("7");
});

test("concurrent saves that name the same new tag create it once", async () => {
  const context = await createTestContext();
  await Promise.all([
    addEvents(context, [buildDraft({ tagNames: ["Work"] })]),
    addEvents(context, [buildDraft({ tagNames: ["WORK"] })]),
  ]);
  expect(context.dataStore.getState().tags).toHaveLength(1);
});

test("an event past MAX_EVENT_COUNT is refused", async () => {
  const context = await createTestContext({ events: Array(MAX_EVENT_COUNT).fill({}) });
  await expect(addEvents(context, [buildDraft()])).rejects.toThrow(EventLimitError);
});

test("a change to the events removes the import result", async () => {
  const context = await createTestContext();
  context.noticeStore.setState({ notice: { message: "9 added, 0 skipped", hasWarning: false } });
  await addEvents(context, [buildDraft()]);
  expect(context.noticeStore.getState().notice).toBeNull();
});
