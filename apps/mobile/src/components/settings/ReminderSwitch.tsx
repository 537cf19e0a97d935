import { type ReactElement, useState } from "react";
import { Switch } from "react-native";

import { t } from "@candleday/i18n";

import { useTheme } from "../../theme/ThemeProvider";
import { useSettings } from "./useSettings";

export function ReminderSwitch(): ReactElement {
  const { colors } = useTheme();
  const { settings, changeSettings } = useSettings();
  // Without it, the native switch would snap back until the write commits.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function switchReminders(notificationsEnabled: boolean): Promise<void> {
    setPendingValue(notificationsEnabled);
    await changeSettings({ notificationsEnabled });
    setPendingValue(null);
  }

  return (
    <Switch
      testID="switch"
      accessibilityLabel={t("settings:reminders")}
      value={pendingValue ?? settings.notificationsEnabled}
      onValueChange={switchReminders}
      trackColor={{ true: colors.accentFill, false: colors.subtleForeground }}
      thumbColor={colors.onFill}
    />
  );
}
