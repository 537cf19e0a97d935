import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  getMonthAtIndex,
  getMonthIndex,
  listWeekdays,
} from "@candleday/domain/calendar/calendarMonth";
import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { getMonthName, getWeekdayName, t } from "@candleday/i18n";

import { useDeviceLocale } from "../../runtime/useAppContext";
import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { MonthGrid } from "./MonthGrid";
import { MonthPager } from "./MonthPager";

type MonthCardProps = {
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  onChangeMonth: (monthIndex: number) => void;
};

export function MonthCard({
  selectedDate,
  onSelectDate,
  onChangeMonth,
}: MonthCardProps): ReactElement {
  const { firstWeekday } = useDeviceLocale();
  const { isStacked } = useTheme();
  const monthIndex = getMonthIndex(selectedDate);

  function renderMonthButton(step: -1 | 1): ReactElement {
    const { month } = getMonthAtIndex(monthIndex + step);
    const labelKey = step === 1 ? "calendar:nextMonth" : "calendar:previousMonth";
    return (
      <Touchable
        label={t(labelKey, { month: getMonthName(month) })}
        onPress={() => onChangeMonth(monthIndex + step)}
        className={`min-h-11 items-center gap-0.5 px-3 ${step === 1 ? "flex-row-reverse" : "flex-row"}`}
      >
        <Icon icon={step === 1 ? ChevronRight : ChevronLeft} color="accent" size={18} />
        <AppText variant="label" color="accent">
          {getMonthName(month, isStacked ? "short" : "long")}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="rounded-card bg-card pb-2">
      <View className="flex-row justify-between">
        {renderMonthButton(-1)}
        {renderMonthButton(1)}
      </View>
      <View aria-hidden className="flex-row px-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="tag"
            color="mutedForeground"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {getWeekdayName(weekday, "narrow")}
          </AppText>
        ))}
      </View>
      <MonthPager
        monthIndex={monthIndex}
        onChange={onChangeMonth}
        renderMonth={(index) => (
          <MonthGrid monthIndex={index} selectedDate={selectedDate} onSelect={onSelectDate} />
        )}
      />
    </View>
  );
}
