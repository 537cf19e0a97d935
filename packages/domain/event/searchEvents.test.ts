import { expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { listUpcomingEvents } from "./listUpcomingEvents";
import { buildSearchIndex, searchEvents } from "./searchEvents";

const TAGS = [{ id: "family", name: "Family", color: "#e11d48" }];
const EVENTS = [
  buildEvent({ title: "Mum", tagIds: ["family"] }),
  buildEvent({ title: "Zoë Weiß", note: "Loves 100% cocoa" }),
  buildEvent({ title: "Иван Петров" }),
  buildEvent({ title: "Søren Jo’el" }),
  buildEvent({ title: "Οδυσσέας" }),
  buildEvent({ title: "サクラ" }),
  buildEvent({ title: "İpek" }),
];

test.each([
  ["a tag name", "fam", ["Mum"]],
  ["a note", "COCOA", ["Zoë Weiß"]],
  ["without accents", "zoe weiss", ["Zoë Weiß"]],
  ["words in any order", "weiß zoë", ["Zoë Weiß"]],
  ["Cyrillic in another case", "ПЕТР", ["Иван Петров"]],
  ["Greek without its accent", "οδυσσεας", ["Οδυσσέας"]],
  ["a letter that does not decompose", "soren", ["Søren Jo’el"]],
  ["a straight apostrophe", "jo'el", ["Søren Jo’el"]],
  ["half-width kana", "ｻｸﾗ", ["サクラ"]],
  ["a dotted capital I", "ipek", ["İpek"]],
  ["a percent sign literally", "%", ["Zoë Weiß"]],
  ["a regular expression literally", ".*", []],
])("searches %s", (_name, query, expectedTitles) => {
  const index = buildSearchIndex(
    listUpcomingEvents(EVENTS, { year: 2027, month: 1, day: 1 }),
    TAGS,
  );
  expect(searchEvents(index, query).map(({ event }) => event.title)).toEqual(expectedTitles);
});

test("a limit keeps the first matches", () => {
  const index = buildSearchIndex(
    listUpcomingEvents(EVENTS, { year: 2027, month: 1, day: 1 }),
    TAGS,
  );
  expect(searchEvents(index, "e", 2)).toEqual(searchEvents(index, "e").slice(0, 2));
});
