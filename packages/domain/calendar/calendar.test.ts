import { expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { getMonthAtIndex, getMonthIndex, listWeeks } from "./calendarMonth";
import { groupEventsByDay, listOccurrencesOnDate } from "./groupEventsByDay";

test.each([
  [1, [1, 2, 3, 4, 5, 6, 7]],
  [0, [1, 2, 3, 4, 5, 6]],
  [6, [1, 2, 3, 4, 5]],
])("with first weekday %i, March 2027 starts with %j", (firstWeekday, expectedDays) => {
  expect(listWeeks({ year: 2027, month: 3 }, firstWeekday)[0]).toEqual(expectedDays);
});

test("a leap February ends on the 29th", () => {
  expect(listWeeks({ year: 2028, month: 2 }, 1).at(-1)).toEqual([28, 29]);
});

test("the month after December is January of the next year", () => {
  expect(getMonthAtIndex(getMonthIndex({ year: 2027, month: 12 }) + 1)).toEqual({
    year: 2028,
    month: 1,
  });
});

test.each([
  [2027, [28]],
  [2028, [29]],
  [1999, []],
])("in %i, an event of 29 February 2000 falls on %j", (year, expectedDays) => {
  const events = [buildEvent({ day: 29, month: 2, year: 2000 })];
  expect([...groupEventsByDay(events, { year, month: 2 }).keys()]).toEqual(expectedDays);
});

test("an occurrence has the age of the year on display", () => {
  const date = { year: 2026, month: 6, day: 10 };
  const occurrences = listOccurrencesOnDate([buildEvent()], date, {
    year: 2027,
    month: 6,
    day: 10,
  });
  expect(occurrences).toMatchObject([{ age: 31, daysLeft: -365 }]);
});
