import { describe, expect, test } from "vitest";

import { buildEvent } from "../../../test/buildEvent";
import type { DeviceContact } from "./contact";
import { getAddedContactIds, listContactBirthdays } from "./listContactBirthdays";

function listBirthdays(...contacts: Partial<DeviceContact>[]) {
  const defaults = { name: "Mira Vale", birthday: { day: 10, month: 6, year: 1995 }, phone: null };
  return listContactBirthdays(
    contacts.map((contact, index) => ({ id: `contact-${index}`, ...defaults, ...contact })),
    { currentYear: 2027, fallbackTitle: "No name" },
  );
}

describe("listContactBirthdays", () => {
  test("sorts by name", () => {
    const birthdays = listBirthdays({ name: "Zoe" }, { name: "Émile" }, { name: "anna" });

    expect(birthdays.map(({ title }) => title)).toEqual(["anna", "Émile", "Zoe"]);
  });

  test.each([1604, 0, 2028, 9.2e18, null])("maps the year %s to no year", (year) => {
    expect(listBirthdays({ birthday: { day: 9, month: 5, year } })).toMatchObject([{ year: null }]);
  });

  test.each([
    null,
    { day: null, month: null, year: 1990 },
    { day: 0, month: 1, year: null },
    { day: 31, month: 4, year: null },
    { day: 1, month: 13, year: null },
    { day: 9.2e18, month: 1, year: null },
  ])("omits a contact whose birthday is %j and keeps the others", (birthday) => {
    expect(listBirthdays({ birthday }, { name: "Ida" })).toMatchObject([{ title: "Ida" }]);
  });

  test("shortens a long name", () => {
    expect(listBirthdays({ name: "x".repeat(90) })).toMatchObject([
      { title: `${"x".repeat(79)}…`, isTitleShortened: true },
    ]);
  });

  test.each([
    ["07400 123456", "07400 123456"],
    [null, "No name"],
  ])("titles a nameless contact with the phone %s as %s", (phone, title) => {
    expect(listBirthdays({ name: " ", phone })).toMatchObject([{ title }]);
  });

  test("lists a repeated id once", () => {
    expect(listBirthdays({ id: "a" }, { id: "a" })).toHaveLength(1);
  });
});

describe("getAddedContactIds", () => {
  test("matches a renamed contact by id", () => {
    const events = [buildEvent({ title: "Mum", contactId: "a" })];

    expect(getAddedContactIds(listBirthdays({ id: "a" }, { id: "b" }), events)).toEqual(
      new Set(["a"]),
    );
  });

  test("matches an event without a contact id by title and date", () => {
    const events = [buildEvent({ title: "MIRA VALE" })];

    expect(getAddedContactIds(listBirthdays({ id: "a" }), events)).toEqual(new Set(["a"]));
  });
});
