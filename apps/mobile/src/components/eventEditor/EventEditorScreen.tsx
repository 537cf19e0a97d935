import { type ReactElement, useRef } from "react";
import { type TextInput, View } from "react-native";

import {
  EVENT_KINDS,
  MAX_NOTE_LENGTH,
  MAX_NOTIFICATION_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from "@candleday/domain/event/event";
import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { formatReminderText } from "../../sync/formatReminderText";
import { Card } from "../common/Card";
import { OffsetChips } from "../common/OffsetChips";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { SegmentedControl } from "../common/SegmentedControl";
import { TextField } from "../common/TextField";
import { TimeRow } from "../common/TimeRow";
import { DateSection } from "./DateSection";
import { TagSection } from "./TagSection";
import { useEventForm } from "./useEventForm";
import { useScrollToField } from "./useScrollToField";

export function EventEditorScreen({ route }: ScreenProps<"EventEditor">): ReactElement {
  const { scrollRef, trackFields, scrollToFirstField } = useScrollToField();
  const form = useEventForm(route.params, scrollToFirstField);
  const { values, changeValues, getError } = form;
  const dayRef = useRef<TextInput>(null);
  const defaultNotificationText = formatReminderText(
    { title: values.title.trim() || t("editor:sampleTitle"), customNotificationText: null },
    values.reminderOffsets.at(-1) ?? 0,
  );

  return (
    <ScrollScreen ref={scrollRef}>
      <View className="gap-3" onLayout={trackFields("title")}>
        <TextField
          label={t("editor:title")}
          placeholder={t(`editor:titlePlaceholder.${values.kind}`)}
          value={values.title}
          onChangeText={(title) => changeValues({ title })}
          error={getError("title")}
          characterLimit={MAX_TITLE_LENGTH}
          autoFocus={route.params.eventId === undefined}
          autoCapitalize={values.kind === "birthday" ? "words" : "sentences"}
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => dayRef.current?.focus()}
        />
        <SegmentedControl
          label={t("editor:kind")}
          options={EVENT_KINDS.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
          value={values.kind}
          onChange={(kind) => changeValues({ kind })}
        />
      </View>
      <DateSection form={form} dayRef={dayRef} onLayout={trackFields("day", "month", "year")} />
      <Section
        title={t("editor:remindMe")}
        footnote={values.reminderOffsets.length === 0 ? t("editor:noRemindersHint") : null}
      >
        <OffsetChips
          value={values.reminderOffsets}
          onChange={(reminderOffsets) => changeValues({ reminderOffsets })}
        />
        <Card>
          <TimeRow
            value={values.reminderTime}
            onChange={(reminderTime) => changeValues({ reminderTime })}
          />
        </Card>
      </Section>
      <TagSection form={form} onLayout={trackFields("newTagName")} />
      <TextField
        label={t("editor:notificationText")}
        placeholder={defaultNotificationText}
        hint={t("editor:notificationTextHint")}
        value={values.customNotificationText}
        onChangeText={(customNotificationText) => changeValues({ customNotificationText })}
        error={getError("customNotificationText")}
        characterLimit={MAX_NOTIFICATION_TEXT_LENGTH}
        onLayout={trackFields("customNotificationText")}
      />
      <TextField
        multiline
        label={t("editor:note")}
        placeholder={t("editor:notePlaceholder")}
        value={values.note}
        onChangeText={(note) => changeValues({ note })}
        error={getError("note")}
        characterLimit={MAX_NOTE_LENGTH}
        onLayout={trackFields("note")}
      />
      <TextField
        label={t("editor:phone")}
        placeholder={t("editor:phonePlaceholder")}
        value={values.phone}
        onChangeText={(phone) => changeValues({ phone })}
        error={getError("phone")}
        inputMode="tel"
        onLayout={trackFields("phone")}
      />
    </ScrollScreen>
  );
}
