import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { NEAR_DAY_COUNT } from "@candleday/domain/event/buildEventListItems";
import { formatDaysLeft } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "./AppText";

type CountdownProps = { daysLeft: number; isVertical?: boolean };

/** "in 3 days" with the number enlarged, or "Today". */
export function Countdown({ daysLeft, isVertical = false }: CountdownProps): ReactElement {
  const { lineHeight } = useTheme().textStyles.count;
  const text = formatDaysLeft(daysLeft);
  const color = daysLeft >= 0 && daysLeft <= NEAR_DAY_COUNT ? "accent" : "mutedForeground";
  // Splits the translated text at its number; a text without one is emphasized whole.
  const [, prefix = "", emphasizedText = text, suffix = ""] = /^(\D*)(\d+)(.*)$/.exec(text) ?? [];
  if (!isVertical) {
    // Nested texts share one line, which must be as high as the number.
    return (
      <AppText variant="secondary" color={color} style={{ lineHeight }}>
        {prefix}
        <AppText variant="count" color={color}>
          {emphasizedText}
        </AppText>
        {suffix}
      </AppText>
    );
  }
  const renderWord = (word: string): ReactNode =>
    word !== "" && (
      <AppText variant="secondary" color={color}>
        {word.trim()}
      </AppText>
    );
  return (
    <View className="min-w-11 items-center">
      {renderWord(prefix)}
      <AppText variant="countLarge" color={color}>
        {emphasizedText}
      </AppText>
      {renderWord(suffix)}
    </View>
  );
}
