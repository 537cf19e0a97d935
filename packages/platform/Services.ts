import type { Backup } from "./Backup";
import type { BuildInfo } from "./BuildInfo";
import type { Clock } from "./Clock";
import type { ContactsReader } from "./ContactsReader";
import type { DeepLinks } from "./DeepLinks";
import type { Device } from "./Device";
import type { Dialogs } from "./Dialogs";
import type { FileExchange } from "./FileExchange";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Messenger } from "./Messenger";
import type { Notifier } from "./Notifier";
import type { SoundPlayer } from "./SoundPlayer";
import type { SqlDatabase } from "./SqlDatabase";
import type { TimePicker } from "./TimePicker";
import type { WidgetStorage } from "./WidgetStorage";

/** Everything that the app needs from the platform. Each entry point supplies its own set. */
export type Services = {
  openDatabase: () => Promise<SqlDatabase>;
  storage: KeyValueStorage;
  clock: Clock;
  device: Device;
  buildInfo: BuildInfo;
  notifier: Notifier;
  soundPlayer: SoundPlayer;
  dialogs: Dialogs;
  TimePicker: TimePicker;
  messenger: Messenger;
  contacts: ContactsReader;
  files: FileExchange;
  deepLinks: DeepLinks;
  /** Null on a platform without iCloud. */
  backup: Backup | null;
  /** Null on a platform without the widget. */
  widget: WidgetStorage | null;
};
