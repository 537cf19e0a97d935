import { memo, type ReactElement } from "react";
import { View } from "react-native";

import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { formatWeekdayAndDate, t } from "@candleday/i18n";

import type { ColorToken } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

const MAX_BADGE_COUNT = 99;

// Below this, a badge in the corner would cover the day, so it replaces the dot.
const MIN_CORNER_BADGE_WIDTH = 345;

const STYLES = {
  selected: { className: "bg-foreground", color: "onForeground" },
  today: { className: "bg-accentMuted", color: "accent" },
  plain: { className: "bg-card", color: "foreground" },
} satisfies Record<string, { className: string; color: ColorToken }>;

type DayCellProps = CalendarDate & {
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  /** Undefined in the neighbouring months, which are only visible during a swipe. */
  onSelect: ((date: CalendarDate) => void) | undefined;
};

// Memoized, so that selecting a day re-renders two cells rather than three months.
export const DayCell = memo(function DayCell({
  eventCount,
  isToday,
  isSelected,
  onSelect,
  ...date
}: DayCellProps): ReactElement {
  const isBadgeBelow = useTheme().scaledWidth < MIN_CORNER_BADGE_WIDTH;
  const hasBadge = eventCount > 1;
  const unselectedStyle = isToday ? STYLES.today : STYLES.plain;
  const { className, color } = isSelected ? STYLES.selected : unselectedStyle;
  const labelParts = [
    formatWeekdayAndDate(date, "long"),
    isToday && t("today"),
    t("calendar:eventCount", { count: eventCount }),
  ];
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(", ")}
      aria-checked={isSelected}
      tabIndex={onSelect ? 0 : -1}
      onPress={() => onSelect?.(date)}
      className="h-14 w-[14.28%] items-center gap-px pt-1.5"
    >
      {/* Seven columns leave no room for the system's text size on top of the app's. */}
      <View className={`size-9 items-center justify-center rounded-full ${className}`}>
        <AppText
          variant={isToday || isSelected ? "bodyStrong" : "body"}
          color={color}
          maxFontSizeMultiplier={1.1}
        >
          {date.day}
        </AppText>
      </View>
      {eventCount > 0 && !(hasBadge && isBadgeBelow) && (
        <View testID="event-dot" className="size-1.5 rounded-full bg-accentFill" />
      )}
      {hasBadge && (
        <View
          className={`absolute min-w-4 items-center rounded-full bg-todayMiddle px-1 ${isBadgeBelow ? "top-[38px]" : "right-0 top-0"}`}
        >
          <AppText variant="badge" color="onToday" maxFontSizeMultiplier={1}>
            {eventCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : eventCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});
