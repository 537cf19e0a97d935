import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";

import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { CalendarEvent } from "@candleday/domain/event/event";
import { formatDate, formatTime, formatWeekdayAndDate, t } from "@candleday/i18n";

import { useDeviceLocale, useToday } from "../../runtime/useAppContext";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { useEventReminders } from "./useEventReminders";

function formatReminderDate(date: CalendarDate | null, today: CalendarDate): string {
  if (date === null) return t("events:details.passed");
  return date.year === today.year ? formatWeekdayAndDate(date, "short") : formatDate(date);
}

export function ReminderSection({ event }: { event: CalendarEvent }): ReactElement {
  const today = useToday();
  const { uses24HourClock } = useDeviceLocale();
  const { reminders, canDeliver } = useEventReminders(event);

  if (reminders.length === 0) {
    return (
      <Card>
        <ListRow icon={BellOff} label={t("events:details.noReminders")} />
      </Card>
    );
  }
  const queuedNote = reminders.some(({ isQueued }) => isQueued)
    ? t("events:details.queuedNote")
    : null;
  return (
    <Section
      title={t("events:details.remindersAt", {
        time: formatTime(event.reminderTime, uses24HourClock),
      })}
      footnote={canDeliver ? queuedNote : t("events:details.switchedOff")}
    >
      <Card>
        {reminders.map(({ offset, date, isQueued }) => (
          <ListRow
            key={offset}
            icon={canDeliver ? Bell : BellOff}
            label={t("offset", { count: offset })}
            description={isQueued ? t("events:details.queued") : null}
            value={formatReminderDate(date, today)}
          />
        ))}
      </Card>
    </Section>
  );
}
