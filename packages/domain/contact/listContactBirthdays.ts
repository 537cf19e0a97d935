import { type CalendarEvent, type EventDate, MAX_TITLE_LENGTH, MIN_YEAR } from "../event/event";
import { isExistingDate } from "../event/eventSchema";
import { getDuplicateKey } from "../event/getDuplicateKey";
import { compareText, normalizeText, truncateText } from "../text/text";
import type { DeviceContact } from "./contact";

export type ContactBirthday = EventDate & {
  contactId: string;
  title: string;
  isTitleShortened: boolean;
  /** As typed, or "". Parsing is slow, so it waits until the contact is imported. */
  phoneText: string;
};

type ListOptions = {
  currentYear: number;
  /** The title of a contact with neither a name nor a phone number. */
  fallbackTitle: string;
};

function getBirthdayDate({ birthday }: DeviceContact, currentYear: number): EventDate | null {
  const { day, month, year } = birthday ?? {};
  if (!day || !month || !Number.isInteger(day) || !isExistingDate(day, month)) return null;
  // Address books mark an unknown year with a placeholder such as 1604.
  const isYearKnown = year && Number.isInteger(year) && year >= MIN_YEAR && year <= currentYear;
  return { day, month, year: isYearKnown ? year : null };
}

/** Returns the contacts that have a valid day and month, sorted by name. */
export function listContactBirthdays(
  contacts: readonly DeviceContact[],
  { currentYear, fallbackTitle }: ListOptions,
): ContactBirthday[] {
  const birthdaysById = new Map<string, ContactBirthday>();
  for (const contact of contacts) {
    const date = getBirthdayDate(contact, currentYear);
    if (!date) continue;
    const phoneText = normalizeText(contact.phone ?? "");
    const name = normalizeText(contact.name) || phoneText || fallbackTitle;
    const title = truncateText(name, MAX_TITLE_LENGTH);
    birthdaysById.set(contact.id, {
      ...date,
      contactId: contact.id,
      title,
      isTitleShortened: title !== name,
      phoneText,
    });
  }
  return [...birthdaysById.values()].sort((left, right) => compareText(left.title, right.title));
}

/** Title and date match too, because an event from a CSV file carries no contact id. */
export function getAddedContactIds(
  birthdays: readonly ContactBirthday[],
  events: readonly CalendarEvent[],
): Set<string> {
  const storedContactIds = new Set(events.map((event) => event.contactId));
  const storedKeys = new Set(events.map(getDuplicateKey));
  const addedBirthdays = birthdays.filter(
    (birthday) =>
      storedContactIds.has(birthday.contactId) || storedKeys.has(getDuplicateKey(birthday)),
  );
  return new Set(addedBirthdays.map((birthday) => birthday.contactId));
}
