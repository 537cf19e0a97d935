import Check from "lucide-react-native/icons/check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_TAG_NAME_LENGTH, TAG_COLORS } from "@candleday/domain/tag/tag";
import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { TextField } from "../common/TextField";
import { Touchable } from "../common/Touchable";
import { useTagForm } from "./useTagForm";

const COLOR_NAMES = Object.keys(TAG_COLORS) as (keyof typeof TAG_COLORS)[];

export function TagEditorScreen({ route }: ScreenProps<"TagEditor">): ReactElement {
  const { tagId } = route.params;
  const { name, setName, color, setColor, error, confirmDelete } = useTagForm(tagId);
  return (
    <ScrollScreen>
      <TextField
        autoFocus={tagId === undefined}
        label={t("tags:name")}
        placeholder={t("tags:namePlaceholder")}
        value={name}
        onChangeText={setName}
        error={error}
        characterLimit={MAX_TAG_NAME_LENGTH}
        enterKeyHint="done"
      />
      <Section title={t("tags:color")}>
        <View
          role="radiogroup"
          aria-label={t("tags:color")}
          className="flex-row flex-wrap rounded-card bg-card p-2"
        >
          {COLOR_NAMES.map((colorName) => {
            const value = TAG_COLORS[colorName];
            return (
              <Touchable
                key={colorName}
                role="radio"
                label={t(`tags:colors.${colorName}`)}
                aria-checked={value === color}
                onPress={() => setColor(value)}
                className="w-1/4 items-center py-2"
              >
                <View
                  className="size-11 items-center justify-center rounded-full"
                  style={{ backgroundColor: value }}
                >
                  {value === color && <Icon icon={Check} color="onFill" size={22} />}
                </View>
              </Touchable>
            );
          })}
        </View>
      </Section>
      {confirmDelete && (
        <Button
          label={t("tags:deleteTag")}
          icon={Trash}
          variant="dangerText"
          onPress={confirmDelete}
        />
      )}
    </ScrollScreen>
  );
}
