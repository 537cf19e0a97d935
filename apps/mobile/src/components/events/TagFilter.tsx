import { memo, type ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { t } from "@candleday/i18n";

import { useAppData } from "../../runtime/useAppContext";
import { Chip } from "../common/Chip";

type TagFilterProps = { tagId: string | null; onChange: (tagId: string | null) => void };

// Memoized, so that focusing the search field does not re-render the chips.
export const TagFilter = memo(function TagFilter({
  tagId,
  onChange,
}: TagFilterProps): ReactElement | null {
  const tags = useAppData((data) => data.tags);
  if (tags.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View role="radiogroup" aria-label={t("events:tagFilter")} className="flex-row gap-2 px-4">
        <Chip
          role="radio"
          label={t("events:allTags")}
          isSelected={tagId === null}
          onPress={() => onChange(null)}
        />
        {tags.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            dotColor={color}
            isSelected={tagId === id}
            onPress={() => onChange(tagId === id ? null : id)}
          />
        ))}
      </View>
    </ScrollView>
  );
});
