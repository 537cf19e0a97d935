import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

export type TouchableProps = PressableProps & {
  /** Read by screen readers. */
  label: string;
};

/** The base of every control: it requires a label and dims while pressed. */
export function Touchable({ label, className = "", ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`active:opacity-60 ${props.disabled ? "opacity-40" : ""} ${className}`}
      {...props}
    />
  );
}
