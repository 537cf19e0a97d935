import { createStore, type StoreApi } from "zustand/vanilla";

import type { DeviceContact } from "@candleday/domain/contact/contact";
import type { ContactsPermission, ContactsReader } from "@candleday/platform";

export type FakeContactsState = {
  permission: ContactsPermission;
  contacts: DeviceContact[];
  /** With limited access, the app sees this many contacts. The access picker shares two more. */
  sharedCount: number;
  hasReadFailure: boolean;
};

export type FakeContactsReader = ContactsReader & { store: StoreApi<FakeContactsState> };

export function createFakeContactsReader(): FakeContactsReader {
  const store = createStore<FakeContactsState>(() => ({
    permission: "granted",
    contacts: [],
    sharedCount: 2,
    hasReadFailure: false,
  }));
  return {
    store,
    hasUniqueContactIds: true,
    requestPermission: async () => store.getState().permission,
    presentAccessPicker: async () =>
      store.setState((state) => ({ sharedCount: state.sharedCount + 2 })),
    async readContacts() {
      const { permission, contacts, sharedCount, hasReadFailure } = store.getState();
      if (hasReadFailure || permission === "denied") {
        throw new Error(
          `Cannot read contacts: permission ${permission}, hasReadFailure ${hasReadFailure}`,
        );
      }
      return permission === "limited" ? contacts.slice(0, sharedCount) : contacts;
    },
  };
}
