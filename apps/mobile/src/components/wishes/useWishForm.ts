import { useState } from "react";

import { type WishErrorCode, type WishOccasion, wishTextSchema } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import type { StackParamList } from "../../navigation/routes";
import { useAppContext } from "../../runtime/useAppContext";
import { addWish, deleteWish, updateWish } from "../../stores/wishActions";
import { confirmAction } from "../common/dialogs";
import { useHeaderButton } from "../common/useHeaderButton";
import { useModalForm } from "../common/useModalForm";
import { useWishes } from "../common/useWishes";

type WishForm = {
  occasion: WishOccasion;
  setOccasion: (occasion: WishOccasion) => void;
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  /** Null unless the form edits one of the user's stored wishes. */
  confirmDelete: (() => void) | null;
};

export function useWishForm(params: StackParamList["WishEditor"]): WishForm {
  const context = useAppContext();
  // A snapshot, so that the form keeps its wish while the modal closes after a deletion.
  const [sourceWish] = useState(useWishes().find(({ id }) => id === params.wishId));
  const ownWish = sourceWish?.builtIn ? undefined : sourceWish;
  const initialText = sourceWish?.text ?? "";
  const [occasion, setOccasion] = useState(params.occasion);
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const commitForm = useModalForm(text !== initialText || occasion !== params.occasion);
  const result = wishTextSchema.safeParse(text);
  const errorCode = result.error?.issues[0]?.message as WishErrorCode | undefined;

  function submitForm(): void {
    setHasSubmitted(true);
    if (!result.success) return;
    const fields = { occasion, text: result.data };
    void commitForm(() =>
      ownWish ? updateWish(context, { ...ownWish, ...fields }) : addWish(context, fields),
    );
  }
  useHeaderButton("headerRight", { label: t("save"), onPress: submitForm, isPrimary: true });

  async function confirmDelete(wishId: string): Promise<void> {
    const isConfirmed = await confirmAction(context.services.dialogs, {
      title: t("wishes:editor.confirmDelete"),
      message: t("wishes:editor.confirmDeleteMessage"),
      confirmLabel: t("delete"),
    });
    if (isConfirmed) await commitForm(() => deleteWish(context, wishId));
  }

  return {
    occasion,
    setOccasion,
    text,
    setText,
    error: hasSubmitted && errorCode ? t(`wishes:editor.errors.${errorCode}`) : undefined,
    confirmDelete: ownWish ? () => confirmDelete(ownWish.id) : null,
  };
}
