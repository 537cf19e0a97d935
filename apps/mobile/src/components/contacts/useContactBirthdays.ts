import { useCallback, useEffect, useRef, useState } from "react";

import {
  type ContactBirthday,
  listContactBirthdays,
} from "@candleday/domain/contact/listContactBirthdays";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { logError } from "../../utils/logError";

type ContactsState =
  | { status: "asking" | "loading" | "denied" | "failed" }
  | { status: "loaded"; birthdays: ContactBirthday[]; isLimited: boolean };

type ContactBirthdays = {
  state: ContactsState;
  loadContacts: () => Promise<void>;
  openSettings: () => Promise<void>;
  requestMoreAccess: () => Promise<void>;
};

export function useContactBirthdays(): ContactBirthdays {
  const { services, deviceStore } = useAppContext();
  const { contacts, device } = services;
  const [state, setState] = useState<ContactsState>({ status: "asking" });
  const isInSettingsRef = useRef(false);

  const loadContacts = useCallback(async () => {
    try {
      const permission = await contacts.requestPermission();
      if (permission === "denied") return setState({ status: "denied" });
      // A list that is already shown stays, and keeps the user's selection.
      setState((previous) => (previous.status === "loaded" ? previous : { status: "loading" }));
      const birthdays = listContactBirthdays(await contacts.readContacts(), {
        currentYear: deviceStore.getState().today.year,
        fallbackTitle: t("contacts:noName"),
      });
      setState({ status: "loaded", birthdays, isLimited: permission === "limited" });
    } catch (error) {
      logError("Reading contacts", error);
      setState({ status: "failed" });
    }
  }, [contacts, deviceStore]);

  useEffect(() => {
    void loadContacts();
    // Closing Android's permission prompt is a foreground event too, and must not prompt again.
    return device.subscribeToForeground(() => {
      if (isInSettingsRef.current) void loadContacts();
      isInSettingsRef.current = false;
    });
  }, [device, loadContacts]);

  async function openSettings(): Promise<void> {
    isInSettingsRef.current = true;
    await device
      .openSystemSettings()
      .catch((error: unknown) => logError("Device.openSystemSettings", error));
  }

  async function requestMoreAccess(): Promise<void> {
    try {
      await contacts.presentAccessPicker();
      await loadContacts();
    } catch (error) {
      logError("ContactsReader.presentAccessPicker", error);
      await openSettings();
    }
  }

  return { state, loadContacts, openSettings, requestMoreAccess };
}
