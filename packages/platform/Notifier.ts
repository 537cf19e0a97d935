import type { LocalDateTime } from "@candleday/domain/date/localDateTime";
import type { SoundName } from "@candleday/domain/settings/settings";

import type { Unsubscribe } from "./Unsubscribe";

export type NotificationPermission = "undetermined" | "granted" | "denied";

export type NotificationResponse = { notificationId: string; action: "open" | "sendGreeting" };

export interface Notifier {
  /** True where `pending()` can list requests that the OS has dropped (Android). */
  readonly requiresRescheduleOnLaunch: boolean;
  /** Replaces a pending notification with the same `id`. Does nothing without permission. */
  schedule(
    id: string,
    fireAt: LocalDateTime,
    title: string,
    body: string,
    sound: SoundName,
    options?: { hasGreetingAction: boolean },
  ): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the ids of the pending notifications. */
  pending(): Promise<string[]>;
  /** Also "denied" when the user has blocked the Android channel of `sound`. */
  getPermission(sound: SoundName): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
