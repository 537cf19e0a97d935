import Clock from "lucide-react-native/icons/clock";
import { type ReactElement, useState } from "react";
import { Keyboard, View } from "react-native";

import { formatTime, t } from "@candleday/i18n";

import { useAppContext, useDeviceLocale } from "../../runtime/useAppContext";
import { ListRow } from "./ListRow";

type TimeRowProps = {
  label?: string;
  /** "HH:mm". */
  value: string;
  onChange: (value: string) => void;
};

export function TimeRow({ label = t("time.label"), value, onChange }: TimeRowProps): ReactElement {
  const { TimePicker } = useAppContext().services;
  const { uses24HourClock } = useDeviceLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon={Clock}
        label={label}
        value={formatTime(value, uses24HourClock)}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <View className="items-center">
          <TimePicker
            value={value}
            uses24HourClock={uses24HourClock}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </View>
  );
}
