import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

type ScreenHeaderProps = {
  title: ReactNode;
  /** The actions beside the title. */
  children?: ReactNode;
};

export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-3">
      <AppText role="heading" variant="screenTitle" className="shrink" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <View className="flex-row items-center gap-1">{children}</View>
    </View>
  );
}
