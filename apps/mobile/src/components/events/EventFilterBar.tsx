import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { t } from "@candleday/i18n";

import { SearchField } from "../common/SearchField";
import { TagFilter } from "./TagFilter";
import type { EventFilter } from "./useEventFilter";

function EventSearchField({ filter }: { filter: EventFilter }): ReactElement {
  const query = useStore(filter.queryStore);
  return (
    <SearchField
      label={t("events:searchLabel")}
      value={query}
      onChangeText={filter.queryStore.setState}
      onFocus={() => filter.setIsSearchFocused(true)}
      onBlur={() => filter.setIsSearchFocused(false)}
    />
  );
}

export function EventFilterBar({ filter }: { filter: EventFilter }): ReactElement {
  return (
    <View className="gap-1.5 pb-1">
      <View className="px-4">
        <EventSearchField filter={filter} />
      </View>
      <TagFilter tagId={filter.tagId} onChange={filter.setTagId} />
    </View>
  );
}
