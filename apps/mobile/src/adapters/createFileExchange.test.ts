import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { beforeEach, expect, test, vi } from "vitest";

import { createFileExchange } from "./createFileExchange";

const entries = vi.hoisted(() => new Map());

vi.mock("expo-document-picker", () => ({ getDocumentAsync: vi.fn() }));
vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }));
vi.mock("expo-file-system", () => {
  // Like the library, `create` throws on an existing entry and `delete` on a missing one.
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return entries.has(this.uri);
    }
    get size() {
      return entries.get(this.uri).length;
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} exists`);
      entries.set(this.uri, new Uint8Array());
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of entries.keys()) if (uri.startsWith(this.uri)) entries.delete(uri);
    }
    write(bytes) {
      entries.set(this.uri, bytes);
    }
    async bytes() {
      return entries.get(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: "file:///cache" } };
});

const BYTES = Uint8Array.of(0x4a, 0xf6, 0x72);

function pickFile(maxByteCount) {
  const uri = "file:///cache/DocumentPicker/1.csv";
  entries.set(uri, BYTES);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "dates.csv" }] });
  return createFileExchange().pickFile(maxByteCount);
}

beforeEach(() => entries.clear());

test("a picked file is returned as undecoded bytes", async () => {
  expect(await pickFile(3)).toEqual({ status: "picked", name: "dates.csv", bytes: BYTES });
});

test("a file above the limit is not read", async () => {
  expect(await pickFile(2)).toEqual({ status: "tooLarge", name: "dates.csv" });
});

test.each([2, 3])(
  "the picker's copy is deleted when the limit is %i bytes",
  async (maxByteCount) => {
    await pickFile(maxByteCount);
    expect(entries.size).toBe(0);
  },
);

test("closing the picker is a cancellation", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFileExchange().pickFile(3)).toEqual({ status: "cancelled" });
});

test("a shared file is UTF-8 with its byte order mark, name and MIME type", async () => {
  await createFileExchange().shareFile({ name: "a.csv", mimeType: "text/csv", text: "\uFEFFö" });
  expect(shareAsync).toHaveBeenLastCalledWith("file:///cache/export/a.csv", {
    mimeType: "text/csv",
  });
  expect([...entries.get("file:///cache/export/a.csv")]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xb6]);
});

test("an export deletes the previous one", async () => {
  await createFileExchange().shareFile({ name: "a.csv", mimeType: "text/csv", text: "" });
  await createFileExchange().shareFile({ name: "b.csv", mimeType: "text/csv", text: "" });
  expect(entries.has("file:///cache/export/a.csv")).toBe(false);
});
