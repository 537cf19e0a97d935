import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { t } from "@candleday/i18n";

import { Chip, ChipGroup } from "../common/Chip";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { InputBox } from "../common/InputBox";
import { Section } from "../common/Section";
import type { EventForm } from "./useEventForm";
import { useTagSelection } from "./useTagSelection";

type TagSectionProps = Pick<ViewProps, "onLayout"> & { form: EventForm };

export function TagSection({ form, onLayout }: TagSectionProps): ReactElement {
  const selection = useTagSelection(form);
  return (
    <Section title={t("editor:tags")} onLayout={onLayout}>
      <ChipGroup>
        {selection.options.map(({ name, color, isSelected }) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            dotColor={color}
            isSelected={isSelected}
            onPress={() => selection.toggleTag(name)}
          />
        ))}
        {!selection.isAdding && (
          <Chip
            role="button"
            label={t("editor:newTag")}
            icon={Plus}
            onPress={selection.startAdding}
          />
        )}
      </ChipGroup>
      {selection.isAdding && (
        <View className="flex-row items-center gap-2">
          <InputBox
            autoFocus
            label={t("editor:newTagName")}
            placeholder={t("editor:newTagName")}
            value={form.values.newTagName}
            onChangeText={selection.changeNewName}
            onSubmitEditing={selection.confirmNewName}
            enterKeyHint="done"
            isInvalid={selection.error !== undefined}
            className="min-h-12 min-w-0 flex-1"
          />
          <IconButton
            label={t("editor:addTag")}
            icon={Check}
            variant="primary"
            onPress={selection.confirmNewName}
          />
        </View>
      )}
      {selection.error !== undefined && <FieldError message={selection.error} />}
    </Section>
  );
}
