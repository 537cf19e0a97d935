import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { createMutationArbitrary, userDataArbitrary } from "../../../test/userDataArbitrary";
import { MAX_EVENT_COUNT } from "../event/event";
import { formatBackup } from "./backupFile";
import { parseBackup } from "./parseBackup";

const EXPORTED_AT = "2027-03-14T09:00:00.000Z";
const JSON_TEXT = formatBackup({
  exportedAt: EXPORTED_AT,
  events: [buildEvent({ id: "mira", tagIds: ["family"], year: 2027 })],
  tags: [{ id: "family", name: "Family", color: "#e11d48" }],
  wishes: [
    { id: "own", occasion: "general", text: "Cheers", builtIn: false },
    { id: "bundled", occasion: "general", text: "Hello", builtIn: true },
  ],
});
const FILE = JSON.parse(JSON_TEXT);

function parseChangedFile(changes: object) {
  return parseBackup(JSON.stringify({ ...FILE, ...changes }), 2027);
}

describe("formatBackup", () => {
  test("stores tags as links, not inside events", () => {
    expect(FILE.eventTags).toEqual([{ eventId: "mira", tagId: "family" }]);
    expect(FILE.events[0]).not.toHaveProperty("tagIds");
  });

  test("omits built-in wishes", () => {
    expect(FILE.wishes).toMatchObject([{ id: "own" }]);
  });
});

describe("parseBackup", () => {
  test("returns every field of any valid data, with the order of tags", () => {
    fc.assert(
      fc.property(userDataArbitrary, (data) => {
        const backup = { ...data, exportedAt: EXPORTED_AT };

        expect(parseBackup(formatBackup(backup), 2027)).toEqual({ status: "parsed", backup });
      }),
      { numRuns: 300 },
    );
  });

  test("accepts the year of the export on a phone whose clock is behind", () => {
    expect(parseBackup(JSON_TEXT, 2026).status).toBe("parsed");
  });

  test.each(["", "null", "[]", "{}", JSON_TEXT.slice(0, -1)])(
    "rejects text that is no backup: case %#",
    (json) => {
      expect(parseBackup(json, 2027)).toEqual({ status: "rejected", reason: "damaged" });
    },
  );

  test.each([
    ["an impossible date", { events: [{ ...FILE.events[0], day: 31 }] }],
    ["an invalid timestamp", { exportedAt: "yesterday" }],
    ["a missing list", { wishes: undefined }],
    ["a repeated event id", { events: [...FILE.events, ...FILE.events] }],
    ["a repeated wish id", { wishes: [...FILE.wishes, ...FILE.wishes] }],
    ["a repeated link", { eventTags: [...FILE.eventTags, ...FILE.eventTags] }],
    [
      "tag names that differ only in case",
      { tags: [...FILE.tags, { id: "b", name: "FAMILY", color: "#000000" }] },
    ],
    ["an invalid colour", { tags: [{ ...FILE.tags[0], color: "red" }] }],
    ["a link to a missing tag", { tags: [] }],
    ["a link to a missing event", { events: [] }],
  ])("rejects a file with %s", (_, changes) => {
    expect(parseChangedFile(changes)).toEqual({ status: "rejected", reason: "damaged" });
  });

  test("rejects a newer version whatever its shape", () => {
    expect(parseBackup('{"version":2}', 2027)).toEqual({
      status: "rejected",
      reason: "newerVersion",
    });
  });

  test("rejects more events than the app stores", () => {
    const events = Array(MAX_EVENT_COUNT + 1).fill(FILE.events[0]);

    expect(parseChangedFile({ events })).toEqual({ status: "rejected", reason: "tooManyEvents" });
  });

  test("returns a result for any mutation of a valid file", () => {
    fc.assert(
      fc.property(createMutationArbitrary(new TextEncoder().encode(JSON_TEXT)), (bytes) => {
        expect(["parsed", "rejected"]).toContain(
          parseBackup(new TextDecoder().decode(bytes), 2027).status,
        );
      }),
      { numRuns: 1000 },
    );
  });
});
