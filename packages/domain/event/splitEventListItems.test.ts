import fc from "fast-check";
import { expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { buildEventListItems } from "./buildEventListItems";
import { listUpcomingEvents } from "./listUpcomingEvents";
import { buildLeadingItems, buildTrailingItems } from "./splitEventListItems";

const TODAY = { year: 2027, month: 3, day: 14 };

// Few distinct dates, so that cards and sections of several rows are common.
const occurrencesArbitrary = fc
  .array(fc.record({ day: fc.constantFrom(14, 15, 28), month: fc.constantFrom(3, 4) }))
  .map((dates) => dates.map((date, index) => buildEvent({ ...date, id: `event-${index}` })))
  .map((events) => listUpcomingEvents(events, TODAY));
const leadingCountArbitrary = fc.integer({ min: 1, max: 4 });

test("the leading and trailing items together equal the whole list", () => {
  fc.assert(
    fc.property(occurrencesArbitrary, leadingCountArbitrary, (occurrences, leadingCount) => {
      const nearestEventId = occurrences[0]?.event.id;
      expect([
        ...buildLeadingItems(occurrences, nearestEventId, leadingCount),
        ...buildTrailingItems(occurrences, nearestEventId, leadingCount),
      ]).toEqual(buildEventListItems(occurrences, nearestEventId));
    }),
  );
});

test("the leading items hold the first leadingCount occurrences", () => {
  fc.assert(
    fc.property(occurrencesArbitrary, leadingCountArbitrary, (occurrences, leadingCount) => {
      const items = buildLeadingItems(occurrences, undefined, leadingCount);
      expect(items.flatMap((item) => item.occurrence ?? [])).toEqual(
        occurrences.slice(0, leadingCount),
      );
    }),
  );
});
