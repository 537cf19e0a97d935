import { type ReactElement, useState } from "react";

import { AppTextInput, type AppTextInputProps } from "./AppTextInput";

export function getBorderClassName(isInvalid: boolean, isActive: boolean): string {
  if (isInvalid) return "border-danger";
  return isActive ? "border-accentFill" : "border-outline";
}

export type InputBoxProps = AppTextInputProps & { isInvalid?: boolean };

/** A bordered input whose border shows focus and errors. */
export function InputBox({
  isInvalid = false,
  className = "",
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      {...props}
      textAlignVertical={props.multiline ? "top" : "center"}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={`rounded-input border bg-card px-3.5 py-3 ${getBorderClassName(isInvalid, isFocused)} ${className}`}
    />
  );
}
