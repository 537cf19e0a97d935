import { type ReactElement, useMemo } from "react";
import { View } from "react-native";

import {
  getMonthAtIndex,
  getMonthIndex,
  listWeeks,
} from "@candleday/domain/calendar/calendarMonth";
import { groupEventsByDay } from "@candleday/domain/calendar/groupEventsByDay";
import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { getMonthName } from "@candleday/i18n";

import { useAppData, useDeviceLocale, useToday } from "../../runtime/useAppContext";
import { DayCell } from "./DayCell";

type MonthGridProps = {
  monthIndex: number;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

export function MonthGrid({ monthIndex, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const events = useAppData((data) => data.events);
  const today = useToday();
  const { firstWeekday } = useDeviceLocale();
  const month = getMonthAtIndex(monthIndex);
  const eventsByDay = useMemo(
    () => groupEventsByDay(events, getMonthAtIndex(monthIndex)),
    [events, monthIndex],
  );
  const isDisplayed = monthIndex === getMonthIndex(selectedDate);
  const hasToday = monthIndex === getMonthIndex(today);

  return (
    <View
      role="radiogroup"
      aria-label={getMonthName(month.month)}
      aria-hidden={!isDisplayed}
      className="px-1"
    >
      {listWeeks(month, firstWeekday).map((days, weekIndex) => (
        <View key={days[0]} className={`flex-row ${weekIndex === 0 ? "justify-end" : ""}`}>
          {days.map((day) => (
            <DayCell
              key={day}
              {...month}
              day={day}
              eventCount={eventsByDay.get(day)?.length ?? 0}
              isToday={hasToday && day === today.day}
              isSelected={isDisplayed && day === selectedDate.day}
              onSelect={isDisplayed ? onSelect : undefined}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
