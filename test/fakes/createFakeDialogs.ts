import { createStore, type StoreApi } from "zustand/vanilla";

import type { DialogRequest, Dialogs } from "@candleday/platform";

export type FakeDialog = DialogRequest<string> & { chooseAction: (label: string) => void };

/** `openDialogs[0]` is the visible one. */
export type FakeDialogs = Dialogs & { store: StoreApi<{ openDialogs: FakeDialog[] }> };

export function createFakeDialogs(): FakeDialogs {
  const store = createStore<{ openDialogs: FakeDialog[] }>(() => ({ openDialogs: [] }));
  return {
    store,
    show: (request) =>
      new Promise((resolve) => {
        function chooseAction(label: string): void {
          const action = request.actions.find((candidate) => candidate.label === label);
          if (!action) throw new Error(`Dialog "${request.title}" has no action "${label}"`);
          store.setState((state) => ({ openDialogs: state.openDialogs.slice(1) }));
          resolve(action.id);
        }
        const dialog = { ...request, chooseAction };
        store.setState((state) => ({ openDialogs: [...state.openDialogs, dialog] }));
      }),
  };
}
