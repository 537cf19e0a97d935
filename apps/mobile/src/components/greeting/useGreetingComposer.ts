import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { CalendarEvent } from "@candleday/domain/event/event";
import {
  createGreetingDraft,
  type GreetingDraft,
  getGreetingMessage,
  getGreetingName,
  getWishOccasion,
} from "@candleday/domain/wish/greetingDraft";
import type { Wish } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import type { StackParamList } from "../../navigation/routes";
import { useAppContext, useAppData } from "../../runtime/useAppContext";
import { confirmAction } from "../common/dialogs";
import { useHeaderButton } from "../common/useHeaderButton";
import { useModalForm } from "../common/useModalForm";
import { useShareText } from "../common/useShareText";
import { useWishes } from "../common/useWishes";

type GreetingComposer = {
  event: CalendarEvent | undefined;
  draft: GreetingDraft;
  setDraft: (draft: GreetingDraft) => void;
  otherWishes: Wish[];
  /** Resolves with whether the wish replaced the text. */
  chooseWish: (wish: Wish) => Promise<boolean>;
  canSend: boolean;
  /** Opens SMS to `phone`, or the share sheet when it is null or SMS cannot open. */
  sendGreeting: (phone: string | null) => Promise<void>;
};

export function useGreetingComposer({
  eventId,
  wishId,
}: StackParamList["GreetingComposer"]): GreetingComposer {
  const navigation = useNavigation();
  const { dialogs, messenger } = useAppContext().services;
  const shareText = useShareText();
  const event = useAppData((data) => data.events.find(({ id }) => id === eventId));
  const allWishes = useWishes();
  const requestedWish = allWishes.find(({ id }) => id === wishId);
  const occasion = requestedWish?.occasion ?? getWishOccasion(event);
  const wishes = allWishes.filter((wish) => wish.occasion === occasion);

  const [draft, setDraft] = useState(() => {
    // The user's own wishes can be meant for one person, so the default is a built-in one.
    const initialWish = requestedWish ?? wishes.find(({ builtIn }) => builtIn);
    return createGreetingDraft(initialWish?.text ?? "", getGreetingName(event));
  });
  const [sharedMessage, setSharedMessage] = useState<string | null>(null);
  const message = getGreetingMessage(draft);
  const hasTypedText = draft.isEdited && message !== "";
  useModalForm(hasTypedText && message !== sharedMessage);

  // The keyboard covers the send buttons, and its return key only adds a line.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const doneButton = {
    label: t("done"),
    isPrimary: true,
    onPress: () => (isKeyboardVisible ? Keyboard.dismiss() : navigation.goBack()),
  };
  useHeaderButton("headerRight", isKeyboardVisible || sharedMessage !== null ? doneButton : null);

  async function chooseWish(wish: Wish): Promise<boolean> {
    const canReplace =
      !hasTypedText ||
      (await confirmAction(dialogs, {
        title: t("greeting:confirmReplace.title"),
        message: t("greeting:confirmReplace.message"),
        confirmLabel: t("greeting:confirmReplace.confirm"),
        cancelLabel: t("greeting:confirmReplace.cancel"),
      }));
    if (canReplace) setDraft(createGreetingDraft(wish.text, draft.name));
    return canReplace;
  }

  async function sendGreeting(phone: string | null): Promise<void> {
    const hasOpenedSms = phone !== null && (await messenger.openSms(phone, message));
    if (hasOpenedSms || (await shareText(message))) setSharedMessage(message);
  }

  return {
    event,
    draft,
    setDraft,
    otherWishes: wishes.filter(({ text }) => text !== draft.template),
    chooseWish,
    canSend: message !== "",
    sendGreeting,
  };
}
