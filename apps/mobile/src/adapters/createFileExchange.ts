import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileExchange } from "@candleday/platform";

export function createFileExchange(): FileExchange {
  return {
    async pickFile(maxByteCount) {
      // Providers label CSV files with many MIME types, so the content is validated instead.
      const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return { status: "cancelled" };
      const cachedCopy = new File(asset.uri);
      try {
        if (cachedCopy.size > maxByteCount) return { status: "tooLarge", name: asset.name };
        return { status: "picked", name: asset.name, bytes: await cachedCopy.bytes() };
      } finally {
        if (cachedCopy.exists) cachedCopy.delete();
      }
    },

    async shareFile({ name, mimeType, text }) {
      // The receiving app may read the file after the share sheet closes, so the next export
      // deletes it, not this one.
      const directory = new Directory(Paths.cache, "export");
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, name);
      file.create();
      // Bytes reach the file unchanged, the byte order mark included.
      file.write(new TextEncoder().encode(text));
      await shareAsync(file.uri, { mimeType });
    },
  };
}
