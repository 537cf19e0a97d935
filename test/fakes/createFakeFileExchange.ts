import type { FileExchange, SharedFile } from "@candleday/platform";

export type FakeFileExchange = FileExchange & {
  sharedFiles: SharedFile[];
  /** Sets the file that the user picks next. Without one, the user cancels. */
  setNextFile: (name: string, contents: string | Uint8Array) => void;
};

export function createFakeFileExchange(): FakeFileExchange {
  const sharedFiles: SharedFile[] = [];
  let nextFile: { name: string; bytes: Uint8Array } | null = null;
  return {
    sharedFiles,
    setNextFile(name, contents) {
      nextFile = {
        name,
        bytes: typeof contents === "string" ? new TextEncoder().encode(contents) : contents,
      };
    },
    async pickFile(maxByteCount) {
      const file = nextFile;
      nextFile = null;
      if (!file) return { status: "cancelled" };
      return file.bytes.length > maxByteCount
        ? { status: "tooLarge", name: file.name }
        : { status: "picked", ...file };
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
