import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

export function EventNotFoundState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={CalendarX}
      title={t("events:notFound.title")}
      message={t("events:notFound.message")}
    >
      <Button label={t("events:notFound.action")} onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
