import fc from "fast-check";
import { expect, test } from "vitest";

import { getLocalDateTime } from "./getLocalDateTime";
import { getTimestamp } from "./getTimestamp";
import { formatIsoDateTime, parseIsoDateTime } from "./localDateTime";

test.each([
  ["2027-12-09T02:00Z", "America/New_York", "2027-12-08T21:00"],
  ["2027-01-01T00:00Z", "UTC", "2027-01-01T00:00"],
  ["2027-12-31T10:00Z", "Pacific/Kiritimati", "2028-01-01T00:00"],
])("%s in %s is %s", (instant, timeZone, expected) => {
  expect(formatIsoDateTime(getLocalDateTime(Date.parse(instant), timeZone))).toBe(expected);
});

test.each([
  ["before DST ends", "2027-10-30T09:00", "Europe/Rome", "2027-10-30T07:00Z"],
  ["after DST ends", "2027-10-31T09:00", "Europe/Rome", "2027-10-31T08:00Z"],
  ["that DST repeats", "2027-10-31T02:30", "Europe/Rome", "2027-10-31T00:30Z"],
  ["that DST skips at midnight", "2027-09-05T00:00", "America/Santiago", "2027-09-05T04:00Z"],
])("resolves a time %s", (_name, dateTime, timeZone, expected) => {
  expect(getTimestamp(parseIsoDateTime(dateTime), timeZone)).toBe(Date.parse(expected));
});

test("an existing wall-clock time survives a round trip", () => {
  const minuteArbitrary = fc.integer({ min: 29_000_000, max: 32_000_000 });
  const zoneArbitrary = fc.constantFrom(
    "America/Santiago",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
  );
  fc.assert(
    fc.property(minuteArbitrary, zoneArbitrary, (epochMinute, timeZone) => {
      const dateTime = getLocalDateTime(epochMinute * 60_000, timeZone);
      expect(getLocalDateTime(getTimestamp(dateTime, timeZone), timeZone)).toEqual(dateTime);
    }),
  );
});

test("a fixed-offset zone id uses the device's default zone", () => {
  const date = new Date("2027-03-14T12:00Z");
  expect(getLocalDateTime(date.getTime(), "GMT+08:00").hour).toBe(date.getHours());
});
