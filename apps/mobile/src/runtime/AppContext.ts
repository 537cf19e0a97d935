import type { Services } from "@candleday/platform";

import type { Database } from "../db/database";
import type { DataStore } from "../stores/dataStore";
import type { DeviceStore } from "../stores/deviceStore";
import type { NoticeStore } from "../stores/noticeStore";
import type { PickedFileStore } from "../stores/pickedFileStore";
import type { ReminderStore } from "../stores/reminderStore";

export type SyncContext = {
  services: Services;
  database: Database;
  dataStore: DataStore;
  reminderStore: ReminderStore;
};

/** The services and loaded stores. Actions take it as their first parameter. */
export type AppContext = SyncContext & {
  deviceStore: DeviceStore;
  noticeStore: NoticeStore;
  pickedFileStore: PickedFileStore;
  /** Resolves, once a sync that began after the call has ended, with whether it succeeded. */
  requestSync: () => Promise<boolean>;
};
