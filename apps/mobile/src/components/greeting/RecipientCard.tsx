import type { ReactElement } from "react";
import { View } from "react-native";

import type { CalendarEvent } from "@candleday/domain/event/event";
import { getNextOccurrence } from "@candleday/domain/event/getNextOccurrence";
import { formatPhone } from "@candleday/domain/phone/phone";
import { formatAge, formatDaysLeft, joinDetails, t } from "@candleday/i18n";

import { useToday } from "../../runtime/useAppContext";
import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { AppTextInput } from "../common/AppTextInput";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { TextButton } from "../common/TextButton";

function RecipientRow({ event }: { event: CalendarEvent }): ReactElement {
  const { daysLeft, age } = getNextOccurrence(event, useToday());
  const ageText = formatAge(event.kind, age, daysLeft);
  // On the day, the age text already ends in "today".
  const daysLeftText = daysLeft === 0 && ageText !== null ? null : formatDaysLeft(daysLeft);
  return (
    <View accessible className="flex-row items-center gap-3 p-3.5">
      <Avatar event={event} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{event.title}</AppText>
        <AppText variant="secondary" color="mutedForeground">
          {joinDetails([
            ageText,
            daysLeftText,
            event.phone && formatPhone(event.phone).replaceAll(" ", "\u00a0"),
          ])}
        </AppText>
      </View>
    </View>
  );
}

type RecipientCardProps = {
  event: CalendarEvent | undefined;
  name: string;
  onChangeName: (name: string) => void;
};

export function RecipientCard({ event, name, onChangeName }: RecipientCardProps): ReactElement {
  const { isStacked } = useTheme();
  const firstName = name.trim().split(/\s+/)[0] ?? "";
  const canShorten = name === event?.title && firstName !== name;
  return (
    <Card>
      {event && <RecipientRow event={event} />}
      <View className={isStacked ? "px-3.5 pt-2.5" : "flex-row items-center gap-3 px-3.5"}>
        <AppText color="mutedForeground">{t("greeting:name")}</AppText>
        <AppTextInput
          label={t("greeting:name")}
          placeholder={t("greeting:namePlaceholder")}
          value={name}
          onChangeText={onChangeName}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          className={isStacked ? "min-h-11" : "min-h-12 min-w-0 flex-1"}
          style={{ textAlign: isStacked ? "left" : "right" }}
        />
      </View>
      {canShorten && (
        <TextButton
          label={t("greeting:useFirstName", { firstName })}
          onPress={() => onChangeName(firstName)}
        />
      )}
    </Card>
  );
}
