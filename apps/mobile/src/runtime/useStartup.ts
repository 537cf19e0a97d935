import { useCallback, useEffect, useState } from "react";

import type { FontScale } from "@candleday/domain/settings/settings";

import { NewerSchemaError } from "../db/database";
import { readCachedFontScale, readOnboardingCompleted } from "../repositories/preferenceRepository";
import { logError } from "../utils/logError";
import type { AppContext } from "./AppContext";
import type { Runtime } from "./createRuntime";

type StartupState =
  | { status: "loading" }
  | { status: "ready"; context: AppContext; isFirstLaunch: boolean }
  | { status: "failed"; isNewerSchema: boolean; fontScale: FontScale };

async function loadStartupState({ services, loadContext }: Runtime): Promise<StartupState> {
  try {
    const [context, hasCompletedOnboarding] = await Promise.all([
      loadContext(),
      readOnboardingCompleted(services.storage),
    ]);
    // An iOS device restore brings back the database but not the flag.
    const hasEvents = context.dataStore.getState().events.length > 0;
    return { status: "ready", context, isFirstLaunch: !hasCompletedOnboarding && !hasEvents };
  } catch (error) {
    logError("Opening the database", error);
    const fontScale = await readCachedFontScale(services.storage);
    return { status: "failed", isNewerSchema: error instanceof NewerSchemaError, fontScale };
  }
}

export function useStartup(runtime: Runtime): { state: StartupState; retryStartup: () => void } {
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const loadState = useCallback(() => {
    setState({ status: "loading" });
    void loadStartupState(runtime).then(setState);
  }, [runtime]);
  useEffect(loadState, [loadState]);
  return { state, retryStartup: loadState };
}
