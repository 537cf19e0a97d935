import { DEFAULT_SETTINGS, FONT_SCALES, type FontScale } from "@candleday/domain/settings/settings";
import type { KeyValueStorage } from "@candleday/platform";

import { logError } from "../utils/logError";

// These values are conveniences, so a storage failure is logged and never blocks the app.
type PreferenceKey = "hasCompletedOnboarding" | "fontScale";

function readPreference(storage: KeyValueStorage, key: PreferenceKey): Promise<string | null> {
  return storage.getItem(key).catch((error: unknown) => {
    logError(`Reading preference ${key}`, error);
    return null;
  });
}

function writePreference(
  storage: KeyValueStorage,
  key: PreferenceKey,
  value: string,
): Promise<void> {
  return storage
    .setItem(key, value)
    .catch((error: unknown) => logError(`Writing preference ${key}`, error));
}

export async function readOnboardingCompleted(storage: KeyValueStorage): Promise<boolean> {
  return (await readPreference(storage, "hasCompletedOnboarding")) === "true";
}

export function writeOnboardingCompleted(storage: KeyValueStorage): Promise<void> {
  return writePreference(storage, "hasCompletedOnboarding", "true");
}

/** The settings row is authoritative; this copy serves screens shown without the database. */
export async function readCachedFontScale(storage: KeyValueStorage): Promise<FontScale> {
  const storedValue = await readPreference(storage, "fontScale");
  return FONT_SCALES.find((fontScale) => fontScale === storedValue) ?? DEFAULT_SETTINGS.fontScale;
}

export function writeCachedFontScale(
  storage: KeyValueStorage,
  fontScale: FontScale,
): Promise<void> {
  return writePreference(storage, "fontScale", fontScale);
}
