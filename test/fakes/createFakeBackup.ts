import { createStore, type StoreApi } from "zustand/vanilla";

import type { Backup, BackupFailure } from "@candleday/platform";

/** Holds `dates-backup.json`. Two phones on one account share a container. */
export type BackupContainer = {
  readFile: () => Promise<string | null>;
  writeFile: (json: string) => Promise<void>;
};

export const CLOUD_STATUSES = ["online", "signedOut", "offline", "downloading"] as const;
export type CloudStatus = (typeof CLOUD_STATUSES)[number];

export type FakeBackup = Backup & {
  container: BackupContainer;
  store: StoreApi<{ status: CloudStatus }>;
};

const FAILURES_BY_STATUS: Record<CloudStatus, BackupFailure | null> = {
  online: null,
  signedOut: "unavailable",
  offline: "offline",
  downloading: "downloading",
};

function createMemoryContainer(): BackupContainer {
  let contents: string | null = null;
  return {
    readFile: async () => contents,
    async writeFile(json) {
      contents = json;
    },
  };
}

export function createFakeBackup(container = createMemoryContainer()): FakeBackup {
  const store = createStore<{ status: CloudStatus }>(() => ({ status: "online" }));
  const getFailure = (): BackupFailure | null => FAILURES_BY_STATUS[store.getState().status];
  return {
    container,
    store,
    async write(json) {
      const reason = getFailure();
      // A pending download does not prevent a write.
      if (reason && reason !== "downloading") return { status: "failed", reason };
      await container.writeFile(json);
      return { status: "written" };
    },
    async read() {
      const reason = getFailure();
      if (reason) return { status: "failed", reason };
      const json = await container.readFile();
      return json === null ? { status: "failed", reason: "notFound" } : { status: "read", json };
    },
  };
}
