import MessageCircle from "lucide-react-native/icons/message-circle";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import { changeGreetingName, changeGreetingText } from "@candleday/domain/wish/greetingDraft";
import { personalizeWish } from "@candleday/domain/wish/personalizeWish";
import type { Wish } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import type { ScreenProps } from "../../navigation/routes";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { InputBox } from "../common/InputBox";
import { ListRow } from "../common/ListRow";
import { ScrollScreen } from "../common/ScrollScreen";
import { Section } from "../common/Section";
import { RecipientCard } from "./RecipientCard";
import { useGreetingComposer } from "./useGreetingComposer";

export function GreetingComposerScreen({ route }: ScreenProps<"GreetingComposer">): ReactElement {
  const { event, draft, setDraft, otherWishes, chooseWish, canSend, sendGreeting } =
    useGreetingComposer(route.params);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();
  const phone = event?.phone ?? null;

  async function showWish(wish: Wish): Promise<void> {
    if (await chooseWish(wish)) scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  const footer = (
    <>
      {phone !== null && (
        <Button
          label={t("greeting:sendSms")}
          icon={MessageCircle}
          disabled={!canSend}
          onPress={() => sendGreeting(phone)}
        />
      )}
      <Button
        label={phone === null ? t("greeting:send") : t("greeting:shareAnotherWay")}
        variant={phone === null ? "primary" : "secondary"}
        icon={Share}
        disabled={!canSend}
        onPress={() => sendGreeting(null)}
      />
    </>
  );

  return (
    <ScrollScreen ref={scrollRef} footer={footer}>
      <View className="gap-3">
        <RecipientCard
          event={event}
          name={draft.name}
          onChangeName={(name) => setDraft(changeGreetingName(draft, name))}
        />
        <InputBox
          multiline
          label={t("greeting:message")}
          placeholder={t("greeting:messagePlaceholder")}
          value={draft.text}
          onChangeText={(text) => setDraft(changeGreetingText(draft, text))}
          className="min-h-36"
        />
      </View>
      <Section title={t("greeting:otherWishes")}>
        <Card>
          {otherWishes.map((wish) => (
            <ListRow
              key={wish.id}
              label={personalizeWish(wish.text, draft.name)}
              trailing={null}
              onPress={() => showWish(wish)}
            />
          ))}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
