import type { ReactElement } from "react";
import { useStore } from "zustand";

import { App } from "@candleday/mobile/src/App";

import type { Preview } from "./createPreview";
import { DevPanel } from "./panel/DevPanel";
import { DialogOverlay } from "./standIns/DialogOverlay";
import { MessageOverlay } from "./standIns/MessageOverlay";
import { NotificationOverlay } from "./standIns/NotificationOverlay";

export function PreviewPage({ preview }: { preview: Preview }): ReactElement {
  const { runtime, launchCount } = useStore(preview.store);
  const { dialogs, messenger, notifier } = preview.standIns;
  return (
    <div className="preview">
      <main className="phone">
        <App key={launchCount} runtime={runtime} />
        <NotificationOverlay notifier={notifier} />
        <MessageOverlay messenger={messenger} />
        <DialogOverlay dialogs={dialogs} />
      </main>
      <DevPanel preview={preview} />
    </div>
  );
}
