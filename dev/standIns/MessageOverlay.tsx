import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import type { FakeMessage, FakeMessenger } from "../../test/fakes/createFakeMessenger";

const CHANNEL_NAMES = { share: "Share sheet", sms: "SMS", mail: "Mail" };

export function formatMessageHeading({ channel, recipient }: FakeMessage): string {
  return recipient ? `${CHANNEL_NAMES[channel]} to ${recipient}` : CHANNEL_NAMES[channel];
}

/** Stands in for the share sheet and the SMS and mail apps. */
export function MessageOverlay({ messenger }: { messenger: FakeMessenger }): ReactElement | null {
  const message = useStore(messenger.store, (state) => state.messages.at(-1));
  const [dismissedMessage, setDismissedMessage] = useState<FakeMessage>();
  if (!message || message === dismissedMessage) return null;
  return (
    <div className="scrim">
      <div
        role="dialog"
        aria-label={formatMessageHeading(message)}
        className="system-surface sheet"
      >
        <strong>{formatMessageHeading(message)}</strong>
        <p>{message.text}</p>
        <div className="actions">
          <button type="button" onClick={() => setDismissedMessage(message)}>
            Close
          </button>
        </div>
      </div>
    </div>
  );
}
