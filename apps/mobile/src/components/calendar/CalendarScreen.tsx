import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { formatWeekdayAndDate, getMonthName, t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { CardSlice } from "../common/Card";
import { Chip } from "../common/Chip";
import { EventRow } from "../common/EventRow";
import { HeaderlessScreen } from "../common/HeaderlessScreen";
import { IconTile } from "../common/IconTile";
import { LIST_PROPS } from "../common/listProps";
import { ScreenHeader } from "../common/ScreenHeader";
import { SectionTitle } from "../common/Section";
import { MonthCard } from "./MonthCard";
import { useCalendar } from "./useCalendar";

// Below this, "September 2027" and the Today button do not fit on one line.
const MIN_FULL_TITLE_WIDTH = 365;

function EmptyDay({ date: { day, month } }: { date: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-3 rounded-card bg-card p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={CalendarPlus} size="medium" />
        <AppText color="mutedForeground" className="flex-1">
          {t("calendar:emptyDay")}
        </AppText>
      </View>
      <Button
        label={t("calendar:addEvent")}
        icon={Plus}
        onPress={() => navigation.navigate("EventEditor", { date: { day, month } })}
      />
    </View>
  );
}

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const { scaledWidth } = useTheme();
  const { selectedDate, occurrences, selectDate, showMonth, showToday } = useCalendar();
  const monthName = getMonthName(
    selectedDate.month,
    scaledWidth < MIN_FULL_TITLE_WIDTH ? "short" : "long",
  );
  const title = (
    <>
      {monthName}
      <AppText variant="screenTitle" color="mutedForeground">
        {` ${selectedDate.year}`}
      </AppText>
    </>
  );

  return (
    <HeaderlessScreen>
      <ScreenHeader title={title}>
        <Chip role="button" label={t("today")} onPress={showToday} />
      </ScreenHeader>
      <FlashList
        {...LIST_PROPS}
        data={occurrences}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <MonthCard
              selectedDate={selectedDate}
              onSelectDate={selectDate}
              onChangeMonth={showMonth}
            />
            <SectionTitle title={formatWeekdayAndDate(selectedDate, "long")} />
          </View>
        }
        ListEmptyComponent={<EmptyDay date={selectedDate} />}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === occurrences.length - 1}>
            <EventRow
              occurrence={item}
              onPress={() => navigation.navigate("EventDetails", { eventId: item.event.id })}
            />
          </CardSlice>
        )}
      />
    </HeaderlessScreen>
  );
}
