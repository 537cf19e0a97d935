import type { CalendarDate } from "@candleday/domain/date/calendarDate";
import { EVENT_KINDS, type EventDraft, REMINDER_OFFSETS } from "@candleday/domain/event/event";
import { hashText } from "@candleday/domain/text/hashText";

import { buildSampleDraft } from "./buildSampleDraft";

const FIRST_NAMES =
  "Ada Björn Chloé Dmitri Esra Femi Grace Hana Ивана José Kenji Léa Mateo Noor Oskar Priya 美咲 Rosa Sven Zoë".split(
    " ",
  );
const LAST_NAMES =
  "Abara Brandt Castro Dubois Eriksen Frost García Haddad Ito Jensen Kowalski Marsh Novak Okafor Петрова Quill Reed Shah Vale".split(
    " ",
  );
const TAG_NAMES = ["Family", "Friends", "Work", "Close", "School", "Neighbours"];
const NOTES = ["", "", "Loves tulips", "Chess, strong coffee and anything with a map in it."];

/** Generates `count` varied drafts with unique titles. The same `seed` gives the same drafts. */
export function generateDrafts(count: number, today: CalendarDate, seed = 0): EventDraft[] {
  return Array.from({ length: count }, (_, index) => {
    // The high bits of the hash are the well-mixed ones.
    const getInteger = (field: string, bound: number): number =>
      (hashText(`${index}/${seed}/${field}`) >>> 8) % bound;
    const pickItem = <Item>(field: string, items: readonly Item[]): Item =>
      items[getInteger(field, items.length)] as Item;

    const sample = {
      title: `${pickItem("first", FIRST_NAMES)} ${pickItem("last", LAST_NAMES)} ${index + 1}`,
      daysLeft: getInteger("date", 365),
      kind: pickItem("kind", ["birthday", "birthday", "birthday", ...EVENT_KINDS] as const),
      year: getInteger("hasYear", 4) === 0 ? null : 1940 + getInteger("year", 80),
      note: pickItem("note", NOTES),
      phone: `+4477009${String(getInteger("phone", 1000)).padStart(5, "0")}`,
      reminderOffsets: REMINDER_OFFSETS.filter((offset) => getInteger(`${offset}offset`, 2) === 0),
      reminderTime: pickItem("time", ["07:30", "09:00", "09:00", "18:15"]),
      tagNames: TAG_NAMES.filter((name) => getInteger(name, 5) === 0),
    };
    return buildSampleDraft(sample, today);
  });
}
