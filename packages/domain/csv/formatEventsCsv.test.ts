import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import { CSV_HEADER, parseCsvLines } from "../../../test/parseCsvText";
import { userDataArbitrary } from "../../../test/userDataArbitrary";
import { formatEventsCsv } from "./formatEventsCsv";

describe("formatEventsCsv", () => {
  test("writes a byte order mark, the header and CRLF line ends", () => {
    const tags = [
      { id: "close", name: "Close", color: "#e11d48" },
      { id: "family", name: "Family", color: "#e11d48" },
    ];
    const event = buildEvent({
      tagIds: ["family", "close"],
      note: "Tulips",
      phone: "+79001234567",
    });

    expect(formatEventsCsv([event], tags)).toBe(
      `\uFEFF${CSV_HEADER}\r\nMira Vale,birthday,10,6,1995,Family|Close,Tulips,+79001234567,0|1,09:00,\r\n`,
    );
  });

  test.each(["=1+1", "+1", "-1", "@home", "'=1"])("prefixes an apostrophe to %s", (text) => {
    const event = buildEvent({
      title: text,
      note: text,
      customNotificationText: text,
      tagIds: ["a"],
    });
    const csv = formatEventsCsv([event], [{ id: "a", name: text, color: "#e11d48" }]);

    expect(csv.split("\r\n")[1]).toBe(
      `'${text},birthday,10,6,1995,'${text},'${text},,0|1,09:00,'${text}`,
    );
  });

  test.each(["Jo’el van der Lune", "R2 Bex", "'t Hooft"])(
    "writes the name %s unchanged",
    (title) => {
      expect(formatEventsCsv([buildEvent({ title })], [])).toContain(`\r\n${title},`);
    },
  );

  test("keeps every field of any valid events through an import", () => {
    fc.assert(
      fc.property(userDataArbitrary, ({ events, tags }) => {
        const expected = events.map(
          ({ id, contactId, createdAt, updatedAt, tagIds, ...fields }) => ({
            ...fields,
            tagNames: tagIds.map((tagId) => tags.find((tag) => tag.id === tagId)?.name),
          }),
        );

        const { drafts, errors, warnings } = parseCsvLines([formatEventsCsv(events, tags)]);

        expect({ drafts, errors, warnings }).toEqual({
          drafts: expected,
          errors: [],
          warnings: [],
        });
      }),
      { numRuns: 500 },
    );
  });
});
