import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { getOverwriteRisk } from "./getOverwriteRisk";

const exportedAt = "2027-03-14T09:00:00.000Z";
const existing = {
  status: "parsed",
  backup: { exportedAt, events: [buildEvent(), buildEvent()], tags: [], wishes: [] },
} as const;

describe("getOverwriteRisk", () => {
  test("finds none in this phone's last backup", () => {
    expect(getOverwriteRisk(existing, { lastBackupAt: exportedAt, eventCount: 2 })).toBeNull();
  });

  test.each([null, "2027-03-15T09:00:00.000Z"])(
    "finds another source when lastBackupAt is %s",
    (lastBackupAt) => {
      expect(getOverwriteRisk(existing, { lastBackupAt, eventCount: 9 })?.type).toBe("otherSource");
    },
  );

  test("finds that the backup holds more events than the phone", () => {
    expect(getOverwriteRisk(existing, { lastBackupAt: exportedAt, eventCount: 1 })?.type).toBe(
      "moreEvents",
    );
  });

  test("finds an unreadable backup", () => {
    const risk = getOverwriteRisk(
      { status: "rejected", reason: "damaged" },
      { lastBackupAt: exportedAt, eventCount: 2 },
    );

    expect(risk).toEqual({ type: "unreadable" });
  });
});
