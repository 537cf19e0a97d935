import type { Settings } from "@candleday/domain/settings/settings";

import { replaceSettings } from "../repositories/settingsRepository";
import type { AppContext } from "../runtime/AppContext";

export function updateSettings(
  { dataStore }: AppContext,
  change: Partial<Settings>,
): Promise<void> {
  return dataStore.update(async (sql, data) => {
    const settings = { ...data.settings, ...change };
    await replaceSettings(sql, settings);
    return { settings };
  });
}
