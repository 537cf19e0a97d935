import type { BackupParseResult } from "./parseBackup";

export type OverwriteRisk =
  | { type: "unreadable" }
  | { type: "otherSource" | "moreEvents"; exportedAt: string; eventCount: number };

/** Returns what overwriting the `existing` backup could lose, or null when it is safe. */
export function getOverwriteRisk(
  existing: BackupParseResult,
  device: { lastBackupAt: string | null; eventCount: number },
): OverwriteRisk | null {
  if (existing.status === "rejected") return { type: "unreadable" };
  const { exportedAt, events } = existing.backup;
  const eventCount = events.length;
  if (exportedAt !== device.lastBackupAt) return { type: "otherSource", exportedAt, eventCount };
  return eventCount > device.eventCount ? { type: "moreEvents", exportedAt, eventCount } : null;
}
