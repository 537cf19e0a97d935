import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";

export function TransferHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View className="gap-0.5">
      <AppText role="heading" variant="countLarge" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <AppText color="mutedForeground">{subtitle}</AppText>
    </View>
  );
}
