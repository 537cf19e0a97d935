import type { Backup, ContactsReader, FileExchange } from "@candleday/platform";

export type TransferFakes = { contacts: ContactsReader; files: FileExchange; backup: Backup };

export function createTransferFakes(): TransferFakes {
  return {
    contacts: {
      hasUniqueContactIds: true,
      requestPermission: async () => "denied",
      presentAccessPicker: async () => undefined,
      readContacts: async () => [],
    },
    files: { pickFile: async () => ({ status: "cancelled" }), shareFile: async () => undefined },
    backup: {
      write: async () => ({ status: "failed", reason: "unavailable" }),
      read: async () => ({ status: "failed", reason: "unavailable" }),
    },
  };
}
