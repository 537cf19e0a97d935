import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { eventArbitrary, todayArbitrary } from "../../../test/dateArbitraries";
import { buildEventListItems } from "./buildEventListItems";
import { getNextOccurrence } from "./getNextOccurrence";
import { listUpcomingEvents } from "./listUpcomingEvents";

const TODAY = { year: 2027, month: 3, day: 14 };

describe("listUpcomingEvents", () => {
  test("gives each event its next occurrence, soonest first", () => {
    fc.assert(
      fc.property(fc.array(eventArbitrary), todayArbitrary, (events, today) => {
        const occurrences = listUpcomingEvents(events, today);
        const expected = events.map((event) => ({ event, ...getNextOccurrence(event, today) }));
        expect(occurrences).toEqual(expect.arrayContaining(expected));
        expect(occurrences.map(({ daysLeft }) => daysLeft)).toEqual(
          expected.map(({ daysLeft }) => daysLeft).sort((left, right) => left - right),
        );
      }),
    );
  });

  test("orders one day by title, merging 28 and 29 February in a common year", () => {
    const events = [
      buildEvent({ title: "Zoë", day: 28, month: 2 }),
      buildEvent({ title: "Émile", day: 29, month: 2 }),
      buildEvent({ title: "anna", day: 28, month: 2 }),
    ];
    const occurrences = listUpcomingEvents(events, { year: 2027, month: 1, day: 1 });
    expect(occurrences.map(({ event }) => event.title)).toEqual(["anna", "Émile", "Zoë"]);
  });
});

describe("buildEventListItems", () => {
  function listOccurrences(...dates) {
    return listUpcomingEvents(
      dates.map(([day, month]) => buildEvent({ day, month })),
      TODAY,
    );
  }

  function listItemLabels(occurrences, nearestEventId = occurrences[0].event.id) {
    return buildEventListItems(occurrences, nearestEventId).map((item) => {
      if (item.type !== "header") return item.type;
      return item.month ? `${item.month.year}-${item.month.month}` : "next 7 days";
    });
  }

  test("shows today's events as cards, then the next 7 days, then months", () => {
    const occurrences = listOccurrences([14, 3], [14, 3], [21, 3], [22, 3], [13, 3]);
    expect(listItemLabels(occurrences)).toEqual([
      "card",
      "card",
      "next 7 days",
      "row",
      "2027-3",
      "row",
      "2028-3",
      "row",
    ]);
  });

  test("shows the nearest event as a card when nothing is today", () => {
    expect(listItemLabels(listOccurrences([1, 4], [2, 4]))).toEqual(["card", "2027-4", "row"]);
  });

  test("does not promote a search result to the card", () => {
    expect(listItemLabels(listOccurrences([2, 4]), "hidden-event")).toEqual(["2027-4", "row"]);
  });

  test("marks the first and last row of a section", () => {
    const items = buildEventListItems(listOccurrences([1, 4], [2, 4], [1, 5]), undefined);
    const edges = items
      .filter(({ type }) => type === "row")
      .map((row) => [row.isFirst, row.isLast]);
    expect(edges).toEqual([
      [true, false],
      [false, true],
      [true, true],
    ]);
  });
});
