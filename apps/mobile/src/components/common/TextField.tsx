import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { countCharacters } from "@candleday/domain/text/text";
import { t } from "@candleday/i18n";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { InputBox, type InputBoxProps } from "./InputBox";

const COUNTER_THRESHOLD = 0.8;

type TextFieldProps = Omit<InputBoxProps, "maxLength" | "onLayout"> &
  Pick<ViewProps, "onLayout"> & {
    value: string;
    error?: string;
    hint?: string;
    /** Shows a counter near the limit. Longer text is kept, so a paste is never cut short. */
    characterLimit?: number;
  };

export function TextField({
  error,
  hint,
  characterLimit = Number.POSITIVE_INFINITY,
  onLayout,
  ...inputProps
}: TextFieldProps): ReactElement {
  const length = countCharacters(inputProps.value.trim());
  return (
    <View className="gap-2" onLayout={onLayout}>
      <View className="flex-row justify-between gap-2 px-1">
        <AppText variant="secondaryStrong" color="mutedForeground" className="shrink">
          {inputProps.label}
        </AppText>
        {length >= characterLimit * COUNTER_THRESHOLD && (
          <AppText
            variant="secondary"
            color={length > characterLimit ? "danger" : "mutedForeground"}
          >
            {t("characterCount", { length, maxLength: characterLimit })}
          </AppText>
        )}
      </View>
      <InputBox
        className={inputProps.multiline ? "min-h-32" : "min-h-12"}
        {...inputProps}
        isInvalid={error !== undefined}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" color="mutedForeground" className="px-1">
          {hint}
        </AppText>
      )}
    </View>
  );
}
