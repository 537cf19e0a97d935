import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Segments share one line while they fit, and wrap when they do not. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-input bg-muted"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 grow p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[9px] px-1 py-1 ${isSelected ? "bg-raised" : "bg-muted"}`}
            >
              <AppText variant="label">{option.label}</AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
