import { expect, test } from "vitest";

import { formatAge, formatDaysLeft, formatTime } from "./format";
import { t } from "./translate";

test.each([
  ["00:05", false, "12:05 AM"],
  ["12:00", false, "12:00 PM"],
  ["18:30", false, "6:30 PM"],
  ["09:00", true, "09:00"],
])("%s with uses24HourClock %s reads %s", (time, uses24HourClock, expected) => {
  expect(formatTime(time, uses24HourClock)).toBe(expected);
});

test.each([
  [0, "Today"],
  [1, "in 1 day"],
  [2, "in 2 days"],
  [-1, "1 day ago"],
])("%i days left reads %s", (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});

test.each([
  ["birthday", 34, 3, "turns 34"],
  ["birthday", 34, 0, "turns 34 today"],
  ["birthday", 34, -3, "turned 34"],
  ["anniversary", 1, 3, "1 year"],
  ["other", 10, 3, "10 years"],
  ["birthday", null, 3, null],
])("a %s of age %s with %i days left reads %s", (kind, age, daysLeft, expected) => {
  expect(formatAge(kind, age, daysLeft)).toBe(expected);
});

test("a user's text is inserted unchanged", () => {
  const title = "$& {{title}} $t(appName) <b> 100%";
  expect(t("events:greetEvent", { title })).toBe(`Send greeting to ${title}`);
});
