import type { ComponentType } from "react";

export type TimePickerProps = {
  /** "HH:mm". */
  value: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  /** Called by a picker that is a dialog (Android) when it closes. */
  onClose: () => void;
};

/** Visible for as long as it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
