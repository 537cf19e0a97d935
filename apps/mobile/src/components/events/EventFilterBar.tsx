import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { t } from "@candleday/i18n";

import { useAppData } from "../../runtime/useAppContext";
import { Chip } from "../common/Chip";
import { SearchField } from "../common/SearchField";
import type { EventFilter } from "./useEventList";

export function EventFilterBar({ filter }: { filter: EventFilter }): ReactElement {
  const tags = useAppData((data) => data.tags);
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
      {tags.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <View
            role="radiogroup"
            aria-label={t("events:tagFilter")}
            className="flex-row gap-2 px-4"
          >
            <Chip
              role="radio"
              label={t("events:allTags")}
              isSelected={filter.tagId === null}
              onPress={() => filter.setTagId(null)}
            />
            {tags.map(({ id, name, color }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                dotColor={color}
                isSelected={filter.tagId === id}
                onPress={() => filter.setTagId(filter.tagId === id ? null : id)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
