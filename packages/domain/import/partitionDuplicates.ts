import type { EventDraft, EventFields } from "../event/event";
import { getDuplicateKey } from "../event/getDuplicateKey";
import { foldCase } from "../text/text";

function getContentKey(draft: EventDraft): string {
  return JSON.stringify([
    getDuplicateKey(draft),
    draft.kind,
    draft.year,
    draft.tagNames.map(foldCase).sort(),
    draft.note,
    draft.phone,
    draft.reminderOffsets,
    draft.reminderTime,
    draft.customNotificationText,
  ]);
}

/**
 * A draft duplicates a stored event with the same title, day and month. It duplicates an earlier
 * draft only when every field matches, so that two namesakes both survive an export and import.
 */
export function partitionDuplicates<Draft extends EventDraft>(
  drafts: readonly Draft[],
  storedEvents: readonly EventFields[],
): { newDrafts: Draft[]; duplicates: Draft[] } {
  const storedKeys = new Set(storedEvents.map(getDuplicateKey));
  const contentKeys = new Set<string>();
  const newDrafts: Draft[] = [];
  const duplicates: Draft[] = [];
  for (const draft of drafts) {
    const contentKey = getContentKey(draft);
    const isDuplicate = storedKeys.has(getDuplicateKey(draft)) || contentKeys.has(contentKey);
    (isDuplicate ? duplicates : newDrafts).push(draft);
    contentKeys.add(contentKey);
  }
  return { newDrafts, duplicates };
}
