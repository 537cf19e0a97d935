import type { DeviceContact } from "@candleday/domain/contact/contact";

/** "limited" means that the user shared only some contacts (iOS 18 and later). */
export type ContactsPermission = "granted" | "limited" | "denied";

export interface ContactsReader {
  /** False where a contact id from another device can match a different person (Android). */
  readonly hasUniqueContactIds: boolean;
  /** Shows the system prompt only while the user has not decided. */
  requestPermission(): Promise<ContactsPermission>;
  /** Lets a user with limited access share more contacts. */
  presentAccessPicker(): Promise<void>;
  readContacts(): Promise<DeviceContact[]>;
}
