import type { ReactElement } from "react";
import { useStore } from "zustand";

import { CLOUD_STATUSES } from "../../test/fakes/createFakeBackup";
import type { Preview } from "../createPreview";
import { generateContacts, SAMPLE_CONTACTS } from "../sampleData/sampleContacts";
import { deleteBackupFile } from "../standIns/createDirectoryContainer";
import { PanelButton, PanelCheckbox, PanelSection, PanelSelect } from "./PanelControls";

export function TransferSection({ preview }: { preview: Preview }): ReactElement {
  const { contacts, backup, device } = preview.standIns;
  const contactsState = useStore(contacts.store);
  const { status } = useStore(backup.store);

  async function truncateBackup(): Promise<void> {
    const json = (await backup.container.readFile()) ?? "";
    await backup.container.writeFile(json.slice(0, json.length / 2));
  }

  return (
    <>
      <PanelSection title={`Contacts (${contactsState.contacts.length})`}>
        <PanelSelect
          label="Access"
          options={["granted", "limited", "denied"]}
          value={contactsState.permission}
          onChange={(permission) => {
            contacts.store.setState({ permission });
            device.enterForeground();
          }}
        />
        <PanelCheckbox
          label="Reading fails"
          value={contactsState.hasReadFailure}
          onChange={(hasReadFailure) => contacts.store.setState({ hasReadFailure })}
        />
        <PanelButton
          label="Sample contacts"
          onClick={() => contacts.store.setState({ contacts: SAMPLE_CONTACTS })}
        />
        <PanelButton
          label="5,000 contacts"
          onClick={() => contacts.store.setState({ contacts: generateContacts(5000) })}
        />
        <PanelButton
          label="No contacts"
          onClick={() => contacts.store.setState({ contacts: [] })}
        />
      </PanelSection>
      <PanelSection title="iCloud">
        <PanelSelect
          label="Status"
          options={CLOUD_STATUSES}
          value={status}
          onChange={(value) => backup.store.setState({ status: value })}
        />
        <PanelButton label="Damage the backup" onClick={truncateBackup} />
        <PanelButton label="Delete the backup" onClick={deleteBackupFile} />
      </PanelSection>
    </>
  );
}
