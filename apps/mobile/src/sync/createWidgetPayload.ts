import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { CalendarEvent } from "@candleday/domain/event/event";
import {
  buildWidgetPayload,
  type WidgetPayload,
} from "@candleday/domain/widget/buildWidgetPayload";
import { formatAge, formatDayAndMonth, joinDetails } from "@candleday/i18n";

// The same text is shown on every day up to the occurrence, so it must not say "today".
const FUTURE_DAYS_LEFT = 1;

/** Builds the widget payload with details such as "14 March · turns 37". */
export function createWidgetPayload(
  events: readonly CalendarEvent[],
  today: CalendarDate,
): WidgetPayload {
  // Translating is the slowest step, and about 1,200 occurrences share far fewer ages.
  const ageTextByKey = new Map<string, string | null>();
  return buildWidgetPayload(events, today, ({ event, date, age }) => {
    const key = `${event.kind}/${age}`;
    const ageText = ageTextByKey.get(key) ?? formatAge(event.kind, age, FUTURE_DAYS_LEFT);
    ageTextByKey.set(key, ageText);
    return joinDetails([formatDayAndMonth(date), ageText]);
  });
}
