import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "@candleday/platform";

import { createBackup } from "./createBackup";
import { createClock } from "./createClock";
import { createContactsReader } from "./createContactsReader";
import { createDeepLinks } from "./createDeepLinks";
import { createDevice } from "./createDevice";
import { createDialogs } from "./createDialogs";
import { createFileExchange } from "./createFileExchange";
import { createMessenger } from "./createMessenger";
import { createNotifier } from "./createNotifier";
import { createSoundPlayer } from "./createSoundPlayer";
import { createWidgetStorage } from "./createWidgetStorage";
import { NativeTimePicker } from "./NativeTimePicker";
import { openDatabase } from "./openDatabase";
import { readBuildConfig } from "./readBuildConfig";

export function createNativeServices(): Services {
  const { buildInfo, appGroup } = readBuildConfig();
  const clock = createClock();
  return {
    openDatabase,
    storage: AsyncStorage,
    clock,
    device: createDevice(),
    buildInfo,
    notifier: createNotifier(clock),
    soundPlayer: createSoundPlayer(),
    dialogs: createDialogs(),
    TimePicker: NativeTimePicker,
    messenger: createMessenger(),
    contacts: createContactsReader(clock),
    files: createFileExchange(),
    deepLinks: createDeepLinks(),
    backup: createBackup(),
    widget: createWidgetStorage(appGroup),
  };
}
