import { createStore, type StoreApi } from "zustand/vanilla";

import type { PickFileResult } from "@candleday/platform";

type PickedFileState = {
  file: Exclude<PickFileResult, { status: "cancelled" }> | { status: "failed" } | null;
  /** Distinguishes two picks of one file, which the user may have corrected in between. */
  pickCount: number;
};

/** Hands a file to the import preview. Route parameters must be serializable, and bytes are not. */
export type PickedFileStore = StoreApi<PickedFileState>;

export function createPickedFileStore(): PickedFileStore {
  return createStore<PickedFileState>(() => ({ file: null, pickCount: 0 }));
}
