import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { parseEventUrl } from "@candleday/domain/link/eventLink";
import { parseReminderId } from "@candleday/domain/reminder/notificationId";

import { useAppContext } from "../runtime/useAppContext";
import type { StackParamList } from "./routes";

/** Opens the event that a tapped notification or a deep link names, with the list beneath it. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<StackParamList>,
  isReady: boolean,
): void {
  const { services, dataStore } = useAppContext();

  useEffect(() => {
    if (!isReady) return;

    function openEvent(eventId: string, shouldCompose: boolean): void {
      const params = { eventId };
      const routes = [{ name: "Tabs" }, { name: "EventDetails", params }];
      const hasEvent = dataStore.getState().events.some(({ id }) => id === eventId);
      if (shouldCompose && hasEvent) routes.push({ name: "GreetingComposer", params });
      // A form with unsaved changes intercepts the reset and asks first.
      navigation.reset({ index: routes.length - 1, routes });
    }

    const unsubscribeFromResponses = services.notifier.subscribeToResponses((response) => {
      const reminder = parseReminderId(response.notificationId);
      if (reminder) openEvent(reminder.eventId, response.action === "sendGreeting");
    });
    const unsubscribeFromUrls = services.deepLinks.subscribeToUrls((url) => {
      const eventId = parseEventUrl(url);
      if (eventId !== null) openEvent(eventId, false);
    });
    return () => {
      unsubscribeFromResponses();
      unsubscribeFromUrls();
    };
  }, [navigation, isReady, services, dataStore]);
}
