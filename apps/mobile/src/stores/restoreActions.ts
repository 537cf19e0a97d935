import type { BackupContents, UserData } from "@candleday/domain/backup/backupFile";
import { planMerge } from "@candleday/domain/backup/planMerge";

import type { InsertProgressListener } from "../repositories/insertRows";
import { replaceSettings } from "../repositories/settingsRepository";
import { deleteUserData, insertUserData } from "../repositories/userDataRepository";
import type { AppContext } from "../runtime/AppContext";
import { assertEventCount } from "./eventActions";

export type RestoreMode = "merge" | "replace";
export type BackupSource = "iCloud" | "file";

type RestoreOptions = {
  mode: RestoreMode;
  source: BackupSource;
  onProgress?: InsertProgressListener;
};

const NO_USER_DATA: UserData = { events: [], tags: [], wishes: [] };

function removeContactIds(data: UserData): UserData {
  return { ...data, events: data.events.map((event) => ({ ...event, contactId: null })) };
}

/** Applies a validated backup in one transaction. */
export function restoreBackup(
  { dataStore, services }: AppContext,
  backup: BackupContents,
  { mode, source, onProgress }: RestoreOptions,
): Promise<void> {
  const contents = services.contacts.hasUniqueContactIds ? backup : removeContactIds(backup);
  return dataStore.update(async (sql, data) => {
    const kept = mode === "merge" ? data : NO_USER_DATA;
    const added =
      mode === "merge" ? planMerge(contents, data, services.device.createUuid).additions : contents;
    assertEventCount(kept.events.length + added.events.length);

    if (mode === "replace") await deleteUserData(sql);
    await insertUserData(sql, added, onProgress);
    // Only the backup in iCloud counts as seen, since an export overwrites that one.
    const settings =
      source === "iCloud" ? { ...data.settings, lastBackupAt: backup.exportedAt } : data.settings;
    if (settings !== data.settings) await replaceSettings(sql, settings);
    return {
      events: [...kept.events, ...added.events],
      tags: [...kept.tags, ...added.tags],
      wishes: [...kept.wishes, ...added.wishes],
      settings,
    };
  });
}
