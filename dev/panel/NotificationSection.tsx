import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { Preview } from "../createPreview";
import { PanelButton, PanelSection, PanelSelect } from "./PanelControls";

export function NotificationSection({ preview }: { preview: Preview }): ReactElement {
  const { notifier, device } = preview.standIns;
  const { permission, pendingNotifications } = useStore(notifier.store);
  const openSettingsCount = useStore(device.store, (state) => state.openSettingsCount);
  return (
    <PanelSection title={`Notifications (${pendingNotifications.length} pending)`}>
      <PanelSelect
        label="Permission"
        options={["undetermined", "granted", "denied"]}
        value={permission}
        onChange={(value) => {
          notifier.store.setState({ permission: value });
          device.enterForeground();
        }}
      />
      {openSettingsCount > 0 && <p>Times the app opened system settings: {openSettingsCount}</p>}
      <ul>
        {pendingNotifications.map(({ id, fireAt, fireTimestamp, body, sound }) => (
          <li key={id}>
            <span>
              <small>
                {fireAt.replace("T", " ")} · {sound}
              </small>
              {body.split("\n")[0]}
            </span>
            <PanelButton label="Fire" onClick={() => preview.moveClock(fireTimestamp)} />
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
