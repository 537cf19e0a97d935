import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";
import type { Tag } from "@candleday/domain/tag/tag";
import { formatAge, formatDaysLeft, formatWeekdayAndDate } from "@candleday/i18n";

import type { TouchableProps } from "./Touchable";

/** The props that a row and a card have in common. */
export type OccurrenceProps = {
  occurrence: EventOccurrence;
  /** Defined only during multi-select. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
};

/** Makes a row or card one control, which a screen reader speaks as one sentence. */
export function getOccurrenceControlProps(
  { occurrence, isChecked, onPress, onLongPress }: OccurrenceProps,
  tags: readonly Tag[],
): TouchableProps {
  const { event, date, daysLeft, age } = occurrence;
  const labelParts = [
    event.title,
    formatWeekdayAndDate(date, "long"),
    formatDaysLeft(daysLeft),
    formatAge(event.kind, age, daysLeft),
    ...tags.map(({ name }) => name),
  ];
  return {
    label: labelParts.filter(Boolean).join(", "),
    role: isChecked === undefined ? "button" : "checkbox",
    "aria-checked": isChecked,
    onPress,
    onLongPress,
  };
}
