import { foldCase } from "../text/text";
import type { EventFields } from "./event";

/** An imported event duplicates a stored one when their keys are equal. */
export function getDuplicateKey(event: Pick<EventFields, "title" | "day" | "month">): string {
  return `${event.month}-${event.day}-${foldCase(event.title)}`;
}

export function hasDuplicate(events: readonly EventFields[], candidate: EventFields): boolean {
  const key = getDuplicateKey(candidate);
  // Comparing the day first avoids folding every title.
  return events.some((event) => event.day === candidate.day && getDuplicateKey(event) === key);
}
