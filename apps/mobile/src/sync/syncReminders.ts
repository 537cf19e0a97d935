import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import { listOverdueReminderIds } from "@candleday/domain/reminder/listOverdueReminderIds";
import { parseReminderId } from "@candleday/domain/reminder/notificationId";
import { MAX_SCHEDULED_REMINDERS, planReminders } from "@candleday/domain/reminder/planReminders";
import type { SoundName } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";
import type { Notifier } from "@candleday/platform";

import {
  type NotificationIdsByEventId,
  replaceNotificationIds,
} from "../repositories/notificationIdRepository";
import type { SyncContext } from "../runtime/AppContext";
import { getLocalNow } from "../utils/clock";
import { logError } from "../utils/logError";
import { buildNotificationRequests, type NotificationRequest } from "./buildNotificationRequests";

type SyncResult = { firstUnscheduledAt: LocalDateTime | null; hasSyncFailed: boolean };

/** Returns the number of failures. One rejected request does not prevent the others. */
async function scheduleRequests(
  notifier: Notifier,
  requests: NotificationRequest[],
  soundName: SoundName,
): Promise<number> {
  let failureCount = 0;
  for (const { id, fireAt, body, hasGreetingAction } of requests) {
    try {
      await notifier.schedule(id, fireAt, t("appName"), body, soundName, { hasGreetingAction });
    } catch (error) {
      logError(`Scheduling notification ${id}`, error);
      failureCount += 1;
    }
  }
  return failureCount;
}

async function reconcileNotifications(
  { services: { notifier, clock }, dataStore }: SyncContext,
  isFirstSync: boolean,
): Promise<SyncResult> {
  const pendingIds = await notifier.pending();
  const { events, settings } = dataStore.getState();
  if (!settings.notificationsEnabled) {
    await notifier.cancelAll();
    return { firstUnscheduledAt: null, hasSyncFailed: false };
  }

  const now = getLocalNow(clock);
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const overdueIds = listOverdueReminderIds(pendingIds, (id) => eventsById.has(id), now);
  const plan = planReminders(events, now, MAX_SCHEDULED_REMINDERS - overdueIds.length);
  const { soundName } = settings;
  const timeZone = clock.getTimeZone();
  const requests = buildNotificationRequests(plan, { eventsById, now, soundName, timeZone });

  // Cancel first: over its limit, iOS silently drops the requests that were added earliest.
  const retainedIds = new Set([...overdueIds, ...requests.map(({ id }) => id)]);
  const obsoleteIds = pendingIds.filter((id) => !retainedIds.has(id));
  if (obsoleteIds.length > 0) await notifier.cancel(obsoleteIds);

  const missingRequests =
    isFirstSync && notifier.requiresRescheduleOnLaunch
      ? requests
      : requests.filter(({ id }) => !pendingIds.includes(id));
  const failureCount = await scheduleRequests(notifier, missingRequests, soundName);
  return { firstUnscheduledAt: plan.firstUnscheduledAt, hasSyncFailed: failureCount > 0 };
}

function groupByEventId(pendingIds: string[]): NotificationIdsByEventId {
  const notificationIds: NotificationIdsByEventId = {};
  for (const id of pendingIds) {
    const eventId = parseReminderId(id)?.eventId;
    if (eventId !== undefined) notificationIds[eventId] = [...(notificationIds[eventId] ?? []), id];
  }
  return notificationIds;
}

/** Makes the pending notifications match the plan. Resolves with false if any step failed. */
export async function syncReminders(context: SyncContext, isFirstSync: boolean): Promise<boolean> {
  const { services, database, dataStore, reminderStore } = context;
  try {
    const { soundName } = dataStore.getState().settings;
    reminderStore.setState({ permission: await services.notifier.getPermission(soundName) });
    const result = await reconcileNotifications(context, isFirstSync);
    const notificationIds = groupByEventId(await services.notifier.pending());
    reminderStore.setState({ ...result, notificationIds });
    await database
      .runTransaction((sql) => replaceNotificationIds(sql, notificationIds))
      .catch((error: unknown) => logError("Saving notificationIds", error));
    return !result.hasSyncFailed;
  } catch (error) {
    logError("syncReminders", error);
    reminderStore.setState({ hasSyncFailed: true });
    return false;
  }
}
