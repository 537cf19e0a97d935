/** React Native for Web reports the end of a scroll from a timer, within this time. */
const SCROLL_END_TIMEOUT_MS = 500;

/**
 * A phone dismisses the keyboard when a list is dragged. React Native for Web blurs the field on
 * any scroll, also on one that typing causes, so this restores the focus after such a scroll.
 */
export function keepFocusWhileTyping(): void {
  let lastInteractionType = "";
  let lastScrollTime = Number.NEGATIVE_INFINITY;

  function recordInteraction({ type }: Event): void {
    lastInteractionType = type;
  }

  function recordScroll({ timeStamp }: Event): void {
    lastScrollTime = timeStamp;
  }

  function restoreFocus({ target, timeStamp }: FocusEvent): void {
    const isSearchField = target instanceof HTMLElement && target.role === "searchbox";
    const isScrolling = timeStamp - lastScrollTime < SCROLL_END_TIMEOUT_MS;
    if (isSearchField && isScrolling && lastInteractionType === "input")
      queueMicrotask(() => target.focus({ preventScroll: true }));
  }

  for (const type of ["input", "keydown", "pointerdown", "wheel"])
    addEventListener(type, recordInteraction, { capture: true });
  addEventListener("scroll", recordScroll, { capture: true });
  addEventListener("focusout", restoreFocus);
}
