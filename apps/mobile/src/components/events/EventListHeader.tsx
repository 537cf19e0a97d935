import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { memo, type ReactElement } from "react";

import { t } from "@candleday/i18n";

import { IconButton } from "../common/IconButton";
import { ScreenHeader } from "../common/ScreenHeader";
import type { SelectionStore } from "./selectionStore";

type EventListHeaderProps = { hasEvents: boolean; selectionStore: SelectionStore };

// Memoized, so that focusing the search field does not re-render it.
export const EventListHeader = memo(function EventListHeader({
  hasEvents,
  selectionStore,
}: EventListHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader title={t("events:title")}>
      {hasEvents && (
        <IconButton
          label={t("events:selectEvents")}
          icon={ListChecks}
          onPress={() => selectionStore.getState().selectEvents([])}
        />
      )}
      <IconButton
        label={t("events:addEvent")}
        icon={Plus}
        variant="primary"
        onPress={() => navigation.navigate("EventEditor", {})}
      />
    </ScreenHeader>
  );
});
