import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  type NotificationResponse as ExpoNotificationResponse,
  getLastNotificationResponse,
} from "expo-notifications";

import type { NotificationResponse, Unsubscribe } from "@candleday/platform";

export const GREETING_ACTION_ID = "sendGreeting";

export function subscribeToNotificationResponses(
  listener: (response: NotificationResponse) => void,
): Unsubscribe {
  let previousKey: string | null = null;

  function reportResponse(response: ExpoNotificationResponse): void {
    // The library keeps the last response, which a later subscriber would report again.
    clearLastNotificationResponse();
    const notificationId = response.notification.request.identifier;
    const action = response.actionIdentifier === GREETING_ACTION_ID ? "sendGreeting" : "open";
    // A tap during launch can arrive both as the last response and as an event.
    const key = `${action}/${notificationId}`;
    if (key === previousKey) return;
    previousKey = key;
    // Android leaves a notification displayed after one of its buttons is pressed.
    if (action === "sendGreeting") void dismissNotificationAsync(notificationId);
    listener({ notificationId, action });
  }

  const subscription = addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}
