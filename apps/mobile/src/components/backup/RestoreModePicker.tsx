import type { ReactElement } from "react";
import { View } from "react-native";

import { t } from "@candleday/i18n";

import type { RestoreMode } from "../../stores/restoreActions";
import { Card } from "../common/Card";
import { CheckMark } from "../common/CheckMark";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import type { RestoreCounts } from "./useRestore";

const RESTORE_MODES: RestoreMode[] = ["merge", "replace"];

function formatModeEffect(mode: RestoreMode, counts: RestoreCounts): string {
  if (mode === "replace") return t("backup:restore.replaceRemoves", { count: counts.storedCount });
  const addedText = t("backup:restore.mergeAdds", { count: counts.addedCount });
  if (counts.skippedCount === 0) return addedText;
  return `${addedText} ${t("backup:restore.mergeSkips", { count: counts.skippedCount })}`;
}

type RestoreModePickerProps = {
  value: RestoreMode;
  onChange: (mode: RestoreMode) => void;
  counts: RestoreCounts;
  disabled: boolean;
};

export function RestoreModePicker({
  value,
  onChange,
  counts,
  disabled,
}: RestoreModePickerProps): ReactElement {
  return (
    <Section title={t("backup:restore.modeSection")}>
      <View role="radiogroup" aria-label={t("backup:restore.modeSection")}>
        <Card>
          {RESTORE_MODES.map((mode) => (
            <ListRow
              key={mode}
              role="radio"
              aria-checked={mode === value}
              disabled={disabled}
              label={t(`backup:restore.${mode}`)}
              description={formatModeEffect(mode, counts)}
              leading={<CheckMark isChecked={mode === value} />}
              trailing={null}
              onPress={() => onChange(mode)}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}
