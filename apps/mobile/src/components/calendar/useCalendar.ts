import { useMemo, useState } from "react";

import { getMonthAtIndex, getMonthIndex } from "@candleday/domain/calendar/calendarMonth";
import {
  groupEventsByDay,
  listOccurrencesOnDate,
} from "@candleday/domain/calendar/groupEventsByDay";
import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";

import { useAppData, useToday } from "../../runtime/useAppContext";

type Calendar = {
  /** Its month is the one on display. */
  selectedDate: CalendarDate;
  occurrences: EventOccurrence[];
  selectDate: (date: CalendarDate) => void;
  showMonth: (monthIndex: number) => void;
  showToday: () => void;
};

export function useCalendar(): Calendar {
  const events = useAppData((data) => data.events);
  const today = useToday();
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const selectedDate = chosenDate ?? today;
  const occurrences = useMemo(
    () => listOccurrencesOnDate(events, selectedDate, today),
    [events, selectedDate, today],
  );

  /** Selects today in the current month, and otherwise the first day that has an event. */
  function showMonth(monthIndex: number): void {
    const month = getMonthAtIndex(monthIndex);
    const eventDays = [...groupEventsByDay(events, month).keys()];
    const day = eventDays.length === 0 ? 1 : Math.min(...eventDays);
    setChosenDate(monthIndex === getMonthIndex(today) ? null : { ...month, day });
  }

  return {
    selectedDate,
    occurrences,
    selectDate: setChosenDate,
    showMonth,
    showToday: () => setChosenDate(null),
  };
}
