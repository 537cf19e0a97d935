import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { t } from "@candleday/i18n";

import { useAppContext, useAppData, useReminderState } from "../../runtime/useAppContext";
import { requestNotificationPermission } from "../../stores/permissionActions";
import { Banner } from "./Banner";

/** Says why reminders that are switched on cannot arrive, and offers the fix. */
export function ReminderBanner(): ReactElement | null {
  const context = useAppContext();
  const isEnabled = useAppData((data) => data.settings.notificationsEnabled);
  const permission = useReminderState((state) => state.permission);
  const hasSyncFailed = useReminderState((state) => state.hasSyncFailed);

  if (!isEnabled) return null;
  if (permission === "denied") {
    const action = {
      label: t("openSettings"),
      onPress: context.services.device.openSystemSettings,
    };
    return <Banner icon={BellOff} message={t("events:banner.denied")} action={action} />;
  }
  // iOS has no notification switch in its settings until the app has asked.
  if (permission === "undetermined") {
    const action = {
      label: t("events:banner.allow"),
      onPress: () => requestNotificationPermission(context),
    };
    return <Banner icon={BellRing} message={t("events:banner.undetermined")} action={action} />;
  }
  if (!hasSyncFailed) return null;
  const action = { label: t("retry"), onPress: context.requestSync };
  return (
    <Banner
      icon={TriangleAlert}
      tone="danger"
      message={t("events:banner.syncFailed")}
      action={action}
    />
  );
}
