import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, type Ref, useState } from "react";
import { Keyboard, type TextInput, View, type ViewProps } from "react-native";

import { getMonthName, t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { getBorderClassName, InputBox } from "../common/InputBox";
import { Section } from "../common/Section";
import { Touchable } from "../common/Touchable";
import { MonthOptions } from "./MonthOptions";
import type { EventForm } from "./useEventForm";

type DateSectionProps = Pick<ViewProps, "onLayout"> & { form: EventForm; dayRef: Ref<TextInput> };

function getHint({ values: { day, month, year }, isDuplicate }: EventForm): string | null {
  if (isDuplicate) return t("editor:duplicateHint");
  if (Number(day) === 29 && month === 2) return t("editor:leapDayHint");
  return year === "" ? t("editor:yearHint") : null;
}

export function DateSection({ form, dayRef, onLayout }: DateSectionProps): ReactElement {
  const { values, changeValues, getError } = form;
  const { isStacked, fontMultiplier } = useTheme();
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const monthName = values.month === null ? null : getMonthName(values.month);
  const errors = [getError("day"), getError("month"), getError("year")].flatMap(
    (error) => error ?? [],
  );
  // A day that the month lacks is an error of both fields.
  const isMonthInvalid =
    getError("month") !== undefined || (getError("day") !== undefined && values.day !== "");

  return (
    <Section
      title={t("editor:date")}
      footnote={errors.length > 0 ? null : getHint(form)}
      onLayout={onLayout}
    >
      <View className={isStacked ? "gap-2" : "flex-row gap-2"}>
        <View className={`flex-row gap-2 ${isStacked ? "" : "flex-1"}`}>
          <InputBox
            ref={dayRef}
            label={t("editor:day")}
            placeholder={t("editor:day")}
            value={values.day}
            onChangeText={(day) => changeValues({ day })}
            onFocus={() => setIsMonthOpen(false)}
            inputMode="numeric"
            maxLength={2}
            isInvalid={getError("day") !== undefined}
            className="min-h-12"
            style={{ width: 68 * fontMultiplier }}
          />
          <Touchable
            label={monthName ? `${t("editor:month")}, ${monthName}` : t("editor:month")}
            aria-expanded={isMonthOpen}
            onPress={() => {
              Keyboard.dismiss();
              setIsMonthOpen(!isMonthOpen);
            }}
            className={`min-h-12 flex-1 flex-row items-center justify-between rounded-input border bg-card pl-3.5 pr-2.5 ${getBorderClassName(isMonthInvalid, isMonthOpen)}`}
          >
            <AppText color={monthName ? "foreground" : "subtleForeground"} className="shrink">
              {monthName ?? t("editor:month")}
            </AppText>
            <Icon icon={isMonthOpen ? ChevronUp : ChevronDown} size={18} />
          </Touchable>
        </View>
        <InputBox
          label={t("editor:year")}
          placeholder={t("editor:yearPlaceholder")}
          value={values.year}
          onChangeText={(year) => changeValues({ year })}
          onFocus={() => setIsMonthOpen(false)}
          inputMode="numeric"
          maxLength={4}
          isInvalid={getError("year") !== undefined}
          className="min-h-12"
          style={isStacked ? undefined : { width: 76 * fontMultiplier }}
        />
      </View>
      {errors.map((error) => (
        <FieldError key={error} message={error} />
      ))}
      {isMonthOpen && (
        <MonthOptions
          value={values.month}
          onChange={(month) => {
            changeValues({ month });
            setIsMonthOpen(false);
          }}
        />
      )}
    </Section>
  );
}
