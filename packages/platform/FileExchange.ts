export type PickFileResult =
  | { status: "picked"; name: string; bytes: Uint8Array }
  | { status: "tooLarge"; name: string }
  | { status: "cancelled" };

export type SharedFile = { name: string; mimeType: string; text: string };

export interface FileExchange {
  /** Opens the file picker. A file above `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Opens the share sheet with `file.text` encoded as UTF-8. */
  shareFile(file: SharedFile): Promise<void>;
}
