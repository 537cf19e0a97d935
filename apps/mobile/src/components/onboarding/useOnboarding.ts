import { useNavigation } from "@react-navigation/native";
import { useRef } from "react";

import { writeOnboardingCompleted } from "../../repositories/preferenceRepository";
import { useAppContext } from "../../runtime/useAppContext";
import { requestNotificationPermission } from "../../stores/permissionActions";

type FinishOnboarding = (nextScreen?: "ContactsImport" | "RestoreSources") => Promise<void>;

/** Returns a function that asks for permission, then opens the list with `nextScreen` above it. */
export function useOnboarding(): FinishOnboarding {
  const navigation = useNavigation();
  const context = useAppContext();
  const hasStartedRef = useRef(false);
  return async (nextScreen) => {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    await requestNotificationPermission(context);
    await writeOnboardingCompleted(context.services.storage);
    const names = nextScreen ? (["Tabs", nextScreen] as const) : (["Tabs"] as const);
    navigation.reset({ index: names.length - 1, routes: names.map((name) => ({ name })) });
  };
}
