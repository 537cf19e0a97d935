import fc from "fast-check";
import { expect, test } from "vitest";

import {
  eventArbitrary,
  getUtcTimestamp,
  listOccurrenceTimestamps,
  todayArbitrary,
} from "../../../test/dateArbitraries";
import { parseIsoDate } from "../date/calendarDate";
import { getCurrentAge, getNextOccurrence } from "./getNextOccurrence";

const BIRTHDAY = { day: 10, month: 6, year: 1995 };
const LEAP_DAY = { day: 29, month: 2, year: 2000 };

test.each([
  ["on the day", BIRTHDAY, "2027-06-10", "2027-06-10", 0, 32],
  ["on the day after", BIRTHDAY, "2027-06-11", "2028-06-10", 365, 33],
  ["for 29 February in a common year", LEAP_DAY, "2027-02-20", "2027-02-28", 8, 27],
  ["for 29 February in a leap year", LEAP_DAY, "2028-02-28", "2028-02-29", 1, 28],
  ["for 29 February after a common year's 28th", LEAP_DAY, "2027-03-01", "2028-02-29", 365, 28],
  ["without a year", { ...BIRTHDAY, year: null }, "2027-06-09", "2027-06-10", 1, null],
  ["in the event's own year", { ...BIRTHDAY, year: 2027 }, "2027-06-09", "2027-06-10", 1, null],
])("returns the occurrence %s", (_name, event, today, date, daysLeft, age) => {
  expect(getNextOccurrence(event, parseIsoDate(today))).toEqual({
    date: parseIsoDate(date),
    daysLeft,
    age,
  });
});

test.each([
  ["2027-06-09", 31],
  ["2027-06-10", 32],
  ["2027-06-11", 32],
])("the current age on %s is %i", (today, expectedAge) => {
  expect(getCurrentAge(BIRTHDAY, parseIsoDate(today))).toBe(expectedAge);
});

test("the date and days left match a day-by-day search", () => {
  fc.assert(
    fc.property(eventArbitrary, todayArbitrary, (event, today) => {
      const [expectedTimestamp] = listOccurrenceTimestamps(event, today, 1);
      const { date, daysLeft } = getNextOccurrence(event, today);
      expect(getUtcTimestamp(date)).toBe(expectedTimestamp);
      expect(daysLeft).toBe((expectedTimestamp - getUtcTimestamp(today)) / 86_400_000);
    }),
    { numRuns: 500 },
  );
});

test("the age is the occurrence's year minus the event's year", () => {
  fc.assert(
    fc.property(eventArbitrary, todayArbitrary, (event, today) => {
      const [timestamp] = listOccurrenceTimestamps(event, today, 1);
      const yearCount = event.year === null ? 0 : new Date(timestamp).getUTCFullYear() - event.year;
      expect(getNextOccurrence(event, today).age).toBe(yearCount || null);
    }),
  );
});
