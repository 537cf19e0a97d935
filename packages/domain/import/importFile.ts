export const MAX_FILE_BYTE_COUNT = 32 * 1024 * 1024;

/** Returns null when `bytes` is not valid UTF-8. A leading byte order mark is removed. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

// A byte order mark and ASCII white space.
const LEADING_BYTES = new Set([0xef, 0xbb, 0xbf, 0x09, 0x0a, 0x0d, 0x20]);
const OPENING_BRACE = 0x7b;

/** Decides by content, because file providers change names and MIME types. */
export function getImportFormat(bytes: Uint8Array): "backup" | "csv" {
  return bytes.find((byte) => !LEADING_BYTES.has(byte)) === OPENING_BRACE ? "backup" : "csv";
}
