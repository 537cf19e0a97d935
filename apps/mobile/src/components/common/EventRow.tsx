import type { ReactElement } from "react";
import { View } from "react-native";

import { formatAge, formatWeekdayAndDate, joinDetails } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { Countdown } from "./Countdown";
import { getOccurrenceControlProps, type OccurrenceProps } from "./getOccurrenceControlProps";
import { SelectionMark } from "./SelectionMark";
import { TagBadges } from "./TagBadges";
import { Touchable } from "./Touchable";
import { useEventTags } from "./useEventTags";

export function EventRow(props: OccurrenceProps): ReactElement {
  const { isChecked, occurrence } = props;
  const { event, date, daysLeft, age } = occurrence;
  const { isStacked } = useTheme();
  const tags = useEventTags(event);
  return (
    <Touchable
      {...getOccurrenceControlProps(props, tags)}
      className="flex-row items-center gap-3 px-3.5 py-3"
    >
      {isChecked !== undefined && <SelectionMark isChecked={isChecked} />}
      {!isStacked && <Avatar event={event} />}
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{event.title}</AppText>
        <AppText variant="secondary" color="mutedForeground">
          {joinDetails([formatWeekdayAndDate(date, "short"), formatAge(event.kind, age, daysLeft)])}
        </AppText>
        {isStacked && <Countdown daysLeft={daysLeft} />}
        {tags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            <TagBadges tags={tags} surface="card" />
          </View>
        )}
      </View>
      {!isStacked && <Countdown daysLeft={daysLeft} />}
    </Touchable>
  );
}
