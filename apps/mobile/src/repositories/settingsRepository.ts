import {
  DEFAULT_SETTINGS,
  type FontScale,
  type Settings,
  type SoundName,
} from "@candleday/domain/settings/settings";
import type { SqlDatabase } from "@candleday/platform";

type SettingsRow = {
  notifications_enabled: 0 | 1;
  /** A JSON array. */
  default_offsets: string;
  default_time: string;
  sound_name: SoundName;
  font_scale: FontScale;
  last_backup_at: string | null;
};

/** Returns the defaults until the first change creates the row. */
export async function selectSettings(sql: SqlDatabase): Promise<Settings> {
  const [row] = await sql.query<SettingsRow>("SELECT * FROM settings");
  if (!row) return DEFAULT_SETTINGS;
  return {
    notificationsEnabled: row.notifications_enabled === 1,
    defaultOffsets: JSON.parse(row.default_offsets),
    defaultTime: row.default_time,
    soundName: row.sound_name,
    fontScale: row.font_scale,
    lastBackupAt: row.last_backup_at,
  };
}

export function replaceSettings(sql: SqlDatabase, settings: Settings): Promise<void> {
  return sql.run(
    `REPLACE INTO settings (
       id, notifications_enabled, default_offsets, default_time, sound_name, font_scale,
       last_backup_at
     ) VALUES (1, ?, ?, ?, ?, ?, ?)`,
    [
      settings.notificationsEnabled ? 1 : 0,
      JSON.stringify(settings.defaultOffsets),
      settings.defaultTime,
      settings.soundName,
      settings.fontScale,
      settings.lastBackupAt,
    ],
  );
}
