import { createStore, type StoreApi } from "zustand/vanilla";

/** The result message that the Events list shows, such as "12 added, 3 skipped". */
export type NoticeStore = StoreApi<{ message: string | null }>;

export function createNoticeStore(): NoticeStore {
  return createStore<{ message: string | null }>(() => ({ message: null }));
}
