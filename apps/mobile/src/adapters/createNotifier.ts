import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { SoundName } from "@candleday/domain/settings/settings";
import { t } from "@candleday/i18n";
import type { Clock, NotificationPermission, Notifier } from "@candleday/platform";

import { createNotificationTrigger } from "./createNotificationTrigger";
import {
  GREETING_ACTION_ID,
  subscribeToNotificationResponses,
} from "./subscribeToNotificationResponses";

const GREETING_CATEGORY_ID = "greeting";

function toPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  // Android 13+ reports "denied" before the first prompt, and `granted: true` with "denied"
  // when notifications are off in system settings. So only `canAskAgain` shows a prompt can help.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function getAppPermission(): Promise<NotificationPermission> {
  return toPermission(await getPermissionsAsync());
}

function getSoundFileName(soundName: SoundName): string {
  return `${soundName}.wav`;
}

function getChannelId(soundName: SoundName): string {
  return `reminders_${soundName}`;
}

/** An Android channel's sound is immutable, so each sound has a channel of its own. */
async function registerChannel(channelId: string, soundName: SoundName): Promise<void> {
  await setNotificationChannelAsync(channelId, {
    name: t("notifications:channelName", { soundName: t(`notifications:sounds.${soundName}`) }),
    importance: AndroidImportance.HIGH,
    sound: getSoundFileName(soundName),
  });
}

async function registerGreetingCategory(): Promise<void> {
  await setNotificationCategoryAsync(GREETING_CATEGORY_ID, [
    {
      identifier: GREETING_ACTION_ID,
      buttonTitle: t("sendGreeting"),
      // Documented as the default, but iOS applies it only when it is explicit.
      options: { opensAppToForeground: true },
    },
  ]);
}

export function createNotifier(clock: Clock): Notifier {
  const isAndroid = Platform.OS === "android";

  // Without a handler, a reminder that fires while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requiresRescheduleOnLaunch: isAndroid,
    async schedule(id, fireAt, title, body, sound, options) {
      if ((await getAppPermission()) !== "granted") return;
      const channelId = getChannelId(sound);
      if (isAndroid) await registerChannel(channelId, sound);
      if (options?.hasGreetingAction) await registerGreetingCategory();
      const trigger = createNotificationTrigger(fireAt, channelId, clock);
      if (trigger === null) return;
      await scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: getSoundFileName(sound),
          ...(options?.hasGreetingAction && { categoryIdentifier: GREETING_CATEGORY_ID }),
        },
        trigger,
      });
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
    },
    cancelAll: cancelAllScheduledNotificationsAsync,
    async pending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async getPermission(sound) {
      const channel = isAndroid ? await getNotificationChannelAsync(getChannelId(sound)) : null;
      return channel?.importance === AndroidImportance.NONE ? "denied" : getAppPermission();
    },
    async requestPermission() {
      const status = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return toPermission(status);
    },
    subscribeToResponses: subscribeToNotificationResponses,
  };
}
