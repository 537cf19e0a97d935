import { useMemo } from "react";

import type { CalendarEvent } from "@candleday/domain/event/event";
import { getTagsByIds, indexTagsById, type Tag } from "@candleday/domain/tag/tag";

import { useAppData } from "../../runtime/useAppContext";

export function useEventTags({ tagIds }: Pick<CalendarEvent, "tagIds">): Tag[] {
  const tags = useAppData((data) => data.tags);
  const tagsById = useMemo(() => indexTagsById(tags), [tags]);
  return getTagsByIds(tagIds, tagsById);
}
