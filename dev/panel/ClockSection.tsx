import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { MILLISECONDS_PER_DAY } from "@candleday/domain/date/calendarDate";
import { getTimestamp } from "@candleday/domain/date/getTimestamp";
import { formatIsoDateTime, parseIsoDateTime } from "@candleday/domain/date/localDateTime";
import { getLocalNow } from "@candleday/mobile/src/utils/clock";

import type { Preview } from "../createPreview";
import { PanelButton, PanelSection, PanelSelect } from "./PanelControls";

const TIME_ZONES = ["America/Los_Angeles", "America/Santiago", "Europe/Berlin", "Asia/Tokyo"];

export function ClockSection({ preview }: { preview: Preview }): ReactElement {
  const { clock, device } = preview.standIns;
  const { timeZone } = useStore(clock.store);

  const [typedValue, setTypedValue] = useState<string | null>(null);

  function setLocalTime(value: string): void {
    setTypedValue(value);
    // The input reports an empty value or a short year while the user is typing.
    if (value >= "1970") preview.moveClock(getTimestamp(parseIsoDateTime(value), timeZone));
  }

  function setTimeZone(value: string): void {
    clock.store.setState({ timeZone: value });
    device.enterForeground();
  }

  return (
    <PanelSection title="Clock">
      <label>
        Local time
        <input
          type="datetime-local"
          max="9999-12-31T23:59"
          value={typedValue ?? formatIsoDateTime(getLocalNow(clock))}
          onBlur={() => setTypedValue(null)}
          onChange={({ target }) => setLocalTime(target.value)}
        />
      </label>
      <PanelSelect
        label="Time zone"
        options={[...new Set([clock.store.getInitialState().timeZone, ...TIME_ZONES])]}
        value={timeZone}
        onChange={setTimeZone}
      />
      <PanelButton
        label="Next day"
        onClick={() => preview.moveClock(clock.getTimestamp() + MILLISECONDS_PER_DAY)}
      />
      <PanelButton label="Real time" onClick={() => preview.moveClock(Date.now())} />
    </PanelSection>
  );
}
