import fc from "fast-check";
import { expect, test, vi } from "vitest";

import { formatBackup } from "@candleday/domain/backup/backupFile";
import { parseBackup } from "@candleday/domain/backup/parseBackup";
import { formatIsoDateTime } from "@candleday/domain/date/localDateTime";
import { parseReminderId } from "@candleday/domain/reminder/notificationId";
import { planReminders } from "@candleday/domain/reminder/planReminders";
import { SOUND_NAMES } from "@candleday/domain/settings/settings";

import { createRuntime } from "../apps/mobile/src/runtime/createRuntime";
import { selectAppData } from "../apps/mobile/src/stores/dataStore";
import {
  addEvents,
  applyDefaultReminders,
  deleteEvents,
  updateEvent,
} from "../apps/mobile/src/stores/eventActions";
import { restoreBackup } from "../apps/mobile/src/stores/restoreActions";
import { updateSettings } from "../apps/mobile/src/stores/settingsActions";
import { deleteTag } from "../apps/mobile/src/stores/tagActions";
import { createWidgetPayload } from "../apps/mobile/src/sync/createWidgetPayload";
import { getIsoNow, getLocalNow } from "../apps/mobile/src/utils/clock";
import { generateDrafts } from "../dev/sampleData/generateDrafts";
import { createTestContext, listPendingReminders } from "./createTestServices";

const TODAY = { year: 2027, month: 3, day: 14 };
const TIME_ZONES = ["Europe/London", "America/Santiago", "Pacific/Auckland"];
const MILLISECONDS_PER_HOUR = 3_600_000;

const pickItem = (items, seed) => items[seed % items.length];
const getData = (phone) => phone.context.dataStore.getState();

function restoreSavedBackup(phone, mode) {
  return restoreBackup(phone.context, parseBackup(phone.backupJson, TODAY.year).backup, {
    mode,
    source: "iCloud",
  });
}

function saveBackup(phone) {
  phone.backupJson = formatBackup({
    ...getData(phone),
    exportedAt: getIsoNow(phone.services.clock),
  });
}

const OPERATIONS = {
  addEvent: (phone, seed) => addEvents(phone.context, generateDrafts(1, TODAY, seed)),
  importEvents: (phone, seed) => addEvents(phone.context, generateDrafts(30, TODAY, seed)),
  editEvent: (phone, seed) =>
    updateEvent(
      phone.context,
      pickItem(getData(phone).events, seed)?.id,
      generateDrafts(1, TODAY, seed)[0],
    ),
  deleteEvents: (phone, seed) =>
    deleteEvents(
      phone.context,
      getData(phone)
        .events.slice(0, seed % 40)
        .map(({ id }) => id),
    ),
  deleteTag: (phone, seed) =>
    deleteTag(phone.context, pickItem(getData(phone).tags, seed)?.id ?? ""),
  applyDefaults: (phone) => applyDefaultReminders(phone.context),
  changeSettings: (phone, seed) =>
    updateSettings(phone.context, {
      soundName: pickItem(SOUND_NAMES, seed),
      notificationsEnabled: seed % 5 > 0,
    }),
  saveBackup,
  mergeBackup: (phone) => restoreSavedBackup(phone, "merge"),
  replaceWithBackup: (phone) => restoreSavedBackup(phone, "replace"),
  async restartApp(phone) {
    await phone.context.requestSync();
    phone.context = await createRuntime(phone.services).loadContext();
  },
  moveClock({ services: { clock, notifier } }, seed) {
    clock.setTimestamp(clock.getTimestamp() + (seed - 200) * 7 * MILLISECONDS_PER_HOUR);
    clock.store.setState({ timeZone: pickItem(TIME_ZONES, seed) });
    notifier.deliverDueNotifications();
  },
};

function throwInjectedFailure() {
  throw new Error("Injected failure");
}

/** Each fault affects one later call, wherever in the sequence that call falls. */
const FAULTS = {
  none: () => undefined,
  database({ database }, seed) {
    const failingCount = database.statements.length + 1 + (seed % 12);
    database.injectFailure(() => database.statements.length === failingCount);
  },
  notifier: ({ notifier }, seed) =>
    vi
      .spyOn(
        notifier,
        pickItem(["schedule", "cancel", "cancelAll", "pending", "getPermission"], seed),
      )
      .mockRejectedValueOnce(new Error("Injected failure")),
  widget: ({ widget }) =>
    vi.spyOn(widget, "writePayload").mockImplementationOnce(throwInjectedFailure),
};

const stepsArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    fault: fc.constantFrom("none", ...Object.keys(FAULTS)),
    seed: fc.nat(1000),
  }),
  { minLength: 10, maxLength: 25 },
);

/** Runs the steps, removes the faults, and returns the phone after one more foreground. */
async function runSteps(steps) {
  vi.spyOn(console, "warn").mockImplementation(() => undefined);
  const context = await createTestContext({ events: generateDrafts(5, TODAY) });
  const phone = { context, services: context.services };
  saveBackup(phone);
  for (const { operation, fault, seed } of steps) {
    FAULTS[fault](phone.services, seed);
    try {
      await OPERATIONS[operation](phone, seed);
    } catch (error) {
      expect(error.message).toMatch(/^Injected failure|^No event has eventId/);
    }
  }
  await phone.context.requestSync();
  vi.restoreAllMocks();
  phone.services.database.injectFailure(null);
  await phone.context.requestSync();
  return phone;
}

function assertAfterRandomSteps(assertion) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertion(await runSteps(steps))),
    { numRuns: 25 },
  );
}

test("the database stays intact and equal to the store", () =>
  assertAfterRandomSteps(async (phone) => {
    const { database } = phone.services;
    expect(await database.query("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
    expect(await database.query("PRAGMA foreign_key_check")).toEqual([]);
    expect(await selectAppData(database)).toEqual(getData(phone));
  }));

test("the pending reminders match the plan", () =>
  assertAfterRandomSteps((phone) => {
    const { events, settings } = getData(phone);
    const now = getLocalNow(phone.services.clock);
    const allPending = listPendingReminders(phone.services);
    // After a zone change, a reminder that is overdue by local time stays pending.
    const pending = allPending.filter(({ fireAt }) => fireAt > formatIsoDateTime(now));
    const limit = 60 - (allPending.length - pending.length);
    const planned = planReminders(
      settings.notificationsEnabled ? events : [],
      now,
      limit,
    ).reminders;
    expect(
      pending
        .map(({ id, fireAt, sound }) => `${fireAt} ${parseReminderId(id).eventId} ${sound}`)
        .sort(),
    ).toEqual(
      planned.map(
        ({ eventId, fireAt }) => `${formatIsoDateTime(fireAt)} ${eventId} ${settings.soundName}`,
      ),
    );
  }));

test("the widget payload matches the events", () =>
  assertAfterRandomSteps((phone) => {
    const { widget, clock } = phone.services;
    expect(JSON.parse(widget.store.getState().json)).toEqual(
      createWidgetPayload(getData(phone).events, getLocalNow(clock)),
    );
  }));
