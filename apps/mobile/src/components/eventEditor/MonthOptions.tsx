import type { ReactElement } from "react";
import { View } from "react-native";

import { getMonthName, t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

type MonthOptionsProps = { value: number | null; onChange: (month: number) => void };

export function MonthOptions({ value, onChange }: MonthOptionsProps): ReactElement {
  const { isStacked } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t("editor:month")}
      className="flex-row flex-wrap rounded-card bg-card p-1.5"
    >
      {MONTHS.map((month) => (
        <Touchable
          key={month}
          role="radio"
          label={getMonthName(month)}
          aria-checked={month === value}
          onPress={() => onChange(month)}
          className={`min-h-11 w-[33.3%] items-center justify-center rounded-input ${month === value ? "bg-foreground" : "bg-card"}`}
        >
          <AppText variant="label" color={month === value ? "onForeground" : "foreground"}>
            {getMonthName(month, isStacked ? "short" : "long")}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
