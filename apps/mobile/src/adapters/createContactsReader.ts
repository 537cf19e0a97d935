import { Contact, ContactField, requestPermissionsAsync } from "expo-contacts";
import { Fields, getContactsAsync } from "expo-contacts/legacy";
import { Platform } from "react-native";

import type { DeviceContact } from "@candleday/domain/contact/contact";
import { parseContactDate } from "@candleday/domain/contact/parseContactDate";
import type { Clock, ContactsReader } from "@candleday/platform";

import { getLocalNow } from "../utils/clock";

/** The legacy API returns this on Android, though its types omit it. */
type RawDates = { rawDates?: { type: string | null; value: string | null }[] };

async function readIosContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails([
    ContactField.FULL_NAME,
    ContactField.COMPANY,
    ContactField.BIRTHDAY,
    ContactField.PHONES,
  ] as const);
  return contacts.map(({ id, fullName, company, birthday, phones }) => ({
    id,
    name: fullName || company || "",
    // This API numbers months from 1.
    birthday: birthday
      ? { day: birthday.day, month: birthday.month, year: birthday.year ?? null }
      : null,
    phone: phones?.[0]?.number ?? null,
  }));
}

/**
 * On Android the current API rejects the whole query when one stored date is malformed, and the
 * legacy API's own `birthday` turns "--02-29" into 1 March. So the stored text is parsed here.
 */
async function readAndroidContacts(clock: Clock): Promise<DeviceContact[]> {
  const { data } = await getContactsAsync({ fields: [Fields.Birthday, Fields.PhoneNumbers] });
  const currentYear = getLocalNow(clock).year;
  return data.map((contact) => {
    // Linked accounts can each store a birthday.
    const birthdays = ((contact as RawDates).rawDates ?? [])
      .filter(({ type }) => type === "birthday")
      .flatMap(({ value }) => parseContactDate(value ?? "", currentYear) ?? []);
    return {
      id: contact.id,
      name: contact.name ?? "",
      birthday: birthdays.find(({ year }) => year !== null) ?? birthdays[0] ?? null,
      phone: contact.phoneNumbers?.[0]?.number ?? null,
    };
  });
}

export function createContactsReader(clock: Clock): ContactsReader {
  const isIos = Platform.OS === "ios";
  return {
    hasUniqueContactIds: isIos,
    async requestPermission() {
      const { granted, accessPrivileges } = await requestPermissionsAsync();
      if (!granted) return "denied";
      return accessPrivileges === "limited" ? "limited" : "granted";
    },
    async presentAccessPicker() {
      await Contact.presentAccessPicker();
    },
    readContacts: isIos ? readIosContacts : () => readAndroidContacts(clock),
  };
}
