/**
 * FlashList props shared by every list. FlashList does not support NativeWind's class props.
 * No list has a `keyExtractor`: with one, FlashList 2.0.2 can keep a stale cell when `data`
 * changes, which duplicates a row or has an index that is out of bounds.
 */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 24 },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",

  // By default FlashList holds the first visible row still, which hides rows inserted above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;
