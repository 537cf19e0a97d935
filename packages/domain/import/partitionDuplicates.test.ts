import { describe, expect, test } from "vitest";

import { buildDraft, buildEvent } from "../../../test/buildEvent";
import { partitionDuplicates } from "./partitionDuplicates";

describe("partitionDuplicates", () => {
  test("matches a stored event by title in any case, day and month", () => {
    const draft = buildDraft({ title: "ЗОЯ", year: 1980, note: "Other" });

    expect(partitionDuplicates([draft], [buildEvent({ title: "Зоя" })])).toEqual({
      newDrafts: [],
      duplicates: [draft],
    });
  });

  test("keeps a namesake with another date", () => {
    expect(partitionDuplicates([buildDraft({ day: 11 })], [buildEvent()]).newDrafts).toHaveLength(
      1,
    );
  });

  test("drops a repeat of an earlier draft", () => {
    expect(partitionDuplicates([buildDraft(), buildDraft()], []).duplicates).toHaveLength(1);
  });

  test.each([
    { kind: "other" },
    { year: null },
    { tagNames: ["Work"] },
    { note: "Twin" },
    { phone: "+79001234567" },
    { reminderOffsets: [] },
    { reminderTime: "10:00" },
    { customNotificationText: "Call" },
  ])("keeps two drafts with one title and date that differ in %j", (overrides) => {
    expect(partitionDuplicates([buildDraft(), buildDraft(overrides)], []).newDrafts).toHaveLength(
      2,
    );
  });
});
