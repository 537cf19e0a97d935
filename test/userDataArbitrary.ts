import fc from "fast-check";

import { EVENT_KINDS, REMINDER_OFFSETS } from "@candleday/domain/event/event";
import { isExistingDate } from "@candleday/domain/event/eventSchema";
import { TAG_COLORS } from "@candleday/domain/tag/tag";
import { foldCase, normalizeText } from "@candleday/domain/text/text";
import { WISH_OCCASIONS } from "@candleday/domain/wish/wish";

const SYNTAX_FRAGMENTS = [
  '"',
  "'",
  ",",
  ', "',
  ";",
  "\t",
  "\n",
  " ",
  "=",
  "+",
  "-",
  "@",
  "|",
  "\\",
  ":::",
  "* ",
  "n/a",
  '="a"',
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(...SYNTAX_FRAGMENTS),
  fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  fc.constantFrom("a", "ß", "я", "日", "ع", "🎂"),
);
const textArbitrary = fc.string({ unit: fragmentArbitrary, maxLength: 10 }).map(normalizeText);
const nonEmptyTextArbitrary = textArbitrary.filter((value) => value !== "");
const timestampArbitrary = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2027-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());

const tagsArbitrary = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    name: nonEmptyTextArbitrary.filter((name) => !name.includes("|")),
    color: fc.constantFrom(...Object.values(TAG_COLORS)),
  }),
  { selector: (tag) => foldCase(tag.name), maxLength: 4 },
);

const wishArbitrary = fc.record({
  id: fc.uuid(),
  occasion: fc.constantFrom(...WISH_OCCASIONS),
  text: nonEmptyTextArbitrary,
  builtIn: fc.constant(false),
});

function createEventArbitrary(tagIds: string[]) {
  return fc
    .record({
      id: fc.uuid(),
      title: nonEmptyTextArbitrary,
      kind: fc.constantFrom(...EVENT_KINDS),
      day: fc.integer({ min: 1, max: 31 }),
      month: fc.integer({ min: 1, max: 12 }),
      year: fc.option(fc.integer({ min: 1900, max: 2027 })),
      note: textArbitrary,
      phone: fc.constantFrom(
        null,
        "+79001234567",
        "+447700900123",
        "+390212345678",
        "+12025550143",
      ),
      reminderOffsets: fc.subarray([...REMINDER_OFFSETS]),
      reminderTime: fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
      customNotificationText: fc.option(nonEmptyTextArbitrary),
      tagIds: fc.shuffledSubarray(tagIds),
      contactId: fc.option(fc.uuid()),
      createdAt: timestampArbitrary,
      updatedAt: timestampArbitrary,
    })
    .filter(({ day, month }) => isExistingDate(day, month));
}

function createRecordsArbitrary<T extends { id: string }>(record: fc.Arbitrary<T>) {
  return fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 5 });
}

/** Valid events, tags and wishes whose text is rich in CSV, JSON and formula syntax. */
export const userDataArbitrary = tagsArbitrary
  .filter((values) => new Set(values.map(({ id }) => id)).size === values.length)
  .chain((values) =>
    fc.record({
      tags: fc.constant(values),
      events: createRecordsArbitrary(createEventArbitrary(values.map(({ id }) => id))),
      wishes: createRecordsArbitrary(wishArbitrary),
    }),
  );

/** Replaces, inserts and deletes bytes of `bytes`, and may truncate the result. */
export function createMutationArbitrary(bytes: Uint8Array) {
  const editArbitrary = fc.record({
    index: fc.nat(bytes.length),
    deleteCount: fc.nat(6),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fragmentArbitrary.map((value) => new TextEncoder().encode(value)),
    ),
  });
  return fc
    .tuple(
      fc.array(editArbitrary, { minLength: 1, maxLength: 4 }),
      fc.option(fc.nat(bytes.length), { freq: 2 }),
    )
    .map(([edits, length]) => {
      const result = [...bytes];
      for (const { index, deleteCount, inserted } of edits)
        result.splice(index, deleteCount, ...inserted);
      return Uint8Array.from(result.slice(0, length ?? undefined));
    });
}
