import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactElement } from "react";

import type { AmbiguousCsv, DateOrder } from "@candleday/domain/csv/csvImport";
import { applyDateOrder, DATE_ORDERS } from "@candleday/domain/csv/dateOrder";
import { isExistingDate } from "@candleday/domain/event/eventSchema";
import { formatDayAndMonth, joinDetails, t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

type DateOrderQuestionProps = { question: AmbiguousCsv; onAnswer: (order: DateOrder) => void };

/** Both answers look alike, so that neither is taken as a default. */
export function DateOrderQuestion({ question, onAnswer }: DateOrderQuestionProps): ReactElement {
  return (
    <EmptyState
      icon={CalendarSearch}
      title={t("csv:dateOrder.title")}
      message={t("csv:dateOrder.message", { example: question.example })}
    >
      {DATE_ORDERS.map((order) => {
        const date = applyDateOrder({ numbers: question.numbers, year: null }, order);
        const dateText = isExistingDate(date.day, date.month) ? formatDayAndMonth(date) : null;
        return (
          <Button
            key={order}
            variant="secondary"
            label={joinDetails([t(`csv:dateOrder.${order}`), dateText])}
            onPress={() => onAnswer(order)}
          />
        );
      })}
    </EmptyState>
  );
}
