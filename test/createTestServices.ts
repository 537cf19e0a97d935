import type { EventDraft } from "@candleday/domain/event/event";
import type { NotificationPermission, Services } from "@candleday/platform";

import { createRuntime } from "../apps/mobile/src/runtime/createRuntime";
import { addEvents } from "../apps/mobile/src/stores/eventActions";
import { buildDraft } from "./buildEvent";
import { createFakeBackup } from "./fakes/createFakeBackup";
import { createFakeClock } from "./fakes/createFakeClock";
import { createFakeContactsReader } from "./fakes/createFakeContactsReader";
import { createFakeFileExchange } from "./fakes/createFakeFileExchange";
import { createFakeSoundPlayer } from "./fakes/createFakeSoundPlayer";
import { createFakeStorage } from "./fakes/createFakeStorage";
import { createFakes, type Fakes } from "./fakes/createFakes";
import { createTestDatabase, type TestDatabase } from "./fakes/createTestDatabase";

type ServiceOptions = {
  /** "YYYY-MM-DDTHH:mm" in `timeZone`. */
  now?: string;
  timeZone?: string;
  permission?: NotificationPermission;
  database?: TestDatabase;
};

type ContextOptions = ServiceOptions & { events?: Partial<EventDraft>[]; services?: Services };

/** One simulated phone. A new runtime on the same services is a restart of the app. */
export function createTestServices({
  now = "2027-03-14T08:00",
  timeZone = "Europe/London",
  permission = "granted",
  database = createTestDatabase(),
}: ServiceOptions = {}) {
  const clock = createFakeClock(() => 0, timeZone);
  clock.setLocalTime(now);
  const fakes = createFakes(clock);
  fakes.notifier.store.setState({ permission });
  return {
    ...fakes,
    contacts: createFakeContactsReader(),
    files: createFakeFileExchange(),
    backup: createFakeBackup(),
    database,
    openDatabase: async () => database,
    storage: createFakeStorage(),
    soundPlayer: createFakeSoundPlayer(),
    TimePicker: () => null,
  };
}

/** Starts the app without a UI, stores `events` (overrides for `buildDraft`) and syncs. */
export async function createTestContext({
  events = [],
  services,
  ...serviceOptions
}: ContextOptions = {}) {
  const context = await createRuntime(services ?? createTestServices(serviceOptions)).loadContext();
  await addEvents(context, events.map(buildDraft));
  await context.requestSync();
  return context;
}

/** Returns the pending event reminders, soonest first, without the reschedule prompts. */
export function listPendingReminders({ notifier }: Pick<Fakes, "notifier">) {
  return notifier.store
    .getState()
    .pendingNotifications.filter(({ id }) => id.startsWith("reminder/"));
}
