import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { Preview } from "../createPreview";
import { formatMessageHeading } from "../standIns/MessageOverlay";
import { PanelCheckbox, PanelSection } from "./PanelControls";

export function MessageSection({ preview }: { preview: Preview }): ReactElement {
  const { store } = preview.standIns.messenger;
  const { messages, hasSmsApp, hasMailApp } = useStore(store);
  const numberedMessages = messages.map((message, index) => ({ ...message, id: index }));
  return (
    <PanelSection title="Shared and sent">
      <PanelCheckbox
        label="SMS app installed"
        value={hasSmsApp}
        onChange={(value) => store.setState({ hasSmsApp: value })}
      />
      <PanelCheckbox
        label="Mail app installed"
        value={hasMailApp}
        onChange={(value) => store.setState({ hasMailApp: value })}
      />
      <ul>
        {numberedMessages.reverse().map((message) => (
          <li key={message.id}>
            <span>
              <small>{formatMessageHeading(message)}</small>
              {message.text}
            </span>
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
