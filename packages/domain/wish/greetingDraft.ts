import type { CalendarEvent } from "../event/event";
import { NAME_PLACEHOLDER } from "../text/namePlaceholder";
import { personalizeWish } from "./personalizeWish";
import type { WishOccasion } from "./wish";

export type GreetingDraft = {
  name: string;
  text: string;
  /** `text` with a placeholder for each use of the name, so that a new name can replace it. */
  template: string;
  /** True once the user has typed in `text`. */
  isEdited: boolean;
};

export function getWishOccasion(event: Pick<CalendarEvent, "kind"> | undefined): WishOccasion {
  if (event === undefined) return "birthday";
  return event.kind === "other" ? "general" : event.kind;
}

/** Only a birthday's title is a person's name. */
export function getGreetingName(event: Pick<CalendarEvent, "kind" | "title"> | undefined): string {
  return event?.kind === "birthday" ? event.title : "";
}

export function createGreetingDraft(template: string, name: string): GreetingDraft {
  return { name, template, text: personalizeWish(template, name), isEdited: false };
}

export function changeGreetingName(draft: GreetingDraft, name: string): GreetingDraft {
  return { ...draft, name, text: personalizeWish(draft.template, name) };
}

/** Marks each whole-word occurrence of `name`, so that "Al" does not match inside "Always". */
function insertPlaceholders(text: string, name: string): string {
  if (name === "") return text;
  const escapedName = name.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  const pattern = new RegExp(`(^|[^\\p{L}\\p{N}])${escapedName}(?![\\p{L}\\p{N}])`, "gu");
  return text.replace(pattern, `$1${NAME_PLACEHOLDER}`);
}

export function changeGreetingText(draft: GreetingDraft, text: string): GreetingDraft {
  return { ...draft, text, template: insertPlaceholders(text, draft.name.trim()), isEdited: true };
}

/** Returns the text to send, with any placeholder that the user typed resolved. */
export function getGreetingMessage({ text, name }: GreetingDraft): string {
  return personalizeWish(text, name).trim();
}
