import { type ReactElement, useState } from "react";

import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { useAppData } from "../../runtime/useAppContext";
import { useDeleteEvents } from "../common/useDeleteEvents";
import { useHeaderButton } from "../common/useHeaderButton";
import { EventDetails } from "./EventDetails";
import { EventNotFoundState } from "./EventNotFoundState";

export function EventDetailsScreen({
  navigation,
  route,
}: ScreenProps<"EventDetails">): ReactElement {
  const { eventId } = route.params;
  const storedEvent = useAppData((data) => data.events.find(({ id }) => id === eventId));
  // A deleted event stays on screen while the screen slides away.
  const [event, setEvent] = useState(storedEvent);
  if (storedEvent && storedEvent !== event) setEvent(storedEvent);
  const deleteEvents = useDeleteEvents(() => navigation.goBack());

  const openEditor = (): void => navigation.navigate("EventEditor", { eventId });
  useHeaderButton("headerRight", event ? { label: t("edit"), onPress: openEditor } : null);

  if (!event) return <EventNotFoundState />;
  return (
    <EventDetails
      event={event}
      onSendGreeting={() => navigation.navigate("GreetingComposer", { eventId })}
      onDelete={() => deleteEvents([eventId])}
    />
  );
}
