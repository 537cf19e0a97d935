import { expect, test } from "vitest";

import { buildEvent } from "../../../../test/buildEvent";
import { createWidgetPayload } from "./createWidgetPayload";

test("details name the date and the age reached on it", () => {
  const events = [
    buildEvent({ day: 14, month: 3, year: 1990 }),
    buildEvent({ day: 20, month: 3, year: 1990, kind: "anniversary" }),
    buildEvent({ day: 11, month: 4, year: null }),
  ];
  const { occurrences } = createWidgetPayload(events, { year: 2027, month: 3, day: 14 });
  expect(occurrences.slice(0, 4).map(({ details }) => details)).toEqual([
    "14 March · turns 37",
    "20 March · 37 years",
    "11 April",
    "14 March · turns 38",
  ]);
});
