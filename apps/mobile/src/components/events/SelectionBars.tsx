import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { EventOccurrence } from "@candleday/domain/event/listUpcomingEvents";
import { t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { BottomBar } from "../common/BottomBar";
import { Button } from "../common/Button";
import { TextButton } from "../common/TextButton";
import { useDeleteEvents } from "../common/useDeleteEvents";
import type { SelectionStore } from "./selectionStore";

type SelectionHeaderProps = { selectionStore: SelectionStore; matches: readonly EventOccurrence[] };

export function SelectionHeader({ selectionStore, matches }: SelectionHeaderProps): ReactElement {
  const { selectedIds, selectEvents, exitSelection } = useStore(selectionStore);
  const { isStacked } = useTheme();
  const isAllSelected = matches.length > 0 && selectedIds.size === matches.length;
  return (
    <View className="min-h-[68px] flex-row flex-wrap content-center items-center justify-between px-2">
      <TextButton label={t("cancel")} variant="header" onPress={exitSelection} />
      {/* Without room for the count here, the Delete button still names it. */}
      {!isStacked && (
        <AppText role="heading" variant="headerStrong">
          {t("events:selectedCount", { count: selectedIds.size })}
        </AppText>
      )}
      <TextButton
        label={isAllSelected ? t("deselectAll") : t("selectAll")}
        variant="header"
        onPress={() => selectEvents(isAllSelected ? [] : matches.map(({ event }) => event.id))}
      />
    </View>
  );
}

type SelectionFooterProps = { selectionStore: SelectionStore; onDeleted: () => void };

export function SelectionFooter({ selectionStore, onDeleted }: SelectionFooterProps): ReactElement {
  const selectedIds = useStore(selectionStore, (state) => state.selectedIds);
  const deleteEvents = useDeleteEvents(onDeleted);
  return (
    <BottomBar>
      <Button
        label={t("events:deleteSelected", { count: selectedIds.size })}
        icon={Trash}
        variant="danger"
        disabled={selectedIds.size === 0}
        onPress={() => deleteEvents([...selectedIds])}
      />
    </BottomBar>
  );
}
