import type { EventDraft } from "../event/event";
import { parsePhoneToE164 } from "../phone/phone";
import type { Settings } from "../settings/settings";
import type { ContactBirthday } from "./listContactBirthdays";

type DraftOptions = Pick<Settings, "defaultOffsets" | "defaultTime"> & {
  regionCode: string | null;
};

/** An invalid phone number is omitted, and the birthday is kept. */
export function createContactDraft(birthday: ContactBirthday, options: DraftOptions): EventDraft {
  const { contactId, title, day, month, year, phoneText } = birthday;
  return {
    contactId,
    title,
    kind: "birthday",
    day,
    month,
    year,
    tagNames: [],
    note: "",
    phone: phoneText === "" ? null : parsePhoneToE164(phoneText, options.regionCode),
    reminderOffsets: options.defaultOffsets,
    reminderTime: options.defaultTime,
    customNotificationText: null,
  };
}
