import { describe, expect, test, vi } from "vitest";

import { buildDraft } from "../../../../test/buildEvent";
import { createTestContext, listPendingReminders } from "../../../../test/createTestServices";
import { createRuntime } from "../runtime/createRuntime";
import { addEvents, deleteEvents, updateEvent } from "../stores/eventActions";
import { updateSettings } from "../stores/settingsActions";

function listPending(context, field) {
  return listPendingReminders(context.services).map((reminder) => reminder[field]);
}

function buildDailyEvents(count) {
  return Array.from({ length: count }, (_, index) => ({
    month: 4 + Math.floor(index / 28),
    day: 1 + (index % 28),
  }));
}

describe("notification text", () => {
  test.each([
    [{ reminderOffsets: [0] }, "Mira Vale: today"],
    [{ reminderOffsets: [1] }, "Mira Vale: in 1 day"],
    [{ reminderOffsets: [7], note: "Tulips" }, "Mira Vale: in 7 days\nTulips"],
    [
      { reminderOffsets: [0], customNotificationText: "Call {name}", note: "Tulips" },
      "Call Mira Vale\nTulips",
    ],
    [{ reminderOffsets: [3], title: "$& {{count}} 5%" }, "$& {{count}} 5%: in 3 days"],
    [{ reminderOffsets: [0], title: "$&", customNotificationText: "{name} {{x}}" }, "$& {{x}}"],
  ])("%j reads %j", async (event, expectedBody) => {
    expect(listPending(await createTestContext({ events: [event] }), "body")).toEqual([
      expectedBody,
    ]);
  });

  test("only a same-day reminder offers Send greeting", async () => {
    expect(listPending(await createTestContext({ events: [{}] }), "hasGreetingAction")).toEqual([
      false,
      true,
    ]);
  });
});

describe("rescheduling", () => {
  test("an edit replaces the pending reminders", async () => {
    const context = await createTestContext({ events: [{}] });
    const [{ id }] = context.dataStore.getState().events;
    await updateEvent(context, id, buildDraft({ reminderOffsets: [3], reminderTime: "18:30" }));
    await vi.waitFor(() => expect(listPending(context, "fireAt")).toEqual(["2027-06-07T18:30"]));
  });

  test("a sync with nothing changed schedules and cancels nothing", async () => {
    const context = await createTestContext({ events: buildDailyEvents(40) });
    const stateBefore = context.services.notifier.store.getState();
    await context.requestSync();
    expect(context.services.notifier.store.getState()).toBe(stateBefore);
  });

  test("only the nearest 60 reminders and two prompts are pending", async () => {
    const context = await createTestContext({ events: buildDailyEvents(100) });
    expect(listPendingReminders(context.services)).toHaveLength(60);
    expect(await context.services.notifier.pending()).toHaveLength(62);
  });

  test("replacing all 60 reminders stays under the cap of 64", async () => {
    const context = await createTestContext({ events: buildDailyEvents(100) });
    await updateSettings(context, { soundName: "harp" });
    await context.requestSync();
    expect(listPending(context, "sound")).toEqual(Array(60).fill("harp"));
  });

  test("after travel, a reminder keeps its date and fires at the new local time", async () => {
    const events = [{ day: 14, month: 3, reminderOffsets: [0] }];
    const context = await createTestContext({
      events,
      now: "2027-03-01T12:00",
      timeZone: "Europe/Berlin",
    });
    context.services.clock.store.setState({ timeZone: "America/Los_Angeles" });
    await context.requestSync();
    expect(listPending(context, "fireTimestamp")).toEqual([Date.parse("2027-03-14T09:00-07:00")]);
  });

  test("the end of DST gives exactly two reminders, each at 09:00", async () => {
    const context = await createTestContext({
      events: [{ day: 31, month: 10 }],
      timeZone: "Europe/Rome",
    });
    expect(listPending(context, "fireTimestamp")).toEqual([
      Date.parse("2027-10-30T07:00Z"),
      Date.parse("2027-10-31T08:00Z"),
    ]);
  });

  test("the scheduled ids are stored without changing updatedAt", async () => {
    const context = await createTestContext({ events: [{}] });
    context.services.clock.setLocalTime("2027-06-11T12:00");
    await context.requestSync();
    const [row] = await context.services.database.query("SELECT * FROM events");
    expect(JSON.parse(row.notification_ids)).toEqual(listPending(context, "id"));
    expect(row.updated_at).toBe(row.created_at);
  });
});

describe("Android alarms", () => {
  async function createOverdueContext(now) {
    const context = await createTestContext({ events: [{ reminderOffsets: [0] }] });
    context.services.clock.setLocalTime(now);
    await context.requestSync();
    return context;
  }

  test("a pending reminder under 24 hours overdue is kept", async () => {
    const context = await createOverdueContext("2027-06-11T08:59");
    expect(listPending(context, "fireAt")).toEqual(["2027-06-10T09:00", "2028-06-10T09:00"]);
  });

  test("a pending reminder 24 hours overdue is cancelled", async () => {
    const context = await createOverdueContext("2027-06-11T09:00");
    expect(listPending(context, "fireAt")).toEqual(["2028-06-10T09:00"]);
  });

  test("an overdue reminder is cancelled with its event", async () => {
    const context = await createOverdueContext("2027-06-10T09:30");
    await deleteEvents(context, [context.dataStore.getState().events[0].id]);
    await context.requestSync();
    expect(await context.services.notifier.pending()).toEqual([]);
  });

  test("overdue reminders count towards the limit of 60", async () => {
    const context = await createTestContext({ events: buildDailyEvents(100) });
    context.services.clock.setLocalTime("2027-04-01T09:30");
    await context.requestSync();
    expect(listPendingReminders(context.services)).toHaveLength(60);
  });

  test("a cold start without permission adds every request once it is granted", async () => {
    const { services } = await createTestContext({ events: [{}] });
    const notifier = { ...services.notifier, requiresRescheduleOnLaunch: true, schedule: vi.fn() };
    notifier.store.setState({ permission: "denied" });
    const context = await createRuntime({ ...services, notifier }).loadContext();
    await context.requestSync();
    notifier.schedule.mockClear();
    notifier.store.setState({ permission: "granted" });
    await context.requestSync();
    expect(notifier.schedule.mock.calls.map(([id]) => id)).toEqual(await notifier.pending());
  });

  test("a cold start adds every request again, once", async () => {
    const { services } = await createTestContext({ events: [{}] });
    const notifier = { ...services.notifier, requiresRescheduleOnLaunch: true, schedule: vi.fn() };
    const context = await createRuntime({ ...services, notifier }).loadContext();
    await context.requestSync();
    await context.requestSync();
    expect(notifier.schedule.mock.calls.map(([id]) => id)).toEqual(await notifier.pending());
  });
});

describe("failures", () => {
  test("one rejected request does not prevent the others", async () => {
    const context = await createTestContext();
    vi.spyOn(context.services.notifier, "schedule").mockRejectedValueOnce(new Error("Rejected"));
    await addEvents(context, [buildDraft()]);
    await vi.waitFor(() => expect(context.reminderStore.getState().hasSyncFailed).toBe(true));
    expect(listPending(context, "fireAt")).toEqual(["2027-06-10T09:00"]);
  });

  test("a notifier that never responds does not block a save", async () => {
    const context = await createTestContext();
    vi.spyOn(context.services.notifier, "pending").mockReturnValue(new Promise(() => undefined));
    await addEvents(context, [buildDraft()]);
    await addEvents(context, [buildDraft()]);
    expect(context.dataStore.getState().events).toHaveLength(2);
  });
});
