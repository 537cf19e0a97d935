import fc from "fast-check";
import { expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { listWidgetRows } from "../../../test/fakes/listWidgetRows";
import { addDays, formatIsoDate, parseIsoDate } from "../date/calendarDate";
import { listUpcomingEvents } from "../event/listUpcomingEvents";
import { buildWidgetPayload } from "./buildWidgetPayload";

function buildPayload(events, today) {
  return buildWidgetPayload(events, parseIsoDate(today), ({ age }) => `age ${age}`);
}

function listDates(payload) {
  return payload.occurrences.map(({ date }) => formatIsoDate(date));
}

test("no events give no occurrences", () => {
  expect(buildPayload([], "2027-06-09")).toEqual({ occurrences: [] });
});

test("an occurrence has an explicit date, ready-made text and a link to its event", () => {
  const event = buildEvent({ id: "e1", title: "Mira Vale", day: 10, month: 6, year: 1995 });
  expect(buildPayload([event], "2027-06-09").occurrences[0]).toEqual({
    date: { year: 2027, month: 6, day: 10 },
    kind: "birthday",
    title: "Mira Vale",
    details: "age 32",
    url: "candleday://event/e1",
  });
});

test("the payload covers 400 days and three more occurrences", () => {
  expect(listDates(buildPayload([buildEvent({ day: 10, month: 6 })], "2027-06-10"))).toEqual([
    "2027-06-10",
    "2028-06-10",
    "2029-06-10",
    "2030-06-10",
    "2031-06-10",
  ]);
});

test("29 February is the 28th in common years only", () => {
  const payload = buildPayload([buildEvent({ day: 29, month: 2 })], "2027-02-20");
  expect(listDates(payload).slice(0, 3)).toEqual(["2027-02-28", "2028-02-29", "2029-02-28"]);
});

test("a day holds its first three titles, also when 28 and 29 February coincide", () => {
  const events = ["E", "D", "C", "B", "A"].map((title, index) =>
    buildEvent({ title, day: 28 + (index % 2), month: 2 }),
  );
  const { occurrences } = buildPayload(events, "2027-02-20");
  const titles = occurrences.filter(({ date }) => date.year === 2027).map(({ title }) => title);
  expect(titles).toEqual(["A", "B", "C"]);
});

test.each([
  ["2027-06-10", { title: "First", daysLeft: 0 }],
  ["2027-06-11", { title: "Second", daysLeft: 1 }],
])("a payload written on 9 June is right on %s", (today, expected) => {
  const events = [
    buildEvent({ title: "First", day: 10, month: 6 }),
    buildEvent({ title: "Second", day: 12, month: 6 }),
  ];
  const [firstRow] = listWidgetRows(buildPayload(events, "2027-06-09"), parseIsoDate(today));
  expect(firstRow).toMatchObject(expected);
});

test("with the app closed for 400 days, the widget shows the first rows of the Events list", () => {
  const dayOfLeapYear = fc.oneof(fc.nat(365), fc.integer({ min: 58, max: 60 }));
  fc.assert(
    fc.property(
      fc.array(dayOfLeapYear, { maxLength: 40, size: "max" }),
      fc.nat(1500),
      fc.oneof(fc.nat(400), fc.constant(400)),
      (dayIndexes, startOffset, closedDayCount) => {
        const events = dayIndexes.map((dayIndex, index) =>
          buildEvent({
            ...addDays({ year: 2000, month: 1, day: 1 }, dayIndex),
            title: `Event ${index}`,
          }),
        );
        const lastOpened = addDays({ year: 2027, month: 1, day: 1 }, startOffset);
        const today = addDays(lastOpened, closedDayCount);
        const expected = listUpcomingEvents(events, today)
          .slice(0, 3)
          .map(({ event, daysLeft, age }) => ({
            title: event.title,
            daysLeft,
            details: `age ${age}`,
          }));

        const payload = buildPayload(events, formatIsoDate(lastOpened));
        expect(listWidgetRows(payload, today)).toMatchObject(expected);
      },
    ),
    { numRuns: 300 },
  );
});
