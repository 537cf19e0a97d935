import { createStore, type StoreApi } from "zustand/vanilla";

type SelectionState = {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters multi-select with exactly `eventIds` selected. */
  selectEvents: (eventIds: readonly string[]) => void;
  toggleEvent: (eventId: string) => void;
  exitSelection: () => void;
};

/** Each row subscribes to its own id, so ticking one row does not re-render the list. */
export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((set, get) => ({
    isSelecting: false,
    selectedIds: new Set(),
    selectEvents: (eventIds) => set({ isSelecting: true, selectedIds: new Set(eventIds) }),
    toggleEvent(eventId) {
      const selectedIds = new Set(get().selectedIds);
      if (!selectedIds.delete(eventId)) selectedIds.add(eventId);
      set({ isSelecting: true, selectedIds });
    },
    exitSelection: () => set({ isSelecting: false, selectedIds: new Set() }),
  }));
}
