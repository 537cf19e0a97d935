import { type CalendarDate, getDaysBetween } from "@candleday/domain/date/calendarDate";
import {
  WIDGET_ROW_COUNT,
  type WidgetOccurrence,
  type WidgetPayload,
} from "@candleday/domain/widget/buildWidgetPayload";

export type WidgetRow = WidgetOccurrence & { daysLeft: number };

/** Stands in for `WidgetPayload.listRows(today:)` in the widget's Swift code. */
export function listWidgetRows(payload: WidgetPayload, today: CalendarDate): WidgetRow[] {
  return payload.occurrences
    .map((occurrence) => ({ ...occurrence, daysLeft: getDaysBetween(today, occurrence.date) }))
    .filter(({ daysLeft }) => daysLeft >= 0)
    .slice(0, WIDGET_ROW_COUNT)
    .filter(({ url }, index, rows) => rows.findIndex((row) => row.url === url) === index);
}
