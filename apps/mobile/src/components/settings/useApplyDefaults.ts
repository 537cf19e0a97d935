import { useState } from "react";

import type { Settings } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";

import { useAppContext, useAppData } from "../../runtime/useAppContext";
import { applyDefaultReminders } from "../../stores/eventActions";
import { confirmAction } from "../common/dialogs";
import { useExclusiveWriteAction } from "../common/useWriteAction";

type ApplyDefaults = {
  eventCount: number;
  /** True from a successful apply until a setting changes. */
  isApplied: boolean;
  confirmApply: () => void;
};

export function useApplyDefaults(): ApplyDefaults {
  const context = useAppContext();
  const runAction = useExclusiveWriteAction();
  const settings = useAppData((data) => data.settings);
  const eventCount = useAppData((data) => data.events.length);
  const [appliedSettings, setAppliedSettings] = useState<Settings | null>(null);

  async function applyDefaults(): Promise<void> {
    const isConfirmed = await confirmAction(context.services.dialogs, {
      title: t("settings:defaults.confirmApply", { count: eventCount }),
      message: t("settings:defaults.confirmApplyMessage"),
      confirmLabel: t("settings:defaults.confirmApplyAction"),
    });
    if (!isConfirmed) return;
    await applyDefaultReminders(context);
    setAppliedSettings(settings);
  }

  return {
    eventCount,
    isApplied: appliedSettings === settings,
    confirmApply: () => runAction(applyDefaults),
  };
}
