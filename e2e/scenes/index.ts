import { CALENDAR_SCENES } from "./calendarScenes";
import { EVENT_SCENES } from "./eventScenes";
import { GREETING_SCENES } from "./greetingScenes";
import type { Scene } from "./Scene";
import { SETTINGS_SCENES } from "./settingsScenes";
import { TRANSFER_SCENES } from "./transferScenes";

export const SCENES: Scene[] = [
  ...EVENT_SCENES,
  ...CALENDAR_SCENES,
  ...GREETING_SCENES,
  ...SETTINGS_SCENES,
  ...TRANSFER_SCENES,
];
