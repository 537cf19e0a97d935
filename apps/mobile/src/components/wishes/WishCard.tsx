import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { Fragment, type ReactElement } from "react";
import { View } from "react-native";

import { NAME_PLACEHOLDER_PATTERN } from "@candleday/domain/text/namePlaceholder";
import { personalizeWish } from "@candleday/domain/wish/personalizeWish";
import type { Wish } from "@candleday/domain/wish/wish";
import { t } from "@candleday/i18n";

import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { TextButton } from "../common/TextButton";
import { useShareText } from "../common/useShareText";

/** Shows each name placeholder as a highlighted word. */
function WishText({ text }: { text: string }): ReactElement {
  const [firstPart, ...laterParts] = text.split(NAME_PLACEHOLDER_PATTERN);
  return (
    <AppText variant="wish" className="pr-2">
      {firstPart}
      {laterParts.map((part, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a part has no identity but its index.
        <Fragment key={index}>
          <AppText variant="wish" color="accent" className="rounded-md bg-accentMuted">
            {`\u202f${t("wishes:name")}\u202f`}
          </AppText>
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

export function WishCard({ wish }: { wish: Wish }): ReactElement {
  const navigation = useNavigation();
  const shareText = useShareText();
  const text = personalizeWish(wish.text, "");
  return (
    <View className="rounded-card bg-card pb-1 pl-4 pr-2 pt-3.5">
      <WishText text={wish.text} />
      <View className="flex-row items-center">
        <AppText variant="secondary" color="mutedForeground" className="flex-1">
          {wish.builtIn ? "" : t("wishes:yourWish")}
        </AppText>
        <IconButton
          label={wish.builtIn ? t("wishes:copyWish", { text }) : t("wishes:editWish", { text })}
          icon={wish.builtIn ? Copy : Pencil}
          onPress={() =>
            navigation.navigate("WishEditor", { occasion: wish.occasion, wishId: wish.id })
          }
        />
        <IconButton
          label={t("wishes:shareWish", { text })}
          icon={Share}
          onPress={() => shareText(text)}
        />
        <TextButton
          label={t("wishes:use")}
          accessibilityLabel={t("wishes:useWish", { text })}
          onPress={() => navigation.navigate("GreetingComposer", { wishId: wish.id })}
        />
      </View>
    </View>
  );
}
