import { getDaysBetween } from "@candleday/domain/date/calendarDate";
import { getLocalDateTime } from "@candleday/domain/date/getLocalDateTime";
import { formatDaysLeft, t } from "@candleday/i18n";

import { useAppContext, useAppData, useToday } from "../../runtime/useAppContext";
import { formatBackupTime } from "../transfer/formatBackupTime";

/** Returns how long ago the last iCloud backup was, and a sentence with its exact time. */
export function useBackupStatus(): { age: string; note: string } {
  const context = useAppContext();
  const today = useToday();
  const lastBackupAt = useAppData((data) => data.settings.lastBackupAt);
  if (lastBackupAt === null)
    return { age: t("backup:data.never"), note: t("backup:data.noBackup") };
  const date = getLocalDateTime(Date.parse(lastBackupAt), context.services.clock.getTimeZone());
  return {
    // Another phone's clock can be ahead of this one.
    age: formatDaysLeft(Math.min(getDaysBetween(today, date), 0)),
    note: t("backup:data.lastBackup", { dateTime: formatBackupTime(context, lastBackupAt) }),
  };
}
