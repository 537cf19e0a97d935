import { Contact, requestPermissionsAsync } from "expo-contacts";
import { getContactsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";
import { describe, expect, test, vi } from "vitest";

import { createFakeClock } from "../../../../test/fakes/createFakeClock";
import { createContactsReader } from "./createContactsReader";

vi.mock("expo-contacts", () => ({
  Contact: { getAllDetails: vi.fn() },
  ContactField: {
    FULL_NAME: "fullName",
    COMPANY: "company",
    BIRTHDAY: "birthday",
    PHONES: "phones",
  },
  requestPermissionsAsync: vi.fn(),
}));
vi.mock("expo-contacts/legacy", () => ({
  Fields: { Birthday: "birthday", PhoneNumbers: "phoneNumbers" },
  getContactsAsync: vi.fn(),
}));
vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));

function createReader(platform) {
  Platform.OS = platform;
  return createContactsReader(createFakeClock(() => Date.parse("2027-03-14"), "UTC"));
}

test.each([
  [{ granted: true, accessPrivileges: "all" }, "granted"],
  [{ granted: true }, "granted"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false, accessPrivileges: "none" }, "denied"],
])("the permission response %j means %s", async (response, expected) => {
  requestPermissionsAsync.mockResolvedValue(response);
  expect(await createReader("ios").requestPermission()).toBe(expected);
});

test.each([
  ["ios", true],
  ["android", false],
])("on %s, hasUniqueContactIds is %s", (platform, expected) => {
  expect(createReader(platform).hasUniqueContactIds).toBe(expected);
});

describe("on iOS", () => {
  async function readContact(details) {
    Contact.getAllDetails.mockResolvedValue([
      { id: "a", fullName: "Ida", birthday: null, phones: [], ...details },
    ]);
    return (await createReader("ios").readContacts())[0];
  }

  test.each([1, 12])("month %i is unchanged", async (month) => {
    const contact = await readContact({ birthday: { day: 24, month } });
    expect(contact.birthday).toEqual({ day: 24, month, year: null });
  });

  test("the first phone number is taken", async () => {
    const contact = await readContact({ phones: [{ number: "07400 123456" }, { number: "100" }] });
    expect(contact).toEqual({ id: "a", name: "Ida", birthday: null, phone: "07400 123456" });
  });

  test("a contact without a name is named after its company", async () => {
    expect((await readContact({ fullName: "", company: "Acme" })).name).toBe("Acme");
  });
});

describe("on Android", () => {
  async function readBirthday(...rawDates) {
    // The library's own reading is wrong on purpose, since it must not be used.
    const birthday = { day: 1, month: 2 };
    getContactsAsync.mockResolvedValue({ data: [{ id: "7", name: "Ida", birthday, rawDates }] });
    return (await createReader("android").readContacts())[0].birthday;
  }

  test.each([
    ["1985-01-02", { day: 2, month: 1, year: 1985 }],
    ["1970-12-24", { day: 24, month: 12, year: 1970 }],
    ["24.12.27", { day: 24, month: 12, year: 2027 }],
    ["24.12.28", { day: 24, month: 12, year: 1928 }],
    ["--12-24", { day: 24, month: 12, year: null }],
    ["--02-29", { day: 29, month: 2, year: null }],
    ["spring", null],
    [null, null],
  ])("the stored birthday %s is read as %j", async (value, expected) => {
    expect(await readBirthday({ type: "birthday", value })).toEqual(expected);
  });

  test("an anniversary is not a birthday", async () => {
    expect(await readBirthday({ type: "anniversary", value: "2018-08-04" })).toBeNull();
  });

  test("of two birthdays, the one with a year is taken", async () => {
    const birthday = await readBirthday(
      { type: "birthday", value: "--05-09" },
      { type: "birthday", value: "1962-05-09" },
    );
    expect(birthday.year).toBe(1962);
  });

  test("a contact with no optional field is read", async () => {
    getContactsAsync.mockResolvedValue({ data: [{ id: "7" }] });
    expect(await createReader("android").readContacts()).toEqual([
      { id: "7", name: "", birthday: null, phone: null },
    ]);
  });
});
