/** FlashList props shared by every list. FlashList does not support NativeWind's class props. */
export const LIST_PROPS = {
  contentContainerStyle: { paddingHorizontal: 16, paddingBottom: 24 },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "on-drag",

  // By default FlashList holds the first visible row still, which hides rows inserted above it.
  maintainVisibleContentPosition: { disabled: true },
} as const;
