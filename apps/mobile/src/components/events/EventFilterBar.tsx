import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import { SearchField } from "../common/SearchField";
import { TagFilter } from "./TagFilter";
import type { EventFilter } from "./useEventFilter";

export function EventFilterBar({ filter }: { filter: EventFilter }): ReactElement {
  return (
    <View className="gap-1.5 pb-1">
      <View className="px-4">
        <SearchField
          label={t("events:searchLabel")}
          value={filter.query}
          onChangeText={filter.setQuery}
          onFocus={() => filter.setIsSearchFocused(true)}
          onBlur={() => filter.setIsSearchFocused(false)}
        />
      </View>
      <TagFilter tagId={filter.tagId} onChange={filter.setTagId} />
    </View>
  );
}
