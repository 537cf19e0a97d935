import type { FileExchange } from "@candleday/platform";

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Stands in for the file picker with the browser's, and for the share sheet with a download. */
export function createBrowserFileExchange(): FileExchange {
  return {
    async pickFile(maxByteCount) {
      const file = await chooseFile();
      if (!file) return { status: "cancelled" };
      if (file.size > maxByteCount) return { status: "tooLarge", name: file.name };
      return { status: "picked", name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
    async shareFile({ name, mimeType, text }) {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
