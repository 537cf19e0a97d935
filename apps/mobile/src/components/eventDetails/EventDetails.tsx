import Phone from "lucide-react-native/icons/phone";
import Send from "lucide-react-native/icons/send";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CalendarEvent } from "@candleday/domain/event/event";
import { formatPhone } from "@candleday/domain/phone/phone";
import { formatDate, joinDetails, t } from "@candleday/i18n";

import { useToday } from "../../runtime/useAppContext";
import { formatReminderText } from "../../sync/formatReminderText";
import { isLongTitle } from "../../theme/typography";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { StatCard } from "../common/StatCard";
import { TagBadge } from "../common/TagBadge";
import { useEventTags } from "../common/useEventTags";
import { listEventStats } from "./listEventStats";
import { ReminderSection } from "./ReminderSection";

function TextSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Section title={title}>
      <Card>
        <AppText selectable className="p-3.5">
          {text}
        </AppText>
      </Card>
    </Section>
  );
}

type EventDetailsProps = { event: CalendarEvent; onSendGreeting: () => void; onDelete: () => void };

export function EventDetails({ event, onSendGreeting, onDelete }: EventDetailsProps): ReactElement {
  const today = useToday();
  const tags = useEventTags(event);
  return (
    <ScrollScreen>
      <View className="items-center gap-1">
        <Avatar event={event} size={84} />
        <AppText
          role="heading"
          variant={isLongTitle(event.title) ? "count" : "countLarge"}
          className="mt-2 w-full text-center"
        >
          {event.title}
        </AppText>
        <AppText color="mutedForeground" className="text-center">
          {joinDetails([t(`kinds.${event.kind}`), formatDate(event)])}
        </AppText>
        {tags.length > 0 && (
          <View className="mt-2 w-full flex-row flex-wrap justify-center gap-1.5">
            {tags.map((tag) => (
              <TagBadge key={tag.id} tag={tag} surface="background" />
            ))}
          </View>
        )}
      </View>
      <View className="gap-3">
        <StatCard stats={listEventStats(event, today)} />
        <Button label={t("sendGreeting")} icon={Send} onPress={onSendGreeting} />
      </View>
      {event.note !== "" && <TextSection title={t("events:details.note")} text={event.note} />}
      <ReminderSection event={event} />
      {event.customNotificationText !== null && (
        <TextSection
          title={t("events:details.notificationText")}
          text={formatReminderText(event, 0)}
        />
      )}
      {event.phone !== null && (
        <Card>
          <ListRow
            icon={Phone}
            label={t("events:details.phone")}
            value={formatPhone(event.phone)}
          />
        </Card>
      )}
      <Button
        label={t("events:details.deleteEvent")}
        icon={Trash}
        variant="dangerText"
        onPress={onDelete}
      />
    </ScrollScreen>
  );
}
