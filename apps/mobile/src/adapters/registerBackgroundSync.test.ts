import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { beforeEach, expect, test, vi } from "vitest";

import {
  createTestContext,
  createTestServices,
  listPendingReminders,
} from "../../../../test/createTestServices";
import { createRuntime } from "../runtime/createRuntime";
import { registerBackgroundSync } from "./registerBackgroundSync";

vi.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: vi.fn(async () => {}),
}));
vi.mock("expo-task-manager", () => ({ defineTask: vi.fn() }));
vi.mock("../utils/logError");

/** A phone on which the app was closed on 14 March, and whose only reminder fired on 10 June. */
async function createClosedAppServices() {
  const services = createTestServices({ now: "2027-03-14T08:00" });
  await createTestContext({ services, events: [{ day: 10, month: 6, reminderOffsets: [0] }] });
  services.clock.setLocalTime("2027-06-11T03:00");
  services.notifier.deliverDueNotifications();
  return services;
}

function launchInBackground(services) {
  registerBackgroundSync(createRuntime(services));
  const [, runTask] = defineTask.mock.lastCall;
  return runTask;
}

beforeEach(() => {
  vi.clearAllMocks();
});

test("the task is defined and then registered under the same name", () => {
  launchInBackground(createTestServices());
  expect(defineTask).toHaveBeenCalledBefore(registerTaskAsync);
  expect(registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
});

test("the task schedules the next reminders without a UI", async () => {
  const services = await createClosedAppServices();
  expect(await launchInBackground(services)()).toBe(BackgroundTaskResult.Success);
  expect(listPendingReminders(services)).toMatchObject([{ fireAt: "2028-06-10T09:00" }]);
});

test("the task updates the widget", async () => {
  const services = await createClosedAppServices();
  await launchInBackground(services)();
  const { occurrences } = JSON.parse(services.widget.store.getState().json);
  expect(occurrences[0].date).toEqual({ year: 2028, month: 6, day: 10 });
});

test.each([
  ["opened", () => true],
  ["read", (statement) => statement.includes("FROM events")],
])("the task changes nothing if the database cannot be %s", async (_step, shouldFail) => {
  const services = await createClosedAppServices();
  const getDeviceState = () => [
    services.notifier.store.getState(),
    services.widget.store.getState(),
  ];
  const expected = getDeviceState();
  services.database.injectFailure(shouldFail);

  expect(await launchInBackground(services)()).toBe(BackgroundTaskResult.Failed);
  expect(getDeviceState()).toEqual(expected);
});

test("a run after a failed one succeeds once the database is readable", async () => {
  const services = await createClosedAppServices();
  const runTask = launchInBackground(services);
  services.database.injectFailure(() => true);
  await runTask();
  services.database.injectFailure(null);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

test("the task reports a failed sync", async () => {
  const services = await createClosedAppServices();
  vi.spyOn(services.notifier, "schedule").mockRejectedValue(new Error("Scheduling failed"));
  expect(await launchInBackground(services)()).toBe(BackgroundTaskResult.Failed);
});
