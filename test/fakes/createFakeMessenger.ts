import { createStore, type StoreApi } from "zustand/vanilla";

import type { Messenger } from "@candleday/platform";

export type FakeMessage = { channel: "share" | "sms" | "mail"; recipient?: string; text: string };

type FakeMessengerState = { messages: FakeMessage[]; hasSmsApp: boolean; hasMailApp: boolean };

export type FakeMessenger = Messenger & { store: StoreApi<FakeMessengerState> };

export function createFakeMessenger(): FakeMessenger {
  const store = createStore<FakeMessengerState>(() => ({
    messages: [],
    hasSmsApp: true,
    hasMailApp: true,
  }));
  const recordMessage = (message: FakeMessage): void =>
    store.setState((state) => ({ messages: [...state.messages, message] }));
  return {
    store,
    shareText: async (text) => recordMessage({ channel: "share", text }),
    async openSms(recipient, text) {
      const { hasSmsApp } = store.getState();
      if (hasSmsApp) recordMessage({ channel: "sms", recipient, text });
      return hasSmsApp;
    },
    async composeMail(recipient, text) {
      const { hasMailApp } = store.getState();
      if (hasMailApp) recordMessage({ channel: "mail", recipient, text });
      return hasMailApp;
    },
  };
}
