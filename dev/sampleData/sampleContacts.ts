import type { DeviceContact } from "@candleday/domain/contact/contact";

import { generateDrafts } from "./generateDrafts";

const CONTACTS: Omit<DeviceContact, "id">[] = [
  { name: "Lena Brandt", birthday: { day: 8, month: 1, year: 1992 }, phone: "07700 900101" },
  { name: "Yuki Tanaka", birthday: { day: 29, month: 2, year: null }, phone: "+44 7700 900102" },
  { name: "Sam Rivera", birthday: { day: 30, month: 6, year: 2015 }, phone: null },
  { name: "Ida Marsh", birthday: { day: 9, month: 5, year: 1604 }, phone: "123" },
  { name: "Jo’el van der Lune", birthday: { day: 24, month: 12, year: 1970 }, phone: null },
  { name: "Зоя Петрова", birthday: { day: 2, month: 11, year: 1988 }, phone: null },
  { name: "Chloé Dubois", birthday: { day: 17, month: 9, year: 1996 }, phone: "07700 900103" },
  {
    name: "Maximiliana Featherstonehaugh-Cholmondeley",
    birthday: { day: 1, month: 7, year: 1958 },
    phone: null,
  },
  { name: "Owen Pike", birthday: { day: 9, month: 12, year: 1990 }, phone: "07700 900104" },
  { name: "Plumber", birthday: null, phone: "020 7946 0000" },
];

export const SAMPLE_CONTACTS: DeviceContact[] = CONTACTS.map((contact, index) => ({
  ...contact,
  id: `sample-${index}`,
}));

export function generateContacts(count: number): DeviceContact[] {
  const drafts = generateDrafts(count, { year: 2027, month: 1, day: 1 }, 1);
  return drafts.map(({ title, day, month, year, phone }, index) => ({
    id: `generated-${index}`,
    name: title,
    birthday: { day, month, year },
    phone,
  }));
}
