import type { ReactElement } from "react";

import type { TimePickerProps } from "@candleday/platform";

export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time picker"
      className="time-picker"
      defaultValue={value}
      // The value is empty while the user has cleared one of its parts.
      onChange={({ target }) => target.value !== "" && onChange(target.value)}
    />
  );
}
