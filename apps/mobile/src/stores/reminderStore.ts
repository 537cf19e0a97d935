import { createStore, type StoreApi } from "zustand/vanilla";

import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import type { NotificationPermission } from "@candleday/platform";

import type { Database } from "../db/database";
import {
  type NotificationIdsByEventId,
  selectNotificationIds,
} from "../repositories/notificationIdRepository";

/** The result of the last reminder sync. Changing it does not trigger another sync. */
export type ReminderState = {
  /** Null until the first sync reads it. */
  permission: NotificationPermission | null;
  notificationIds: NotificationIdsByEventId;
  firstUnscheduledAt: LocalDateTime | null;
  hasSyncFailed: boolean;
};

export type ReminderStore = StoreApi<ReminderState>;

export async function loadReminderStore(database: Database): Promise<ReminderStore> {
  const notificationIds = await database.runTransaction(selectNotificationIds);
  return createStore<ReminderState>(() => ({
    permission: null,
    notificationIds,
    firstUnscheduledAt: null,
    hasSyncFailed: false,
  }));
}
