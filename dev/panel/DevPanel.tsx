import type { ReactElement } from "react";

import type { Preview } from "../createPreview";
import { AppSection } from "./AppSection";
import { ClockSection } from "./ClockSection";
import { MessageSection } from "./MessageSection";
import { NotificationSection } from "./NotificationSection";
import { TransferSection } from "./TransferSection";
import { WidgetSection } from "./WidgetSection";

export function DevPanel({ preview }: { preview: Preview }): ReactElement {
  return (
    <aside className="panel" aria-label="Dev panel">
      <AppSection preview={preview} />
      <ClockSection preview={preview} />
      <NotificationSection preview={preview} />

      <TransferSection preview={preview} />
      <MessageSection preview={preview} />
      <WidgetSection preview={preview} />
    </aside>
  );
}
