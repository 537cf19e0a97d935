/** Maps the id of each tag that is in use to its number of events. */
export function countEventsByTag(events: readonly { tagIds: string[] }[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { tagIds } of events) {
    for (const tagId of tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  }
  return counts;
}
