import PartyPopper from "lucide-react-native/icons/party-popper";
import Send from "lucide-react-native/icons/send";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";
import type { Tag } from "@candleday/domain/tag/tag";
import {
  formatAge,
  formatDayAndMonth,
  formatWeekdayAndDate,
  joinDetails,
  t,
} from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { isLongTitle } from "../../theme/typography";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Countdown } from "../common/Countdown";
import {
  getOccurrenceControlProps,
  type OccurrenceProps,
} from "../common/getOccurrenceControlProps";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { SelectionMark } from "../common/SelectionMark";
import { TagBadges } from "../common/TagBadges";
import { Touchable } from "../common/Touchable";
import { useEventTags } from "../common/useEventTags";
import { Confetti } from "./Confetti";
import { TodayGradient } from "./TodayGradient";

type CardTextProps = { occurrence: EventOccurrence; tags: Tag[]; isCompact: boolean };

function CardText({ occurrence, tags, isCompact }: CardTextProps): ReactElement {
  const { event, date, daysLeft, age } = occurrence;
  const { isStacked } = useTheme();
  const isToday = daysLeft === 0;
  const color = isToday ? "onToday" : "foreground";
  const caption = isToday
    ? [t("today"), formatDayAndMonth(date)]
    : [t("events:nextUp"), formatWeekdayAndDate(date, "short")];
  const largeTitleVariant = isCompact ? "count" : "cardTitle";
  const ageText = formatAge(event.kind, age, daysLeft);
  return (
    <View className="flex-1">
      <AppText variant="secondaryStrong" color={isToday ? "onToday" : "mutedForeground"}>
        {joinDetails(caption)}
      </AppText>
      <AppText variant={isLongTitle(event.title) ? "wish" : largeTitleVariant} color={color}>
        {event.title}
      </AppText>
      {!isToday && isStacked && <Countdown daysLeft={daysLeft} />}
      <View className="mt-0.5 flex-row flex-wrap items-center gap-1">
        {ageText !== null && (
          <AppText variant="label" color={color} className="mr-1">
            {ageText}
          </AppText>
        )}
        <TagBadges tags={tags} surface={isToday ? "today" : "card"} />
      </View>
    </View>
  );
}

type EventCardProps = OccurrenceProps & {
  /** One of several cards: Send greeting shrinks to an icon. */
  isCompact: boolean;
  hasConfetti: boolean;
  onSendGreeting: () => void;
};

/** An event of today on amber, or the nearest event on the plain card colour. */
export function EventCard(props: EventCardProps): ReactElement {
  const { occurrence, isChecked, isCompact, hasConfetti, onSendGreeting } = props;
  const { event } = occurrence;
  const { isStacked } = useTheme();
  const tags = useEventTags(event);
  const isToday = occurrence.daysLeft === 0;
  const canGreet = isToday && isChecked === undefined;
  const hasIconButton = canGreet && isCompact && !isStacked;
  const greetingLabel = t("events:greetEvent", { title: event.title });
  const burstId = `${event.id}/${occurrence.date.year}`;
  const confetti = hasConfetti && <Confetti key={burstId} burstId={burstId} />;

  return (
    <View
      className={`mt-2 overflow-hidden rounded-hero ${isToday ? "bg-todayMiddle" : "bg-card"} ${hasIconButton ? "flex-row items-center" : ""}`}
    >
      {isToday && <TodayGradient />}

      <Touchable
        {...getOccurrenceControlProps(props, tags)}
        className={`flex-row items-center gap-3 px-4 ${isCompact ? "py-3" : "py-4"} ${hasIconButton ? "flex-1" : ""}`}
      >
        {isChecked !== undefined && (
          <SelectionMark isChecked={isChecked} color={isToday ? "onToday" : undefined} />
        )}
        {!isStacked && <Avatar event={event} size={isCompact ? 44 : 52} isOnTodayCard={isToday} />}
        <CardText occurrence={occurrence} tags={tags} isCompact={isCompact || isStacked} />
        {!isToday && !isStacked && <Countdown daysLeft={occurrence.daysLeft} isVertical />}
        {canGreet && !isCompact && !isStacked && (
          <View className="size-11 items-center justify-center">
            {confetti}
            <Icon icon={PartyPopper} color="onToday" size={28} />
          </View>
        )}
      </Touchable>
      {hasIconButton && (
        <View className="mr-4">
          {confetti}
          <IconButton label={greetingLabel} icon={Send} variant="today" onPress={onSendGreeting} />
        </View>
      )}
      {canGreet && !hasIconButton && (
        <View className="px-4 pb-4">
          <Button
            label={t("sendGreeting")}
            accessibilityLabel={greetingLabel}
            icon={Send}
            variant="today"
            onPress={onSendGreeting}
          />
        </View>
      )}
    </View>
  );
}
