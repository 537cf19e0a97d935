import type { ReactElement } from "react";
import { useStore } from "zustand";

import { formatDaysLeft } from "@candleday/i18n";
import { getLocalNow } from "@candleday/mobile/src/utils/clock";

import { listWidgetRows } from "../../test/fakes/listWidgetRows";
import type { Preview } from "../createPreview";
import { PanelButton, PanelSection } from "./PanelControls";

export function WidgetSection({ preview }: { preview: Preview }): ReactElement {
  const { widget, clock, deepLinks } = preview.standIns;
  const json = useStore(widget.store, (state) => state.json);
  const rows = json === null ? [] : listWidgetRows(JSON.parse(json), getLocalNow(clock));
  return (
    <PanelSection title="Widget">
      {rows.length === 0 && <p>{json === null ? "Open Candleday" : "No upcoming dates"}</p>}
      <ul>
        {rows.map(({ url, title, details, daysLeft }) => (
          <li key={url}>
            <span>
              <small>
                {formatDaysLeft(daysLeft)} · {details}
              </small>
              {title}
            </span>
            <PanelButton label="Open" onClick={() => deepLinks.openUrl(url)} />
          </li>
        ))}
      </ul>
    </PanelSection>
  );
}
