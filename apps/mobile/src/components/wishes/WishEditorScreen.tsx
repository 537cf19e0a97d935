import Trash from "lucide-react-native/icons/trash";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";

import { NAME_PLACEHOLDER } from "@candleday/domain/text/namePlaceholder";
import { MAX_WISH_LENGTH } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Chip, ChipGroup } from "../common/Chip";
import { ScrollScreen } from "../common/ScrollScreen";
import { TextField } from "../common/TextField";
import { OccasionControl } from "./OccasionControl";
import { useWishForm } from "./useWishForm";

export function WishEditorScreen({ route }: ScreenProps<"WishEditor">): ReactElement {
  const { occasion, setOccasion, text, setText, error, confirmDelete } = useWishForm(route.params);
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<{ start: number; end: number }>(null);

  function insertPlaceholder(): void {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const prefix = text.slice(0, start);
    const separator = /[\p{L}\p{N},]$/u.test(prefix) ? " " : "";
    setText(prefix + separator + NAME_PLACEHOLDER + text.slice(end));
    inputRef.current?.focus();
  }

  return (
    <ScrollScreen>
      <OccasionControl value={occasion} onChange={setOccasion} />
      <TextField
        ref={inputRef}
        multiline
        autoFocus={route.params.wishId === undefined}
        label={t("wishes:editor.text")}
        placeholder={t("wishes:editor.placeholder")}
        hint={t("wishes:editor.hint")}
        value={text}
        onChangeText={setText}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
        error={error}
        characterLimit={MAX_WISH_LENGTH}
      />
      <ChipGroup>
        <Chip
          role="button"
          label={t("wishes:editor.insertName")}
          icon={UserRoundPlus}
          onPress={insertPlaceholder}
        />
      </ChipGroup>
      {confirmDelete && (
        <Button
          label={t("wishes:editor.deleteWish")}
          icon={Trash}
          variant="dangerText"
          onPress={confirmDelete}
        />
      )}
    </ScrollScreen>
  );
}
