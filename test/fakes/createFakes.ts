import type { BuildInfo } from "@candleday/platform";

import type { FakeClock } from "./createFakeClock";
import { createFakeDeepLinks, type FakeDeepLinks } from "./createFakeDeepLinks";
import { createFakeDevice, type FakeDevice } from "./createFakeDevice";
import { createFakeDialogs, type FakeDialogs } from "./createFakeDialogs";
import { createFakeMessenger, type FakeMessenger } from "./createFakeMessenger";
import { createFakeNotifier, type FakeNotifier } from "./createFakeNotifier";
import { createFakeWidgetStorage, type FakeWidgetStorage } from "./createFakeWidgetStorage";

export type Fakes = {
  clock: FakeClock;
  buildInfo: BuildInfo;
  deepLinks: FakeDeepLinks;
  device: FakeDevice;
  dialogs: FakeDialogs;
  messenger: FakeMessenger;
  notifier: FakeNotifier;
  widget: FakeWidgetStorage;
};

/** Creates the fakes that the tests and the browser preview have in common. */
export function createFakes(clock: FakeClock): Fakes {
  return {
    clock,
    buildInfo: { version: "1.0.0", feedbackAddress: "feedback@candleday.example" },
    deepLinks: createFakeDeepLinks(),
    device: createFakeDevice(),
    dialogs: createFakeDialogs(),
    messenger: createFakeMessenger(),
    notifier: createFakeNotifier(clock),
    widget: createFakeWidgetStorage(),
  };
}
