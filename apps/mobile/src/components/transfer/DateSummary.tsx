import type { ReactElement } from "react";
import { View } from "react-native";

import type { EventFields } from "@candleday/domain/event/event";
import { formatDate, joinDetails, t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";

type SummarizedEvent = Pick<EventFields, "title" | "kind" | "day" | "month" | "year">;

export const DATE_ROW_CLASS_NAME = "min-h-[60px] flex-row items-center gap-3 px-3.5 py-2.5";

type DateSummaryProps = { event: SummarizedEvent; statusText?: string };

/** The avatar, title and whole date of an event that is not stored yet. */
export function DateSummary({ event, statusText }: DateSummaryProps): ReactElement {
  const { isStacked } = useTheme();
  const { title, kind } = event;
  const kindName = kind === "birthday" ? null : t(`kinds.${kind}`);
  return (
    <>
      {!isStacked && <Avatar event={{ id: title, title, kind }} size={38} />}
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="mutedForeground">
          {joinDetails([formatDate(event), kindName])}
          {statusText !== undefined && " · "}
          {statusText !== undefined && (
            <AppText variant="secondaryStrong" color="success">
              {statusText}
            </AppText>
          )}
        </AppText>
      </View>
    </>
  );
}

export function DateRow({ event }: { event: SummarizedEvent }): ReactElement {
  return (
    <View accessible className={DATE_ROW_CLASS_NAME}>
      <DateSummary event={event} />
    </View>
  );
}
