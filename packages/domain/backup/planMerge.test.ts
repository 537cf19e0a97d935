import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { userDataArbitrary } from "../../../test/userDataArbitrary";
import type { UserData } from "./backupFile";
import { planMerge } from "./planMerge";

const EMPTY = { events: [], tags: [], wishes: [] };

function mergeData(backup: Partial<UserData>, stored: Partial<UserData>) {
  return planMerge({ ...EMPTY, ...backup }, { ...EMPTY, ...stored }, () => crypto.randomUUID());
}

describe("planMerge", () => {
  test("adds nothing when a backup is merged into its own source", () => {
    fc.assert(
      fc.property(userDataArbitrary, (data) => {
        expect(mergeData(data, data)).toEqual({
          additions: EMPTY,
          skippedCount: data.events.length,
        });
      }),
    );
  });

  test("links an event to the stored tag of the same name", () => {
    const { additions } = mergeData(
      {
        events: [buildEvent({ tagIds: ["old"] })],
        tags: [{ id: "old", name: "FAMILY", color: "#000000" }],
      },
      { tags: [{ id: "stored", name: "Family", color: "#e11d48" }] },
    );

    expect(additions).toMatchObject({ events: [{ tagIds: ["stored"] }], tags: [] });
  });

  test("adds an unknown tag with its colour, even when no event has it", () => {
    const { additions } = mergeData({ tags: [{ id: "old", name: "Club", color: "#0284c7" }] }, {});

    expect(additions.tags).toMatchObject([{ name: "Club", color: "#0284c7" }]);
  });

  test("gives a new id to an event that was renamed since the export", () => {
    const { additions } = mergeData(
      { events: [buildEvent({ id: "mira" })] },
      { events: [buildEvent({ id: "mira", title: "Mira Reed" })] },
    );

    expect(additions.events).toMatchObject([
      { title: "Mira Vale", id: expect.not.stringMatching("mira") },
    ]);
  });

  test("adds a wish whose text is new", () => {
    const wish = { id: "a", occasion: "general", text: "Cheers", builtIn: false } as const;
    const { additions } = mergeData({ wishes: [wish] }, { wishes: [{ ...wish, text: "Hello" }] });

    expect(additions.wishes).toMatchObject([{ text: "Cheers" }]);
  });
});
