import { createFakeBackup, type FakeBackup } from "./createFakeBackup";
import { createFakeContactsReader, type FakeContactsReader } from "./createFakeContactsReader";
import { createFakeFileExchange, type FakeFileExchange } from "./createFakeFileExchange";

type TransferFakes = { contacts: FakeContactsReader; files: FakeFileExchange; backup: FakeBackup };

export function createTransferFakes(): TransferFakes {
  return {
    contacts: createFakeContactsReader(),
    files: createFakeFileExchange(),
    backup: createFakeBackup(),
  };
}
