import { useState } from "react";

import { countEventsByTag } from "@candleday/domain/tag/countEventsByTag";
import { getDefaultTagColor, validateTagName } from "@candleday/domain/tag/tag";
import { t } from "@candleday/i18n";

import { useAppContext } from "../../runtime/useAppContext";
import { addTag, deleteTag, updateTag } from "../../stores/tagActions";
import { confirmAction } from "../common/dialogs";
import { useDataSnapshot } from "../common/useDataSnapshot";
import { useHeaderButton } from "../common/useHeaderButton";
import { useModalForm } from "../common/useModalForm";

type TagForm = {
  name: string;
  setName: (name: string) => void;
  color: string;
  setColor: (color: string) => void;
  error: string | undefined;
  /** Null for a new tag. */
  confirmDelete: (() => void) | null;
};

export function useTagForm(tagId: string | undefined): TagForm {
  const context = useAppContext();
  const { tags, events } = useDataSnapshot();
  const tag = tags.find(({ id }) => id === tagId);
  const initialValues = tag ?? { name: "", color: getDefaultTagColor(tags.length) };
  const [name, setName] = useState(initialValues.name);
  const [color, setColor] = useState(initialValues.color);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const commitForm = useModalForm(name !== initialValues.name || color !== initialValues.color);
  const otherNames = tags.filter((other) => other !== tag).map((other) => other.name);
  const result = validateTagName(name, otherNames);

  function submitForm(): void {
    setHasSubmitted(true);
    if (result.status === "invalid") return;
    const fields = { name: result.name, color };
    void commitForm(() =>
      tag ? updateTag(context, { ...tag, ...fields }) : addTag(context, fields),
    );
  }
  useHeaderButton("headerRight", { label: t("save"), onPress: submitForm, isPrimary: true });

  async function confirmDelete(id: string): Promise<void> {
    const isConfirmed = await confirmAction(context.services.dialogs, {
      title: t("tags:confirmDelete", { name: initialValues.name }),
      message: t("tags:confirmDeleteMessage", { count: countEventsByTag(events).get(id) ?? 0 }),
      confirmLabel: t("delete"),
    });
    if (isConfirmed) await commitForm(() => deleteTag(context, id));
  }

  return {
    name,
    setName,
    color,
    setColor,
    error:
      hasSubmitted && result.status === "invalid" ? t(`tagErrors.${result.errorCode}`) : undefined,
    confirmDelete: tag ? () => confirmDelete(tag.id) : null,
  };
}
