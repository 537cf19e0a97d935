import {
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";

import { useTheme } from "../theme/ThemeProvider";
import type { StackParamList } from "./routes";
import { StackNavigator } from "./StackNavigator";
import { useExternalNavigation } from "./useExternalNavigation";

const SYSTEM_FONTS: Theme["fonts"] = {
  regular: { fontFamily: "System", fontWeight: "400" },
  medium: { fontFamily: "System", fontWeight: "500" },
  bold: { fontFamily: "System", fontWeight: "600" },
  heavy: { fontFamily: "System", fontWeight: "700" },
};

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: SYSTEM_FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.outline,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}

export function Navigation({ isFirstLaunch }: { isFirstLaunch: boolean }): ReactElement {
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(navigationRef, isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator initialRouteName={isFirstLaunch ? "Onboarding" : "Tabs"} />
    </NavigationContainer>
  );
}
