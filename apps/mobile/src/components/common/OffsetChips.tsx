import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";

import { REMINDER_OFFSETS, type ReminderOffset } from "@candleday/domain/event/event";
import { sortOffsets } from "@candleday/domain/event/eventSchema";
import { t } from "@candleday/i18n";

import { Chip, ChipGroup } from "./Chip";

type OffsetChipsProps = { value: ReminderOffset[]; onChange: (value: ReminderOffset[]) => void };

export function OffsetChips({ value, onChange }: OffsetChipsProps): ReactElement {
  return (
    <ChipGroup>
      {REMINDER_OFFSETS.map((offset) => {
        const isSelected = value.includes(offset);
        const toggledValue = isSelected
          ? value.filter((selectedOffset) => selectedOffset !== offset)
          : sortOffsets([...value, offset]);
        const fullLabel = t("offset", { count: offset });
        return (
          <Chip
            key={offset}
            role="checkbox"
            label={offset <= 1 ? fullLabel : t("shortOffset", { count: offset })}
            accessibilityLabel={fullLabel}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(toggledValue)}
          />
        );
      })}
    </ChipGroup>
  );
}
