import "../global.css";

import { Lora_600SemiBold } from "@expo-google-fonts/lora/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { StartupErrorScreen } from "./components/startup/StartupErrorScreen";
import { LoadedApp } from "./LoadedApp";
import type { Runtime } from "./runtime/createRuntime";
import { useStartup } from "./runtime/useStartup";
import { ThemeProvider } from "./theme/ThemeProvider";
import { SERIF_FONT } from "./theme/typography";

type AppProps = {
  runtime: Runtime;
  /** Called once there is a screen to show. Until then the app renders nothing. */
  onReady?: () => void;
};

export function App({ runtime, onReady }: AppProps): ReactElement {
  const { state, retryStartup } = useStartup(runtime);
  const [isFontLoaded, fontError] = useFonts({ [SERIF_FONT]: Lora_600SemiBold });
  const isReady = state.status !== "loading" && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {isReady && state.status === "ready" && (
            <LoadedApp
              context={state.context}
              isFirstLaunch={state.isFirstLaunch}
              onRecover={retryStartup}
            />
          )}
          {isReady && state.status === "failed" && (
            <ThemeProvider fontScale={state.fontScale}>
              <StartupErrorScreen isNewerSchema={state.isNewerSchema} onRetry={retryStartup} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
