import type { ReactElement } from "react";
import { View } from "react-native";

import { NEAR_DAY_COUNT } from "@candleday/domain/event/buildEventListItems";
import { formatDaysLeft } from "@candleday/i18n";

import { AppText } from "./AppText";

type CountdownProps = { daysLeft: number; isVertical?: boolean };

/** "in 3 days" with the number enlarged, or "Today". */
export function Countdown({ daysLeft, isVertical = false }: CountdownProps): ReactElement {
  const text = formatDaysLeft(daysLeft);
  const color = daysLeft >= 0 && daysLeft <= NEAR_DAY_COUNT ? "accent" : "mutedForeground";
  // Splits the translated text at its number; a text without one is emphasized whole.
  const [, prefix, emphasizedText = text, suffix] = /^(.*?) ?(\d+) (.*)$/.exec(text) ?? [];
  const renderWord = (word: string | undefined): ReactElement | null =>
    word ? (
      <AppText variant="secondary" color={color}>
        {word}
      </AppText>
    ) : null;
  // Sibling texts rather than nested ones, which would share one line height and clip the number.
  return (
    <View className={isVertical ? "min-w-11 items-center" : "flex-row items-baseline gap-1"}>
      {renderWord(prefix)}
      <AppText variant={isVertical ? "countLarge" : "count"} color={color}>
        {emphasizedText}
      </AppText>
      {renderWord(suffix)}
    </View>
  );
}
