import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { ErrorBoundary } from "./components/startup/ErrorBoundary";
import { Navigation } from "./navigation/Navigation";
import { writeCachedFontScale } from "./repositories/preferenceRepository";
import type { AppContext } from "./runtime/AppContext";
import { AppContextProvider } from "./runtime/useAppContext";
import { useLifecycleSync } from "./sync/useLifecycleSync";
import { ThemeProvider } from "./theme/ThemeProvider";

type LoadedAppProps = {
  context: AppContext;
  isFirstLaunch: boolean;
  /** Remounts the app after a render error. */
  onRecover: () => void;
};

export function LoadedApp({ context, isFirstLaunch, onRecover }: LoadedAppProps): ReactElement {
  const fontScale = useStore(context.dataStore, (data) => data.settings.fontScale);
  // Outside the error boundary, so that reminders keep syncing after a render error.
  useLifecycleSync(context);
  useEffect(() => {
    void writeCachedFontScale(context.services.storage, fontScale);
  }, [context, fontScale]);

  return (
    <AppContextProvider value={context}>
      <ThemeProvider fontScale={fontScale}>
        <ErrorBoundary onRecover={onRecover}>
          <Navigation isFirstLaunch={isFirstLaunch} />
        </ErrorBoundary>
      </ThemeProvider>
    </AppContextProvider>
  );
}
