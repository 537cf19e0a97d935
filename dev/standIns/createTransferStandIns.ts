import type { FileExchange } from "@candleday/platform";

import { createFakeBackup, type FakeBackup } from "../../test/fakes/createFakeBackup";
import {
  createFakeContactsReader,
  type FakeContactsReader,
} from "../../test/fakes/createFakeContactsReader";
import { SAMPLE_CONTACTS } from "../sampleData/sampleContacts";
import { createBrowserFileExchange } from "./createBrowserFileExchange";
import { createDirectoryContainer } from "./createDirectoryContainer";

export type TransferStandIns = {
  contacts: FakeContactsReader;
  files: FileExchange;
  backup: FakeBackup;
};

export function createTransferStandIns(): TransferStandIns {
  const contacts = createFakeContactsReader();
  contacts.store.setState({ contacts: SAMPLE_CONTACTS });
  return {
    contacts,
    files: createBrowserFileExchange(),
    backup: createFakeBackup(createDirectoryContainer()),
  };
}
