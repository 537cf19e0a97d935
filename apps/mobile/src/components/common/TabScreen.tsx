import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "./AppText";

/** The frame of a screen without a native header: it keeps content below the status bar. */
export function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      {children}
    </View>
  );
}

type ScreenHeaderProps = { title: ReactNode /** Actions. */; children?: ReactNode };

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
