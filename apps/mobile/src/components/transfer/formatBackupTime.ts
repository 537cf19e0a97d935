import { getLocalDateTime } from "@candleday/domain/date/getLocalDateTime";
import { formatIsoTime } from "@candleday/domain/date/localDateTime";
import { formatDate, formatTime, t } from "@candleday/i18n";

import type { AppContext } from "../../runtime/AppContext";

/** "12 March 2027 at 18:04", in the phone's zone and clock format. */
export function formatBackupTime({ services, deviceStore }: AppContext, isoTime: string): string {
  const dateTime = getLocalDateTime(Date.parse(isoTime), services.clock.getTimeZone());
  const { uses24HourClock } = deviceStore.getState().locale;
  return t("backup:dateTime", {
    date: formatDate(dateTime),
    time: formatTime(formatIsoTime(dateTime), uses24HourClock),
  });
}
