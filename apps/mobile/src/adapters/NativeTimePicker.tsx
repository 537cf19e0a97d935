import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { formatIsoTime, parseIsoTime } from "@candleday/domain/date/localDateTime";
import type { TimePickerProps } from "@candleday/platform";

// The picker's value is an instant. In UTC, neither DST nor Hermes's cached zone can shift it.
const TIME_ZONE = "UTC";

function toPickerDate(time: string): Date {
  const { hour, minute } = parseIsoTime(time);
  return new Date(Date.UTC(2001, 0, 1, hour, minute));
}

function fromPickerDate(date: Date): string {
  return formatIsoTime({ hour: date.getUTCHours(), minute: date.getUTCMinutes() });
}

/** iOS takes the 12- or 24-hour format from the device. */
function InlineTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={TIME_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
      style={{ alignSelf: "center" }}
    />
  );
}

/** Uses the imperative API, because the library's component resets its dialog on each render. */
function DialogTimePicker({ value, uses24HourClock, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: "time",
      is24Hour: uses24HourClock,
      timeZoneName: TIME_ZONE,
      value: toPickerDate(value),
      onValueChange: (_event, date) => {
        onChange(fromPickerDate(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("time");
  }, []);

  return null;
}

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return Platform.OS === "ios" ? <InlineTimePicker {...props} /> : <DialogTimePicker {...props} />;
}
