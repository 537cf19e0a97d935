import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import {
  eventArbitrary,
  getUtcTimestamp,
  listOccurrenceTimestamps,
  nowArbitrary,
} from "../../../test/dateArbitraries";
import { formatIsoDateTime, parseIsoDateTime, parseIsoTime } from "../date/localDateTime";
import { planReminders } from "./planReminders";
import { planReschedulePrompts } from "./planReschedulePrompts";

function listFireTimes(fields, now) {
  const { reminders } = planReminders([buildEvent(fields)], parseIsoDateTime(now));
  return reminders.map(({ fireAt }) => formatIsoDateTime(fireAt));
}

test("plans one reminder per offset, soonest first", () => {
  expect(listFireTimes({}, "2027-03-14T08:00")).toEqual(["2027-06-09T09:00", "2027-06-10T09:00"]);
});

test("omits a reminder that has passed while another remains", () => {
  expect(listFireTimes({}, "2027-06-09T09:00")).toEqual(["2027-06-10T09:00"]);
});

test("moves to next year once this year's reminders have all passed", () => {
  expect(listFireTimes({ reminderOffsets: [7] }, "2027-06-05T08:00")).toEqual(["2028-06-03T09:00"]);
});

test("counts offsets from 28 February for a leap day in a common year", () => {
  const fireTimes = listFireTimes(
    { day: 29, month: 2, reminderOffsets: [0, 7] },
    "2027-02-20T08:00",
  );
  expect(fireTimes).toEqual(["2027-02-21T09:00", "2027-02-28T09:00"]);
});

test("plans a reminder in the year before its occurrence", () => {
  const fireTimes = listFireTimes({ day: 3, month: 1, reminderOffsets: [14] }, "2027-12-01T08:00");
  expect(fireTimes).toEqual(["2027-12-20T09:00"]);
});

test("plans nothing for an event without offsets", () => {
  const plan = planReminders(
    [buildEvent({ reminderOffsets: [] })],
    parseIsoDateTime("2027-01-01T08:00"),
  );
  expect(plan).toEqual({ reminders: [], queuedCount: 0, firstUnscheduledAt: null });
});

describe("compared with an exhaustive search", () => {
  const eventsArbitrary = fc.uniqueArray(eventArbitrary, {
    selector: ({ id }) => id,
    maxLength: 50,
    size: "max",
  });
  const sortNumbers = (numbers) => numbers.sort((left, right) => left - right);

  /** Returns the future reminder times of each occurrence that has any. */
  function listFutureReminders(event, now) {
    const { hour, minute } = parseIsoTime(event.reminderTime);
    return listOccurrenceTimestamps(event, now, 3)
      .map((midnight) =>
        event.reminderOffsets
          .map((offset) => midnight + ((hour - offset * 24) * 60 + minute) * 60_000)
          .filter((timestamp) => timestamp > getUtcTimestamp(now)),
      )
      .filter((timestamps) => timestamps.length > 0);
  }

  test("the plan holds the nearest 60 reminders and counts the rest", () => {
    fc.assert(
      fc.property(eventsArbitrary, nowArbitrary, (events, now) => {
        const expected = sortNumbers(
          events.flatMap((event) => listFutureReminders(event, now)[0] ?? []),
        );
        const { reminders, queuedCount } = planReminders(events, now);
        expect(reminders.map(({ fireAt }) => getUtcTimestamp(fireAt))).toEqual(
          expected.slice(0, 60),
        );
        expect(queuedCount).toBe(Math.max(0, expected.length - 60));
      }),
    );
  });

  test("firstUnscheduledAt is the earliest reminder outside the plan, in any year", () => {
    fc.assert(
      fc.property(eventsArbitrary, nowArbitrary, (events, now) => {
        const { reminders, firstUnscheduledAt } = planReminders(events, now);
        const plannedKeys = reminders.map(
          ({ eventId, fireAt }) => `${eventId}/${getUtcTimestamp(fireAt)}`,
        );
        const unscheduled = events.flatMap((event) =>
          listFutureReminders(event, now)
            .flat()
            .filter((timestamp) => !plannedKeys.includes(`${event.id}/${timestamp}`)),
        );
        expect(firstUnscheduledAt && getUtcTimestamp(firstUnscheduledAt)).toBe(
          sortNumbers(unscheduled)[0] ?? null,
        );
      }),
    );
  });

  test("the plan does not depend on the order of the events", () => {
    fc.assert(
      fc.property(eventsArbitrary, nowArbitrary, (events, now) => {
        expect(planReminders([...events].reverse(), now)).toEqual(planReminders(events, now));
      }),
    );
  });
});

test.each([
  ["2027-05-01T08:00", ["2027-06-03T00:30", "2027-06-09T23:30"]],
  ["2027-06-05T08:00", ["2027-06-09T23:30"]],
  ["2027-06-09T23:30", []],
])("at %s the reschedule prompts are %j", (now, expectedTimes) => {
  const prompts = planReschedulePrompts(
    parseIsoDateTime("2027-06-10T00:30"),
    parseIsoDateTime(now),
  );
  expect(prompts.map(formatIsoDateTime)).toEqual(expectedTimes);
});
