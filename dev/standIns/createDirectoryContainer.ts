import type { BackupContainer } from "../../test/fakes/createFakeBackup";

const DIRECTORY_NAME = "iCloud";
const FILE_NAME = "dates-backup.json";

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(DIRECTORY_NAME, { create: true });
}

function ignoreMissingFile(error: DOMException): null {
  if (error.name === "NotFoundError") return null;
  throw error;
}

/** A directory in the origin-private file system. Like iCloud, it outlives a fresh install. */
export function createDirectoryContainer(): BackupContainer {
  return {
    async readFile() {
      const handle = await (await openDirectory())
        .getFileHandle(FILE_NAME)
        .catch(ignoreMissingFile);
      return handle && (await handle.getFile()).text();
    },
    async writeFile(json) {
      const handle = await (await openDirectory()).getFileHandle(FILE_NAME, { create: true });
      const stream = await handle.createWritable();
      await stream.write(json);
      await stream.close();
    },
  };
}

export async function deleteBackupFile(): Promise<void> {
  await (await openDirectory()).removeEntry(FILE_NAME).catch(ignoreMissingFile);
}
