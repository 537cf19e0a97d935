import fc from "fast-check";
import { expect, test } from "vitest";

import { createEventUrl, parseEventUrl } from "./eventLink";

test("an event URL is the scheme, the event host and the id", () => {
  expect(createEventUrl("3f2c-91")).toBe("candleday://event/3f2c-91");
});

test("any id survives the round trip", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (eventId) => {
      expect(parseEventUrl(createEventUrl(eventId))).toBe(eventId);
    }),
  );
});

test.each([
  "candleday://event/abc/",
  "candleday://event/abc?source=widget",
  "candleday://event/abc#top",
  "candleday:///event/abc",
  "CANDLEDAY://Event/abc",
])("%s names the event abc", (url) => {
  expect(parseEventUrl(url)).toBe("abc");
});

test.each([
  "candleday://event",
  "candleday://event/",
  "candleday://event?id=abc",
  "candleday://event/%E0%A4%A",
])("%s is an event link that names no event", (url) => {
  expect(parseEventUrl(url)).toBe("");
});

test("extra path segments stay in the id, so the link matches no event", () => {
  expect(parseEventUrl("candleday://event/abc/delete")).toBe("abc/delete");
});

test.each(["", "candleday://", "candleday://events/abc", "https://example.com/event/abc"])(
  "%j is not an event link",
  (url) => {
    expect(parseEventUrl(url)).toBeNull();
  },
);
