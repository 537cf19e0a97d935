import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { OffsetChips } from "../common/OffsetChips";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { TimeRow } from "../common/TimeRow";
import { useApplyDefaults } from "./useApplyDefaults";
import { useSettings } from "./useSettings";

export function ReminderDefaultsScreen(): ReactElement {
  const { settings, changeSettings } = useSettings();
  const { eventCount, isApplied, confirmApply } = useApplyDefaults();
  return (
    <ScrollScreen>
      <Section title={t("editor:remindMe")} footnote={t("settings:defaults.note")}>
        <OffsetChips
          value={settings.defaultOffsets}
          onChange={(defaultOffsets) => changeSettings({ defaultOffsets })}
        />
        <Card>
          <TimeRow
            value={settings.defaultTime}
            onChange={(defaultTime) => changeSettings({ defaultTime })}
          />
        </Card>
      </Section>
      {isApplied && (
        <Banner
          icon={CircleCheck}
          tone="success"
          message={t("settings:defaults.applied", { count: eventCount })}
        />
      )}
      {!isApplied && eventCount > 0 && (
        <Button label={t("settings:defaults.apply")} variant="secondary" onPress={confirmApply} />
      )}
    </ScrollScreen>
  );
}
