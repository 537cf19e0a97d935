import { getCalendars } from "expo-localization";
import { expect, test, vi } from "vitest";

import { createClock } from "./createClock";

vi.mock("expo-localization", () => ({ getCalendars: vi.fn() }));

test("the time zone follows the device while the app runs", () => {
  const clock = createClock();
  getCalendars.mockReturnValueOnce([{ timeZone: "Europe/Berlin" }]);
  getCalendars.mockReturnValueOnce([{ timeZone: "America/Los_Angeles" }]);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    "Europe/Berlin",
    "America/Los_Angeles",
  ]);
});
