import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MoonStar from "lucide-react-native/icons/moon-star";
import Music from "lucide-react-native/icons/music";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { addDays, compareDates } from "@candleday/domain/date/calendarDate";
import { formatDate, t } from "@candleday/i18n";

import { useAppContext, useAppData, useReminderState, useToday } from "../../runtime/useAppContext";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { ReminderBanner } from "../common/ReminderBanner";
import { Section } from "../common/Section";
import { TimeRow } from "../common/TimeRow";
import { ReminderSwitch } from "./ReminderSwitch";
import { useSettings } from "./useSettings";

function useScheduleNote(): string | null {
  const today = useToday();
  const isEnabled = useAppData((data) => data.settings.notificationsEnabled);
  const { permission, hasSyncFailed, firstUnscheduledAt } = useReminderState((state) => state);
  if (!isEnabled) return t("settings:remindersOff");
  if (permission !== "granted" || hasSyncFailed || firstUnscheduledAt === null) return null;
  const lastCoveredDate = addDays(firstUnscheduledAt, -1);
  const date = compareDates(lastCoveredDate, today) < 0 ? today : lastCoveredDate;
  return t("settings:remindersUntil", { date: formatDate(date) });
}

export function NotificationSection(): ReactElement {
  const navigation = useNavigation();
  const { device } = useAppContext().services;
  const { settings, changeSettings } = useSettings();
  const offsetSummary = settings.defaultOffsets
    .map((count) => t("shortOffset", { count }))
    .join(", ");
  return (
    <Section title={t("settings:notifications")} footnote={useScheduleNote()}>
      <ReminderBanner />
      <Card>
        <ListRow icon={Bell} label={t("settings:reminders")} trailing={<ReminderSwitch />} />
        <ListRow
          icon={CalendarClock}
          label={t("settings:defaults.label")}
          value={offsetSummary || t("settings:defaults.none")}
          onPress={() => navigation.navigate("ReminderDefaults")}
        />
        <TimeRow
          label={t("settings:defaults.time")}
          value={settings.defaultTime}
          onChange={(defaultTime) => changeSettings({ defaultTime })}
        />
        <ListRow
          icon={Music}
          label={t("settings:sound.title")}
          value={t(`notifications:sounds.${settings.soundName}`)}
          onPress={() => navigation.navigate("SoundPicker")}
        />
        {/* Android hibernates an app that is unused for months, which cancels its alarms. */}
        {Platform.OS === "android" && (
          <ListRow
            icon={MoonStar}
            label={t("settings:hibernation.label")}
            description={t("settings:hibernation.description")}
            onPress={device.openSystemSettings}
          />
        )}
      </Card>
    </Section>
  );
}
