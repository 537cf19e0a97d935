import type { Settings } from "@candleday/domain/settings/settings";

import { useAppContext, useAppData } from "../../runtime/useAppContext";
import { updateSettings } from "../../stores/settingsActions";
import { useWriteAction } from "../common/useWriteAction";

export function useSettings(): {
  settings: Settings;
  changeSettings: (change: Partial<Settings>) => Promise<boolean>;
} {
  const context = useAppContext();
  const runAction = useWriteAction();
  return {
    settings: useAppData((data) => data.settings),
    changeSettings: (change) => runAction(() => updateSettings(context, change)),
  };
}
