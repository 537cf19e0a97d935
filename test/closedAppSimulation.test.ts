import { describe, expect, test } from "vitest";

import { addDays, MILLISECONDS_PER_DAY } from "@candleday/domain/date/calendarDate";
import { getLocalDateTime } from "@candleday/domain/date/getLocalDateTime";
import { formatIsoDateTime, parseIsoTime } from "@candleday/domain/date/localDateTime";
import { getOccurrenceDate } from "@candleday/domain/event/getNextOccurrence";
import { parseReminderId } from "@candleday/domain/reminder/notificationId";

import { createRuntime } from "../apps/mobile/src/runtime/createRuntime";
import { generateDrafts } from "../dev/sampleData/generateDrafts";
import { createTestContext } from "./createTestServices";

const START = "2027-03-14T08:00";
const END = "2030-03-14T08:00";
const TIME_ZONE = "America/Santiago";

function listExpectedReminders(events) {
  return events.flatMap((event) =>
    [2027, 2028, 2029, 2030].flatMap((year) =>
      event.reminderOffsets
        .map((offset) => addDays(getOccurrenceDate(event, year), -offset))
        .map((date) => formatIsoDateTime({ ...date, ...parseIsoTime(event.reminderTime) }))
        .filter((fireAt) => fireAt > START && fireAt <= END)
        .map((fireAt) => `${fireAt} ${event.id}`),
    ),
  );
}

/** Runs three years in which the user opens the app only `delayDays` after a prompt. */
async function simulateClosedApp(eventCount, delayDays) {
  const drafts = generateDrafts(eventCount, { year: 2027, month: 3, day: 14 }, eventCount);
  const events = [{ day: 29, month: 2, reminderOffsets: [0, 14] }, ...drafts.slice(1)];
  const { services, dataStore } = await createTestContext({
    events,
    now: START,
    timeZone: TIME_ZONE,
  });
  const { clock, notifier } = services;
  let maxPendingCount = 0;
  notifier.store.subscribe(({ pendingNotifications }) => {
    maxPendingCount = Math.max(maxPendingCount, pendingNotifications.length);
  });

  const firedReminders = [];
  let openTimestamp = Number.POSITIVE_INFINITY;
  for (;;) {
    const [next] = notifier.store.getState().pendingNotifications;
    const timestamp = Math.min(next?.fireTimestamp ?? openTimestamp, openTimestamp);
    if (!Number.isFinite(timestamp)) break;
    const localTime = formatIsoDateTime(getLocalDateTime(timestamp, TIME_ZONE));
    if (localTime > END) break;

    clock.setTimestamp(timestamp);
    for (const { id } of notifier.deliverDueNotifications()) {
      const reminder = parseReminderId(id);
      if (reminder) firedReminders.push(`${localTime} ${reminder.eventId}`);
      else openTimestamp = Math.min(openTimestamp, timestamp + delayDays * MILLISECONDS_PER_DAY);
    }
    if (timestamp === openTimestamp) {
      await (await createRuntime(services).loadContext()).requestSync();
      openTimestamp = Number.POSITIVE_INFINITY;
    }
  }
  return { firedReminders, maxPendingCount, events: dataStore.getState().events };
}

describe.each([3, 30, 300])("three years with %i events", (eventCount) => {
  test.each([0, 3])(
    "every reminder fires once when a prompt is answered after %i days",
    async (delayDays) => {
      const { firedReminders, events } = await simulateClosedApp(eventCount, delayDays);
      expect(firedReminders.sort()).toEqual(listExpectedReminders(events).sort());
    },
  );

  test.each([0, 3])(
    "at most 62 notifications are pending with a delay of %i days",
    async (delayDays) => {
      const { maxPendingCount } = await simulateClosedApp(eventCount, delayDays);
      expect(maxPendingCount).toBeLessThanOrEqual(62);
    },
  );
});
