import type { ReactElement } from "react";
import { useStore } from "zustand";

import type { NotificationResponse } from "@candleday/platform";

import type { FakeNotifier } from "../../test/fakes/createFakeNotifier";

/** Stands in for the expanded system notification, and shows the latest one delivered. */
export function NotificationOverlay({ notifier }: { notifier: FakeNotifier }): ReactElement | null {
  const notification = useStore(notifier.store, (state) => state.deliveredNotifications.at(-1));
  if (!notification) return null;

  const dismissNotifications = (): void => notifier.store.setState({ deliveredNotifications: [] });
  const sendResponse = (action: NotificationResponse["action"]): void => {
    dismissNotifications();
    notifier.tapNotification(notification.id, action);
  };

  return (
    <div role="dialog" aria-label="Notification" className="system-surface notification">
      <strong>{notification.title}</strong>
      <p>{notification.body}</p>
      <div className="actions">
        <button type="button" onClick={() => sendResponse("open")}>
          Open
        </button>
        {notification.hasGreetingAction && (
          <button type="button" onClick={() => sendResponse("sendGreeting")}>
            Send greeting
          </button>
        )}
        <button type="button" onClick={dismissNotifications}>
          Dismiss
        </button>
      </div>
    </div>
  );
}
