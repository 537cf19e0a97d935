import { expect, test } from "vitest";

import { parseEventForm } from "./parseEventForm";

function parseForm(overrides) {
  const values = {
    title: "Mira",
    kind: "birthday",
    day: "10",
    month: 6,
    year: "",
    reminderOffsets: [0],
    reminderTime: "09:00",
    tagNames: [],
    newTagName: "",
    customNotificationText: "",
    note: "",
    phone: "",
    ...overrides,
  };
  return parseEventForm(values, { currentYear: 2027, regionCode: "GB", storedPhone: null });
}

test.each([
  [{ title: "  " }, { title: "titleMissing" }],
  [{ title: "a".repeat(81) }, { title: "titleTooLong" }],
  [{ day: "" }, { day: "dayMissing" }],
  [{ day: "0" }, { day: "dayOutOfRange" }],
  [{ day: "1e1" }, { day: "dayOutOfRange" }],
  [{ day: "31", month: 4 }, { day: "dateDoesNotExist" }],
  [{ day: "30", month: 2 }, { day: "dateDoesNotExist" }],
  [{ month: null }, { month: "monthOutOfRange" }],
  [{ year: "1899" }, { year: "yearOutOfRange" }],
  [{ year: "2028" }, { year: "yearOutOfRange" }],
  [{ year: "95" }, { year: "yearOutOfRange" }],
  [{ note: "a".repeat(501) }, { note: "noteTooLong" }],
  [{ phone: "555" }, { phone: "phoneInvalid" }],
  [{ newTagName: "a|b" }, { newTagName: "tagNameHasSeparator" }],
  [
    { customNotificationText: "a".repeat(121) },
    { customNotificationText: "notificationTextTooLong" },
  ],
  [
    { title: "", day: "31", month: 4, year: "x" },
    { title: "titleMissing", day: "dateDoesNotExist", year: "yearOutOfRange" },
  ],
])("rejects %j", (values, errors) => {
  expect(parseForm(values)).toEqual({ status: "invalid", errors });
});

test.each([
  [
    { day: "29", month: 2, year: "2001" },
    { day: 29, month: 2, year: 2001 },
  ],
  [{ title: " Jo’el van der Lune " }, { title: "Jo’el van der Lune" }],
  [{ title: "🎂".repeat(80) }, { title: "🎂".repeat(80) }],
  [{ note: "one\r\ntwo\0" }, { note: "one\ntwo" }],
  [{ phone: "07400 123456" }, { phone: "+447400123456" }],
  [{ customNotificationText: " " }, { customNotificationText: null }],
  [{ reminderOffsets: [7, 0, 7] }, { reminderOffsets: [0, 7] }],
  [{ tagNames: ["Work"], newTagName: " Choir " }, { tagNames: ["Work", "Choir"] }],
])("accepts %j", (values, draft) => {
  expect(parseForm(values)).toMatchObject({ status: "valid", draft });
});
