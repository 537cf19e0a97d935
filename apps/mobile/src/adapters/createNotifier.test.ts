import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { parseIsoDateTime } from "@candleday/domain/date/localDateTime";

import { createNotifier } from "./createNotifier";

vi.mock("react-native", () => ({ Platform: { OS: "ios" } }));
vi.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  cancelAllScheduledNotificationsAsync: vi.fn(),
  cancelScheduledNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
  getNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const GRANTED = { status: "granted", granted: true, canAskAgain: true };

function setUpNotifier({ os = "ios", now = "2027-01-01T00:00:00Z" } = {}) {
  Platform.OS = os;
  return createNotifier({ getTimestamp: () => Date.parse(now), getTimeZone: () => "Europe/Rome" });
}

/** Returns the request that the library received, if any. */
async function scheduleReminder({
  fireAt = "2027-06-09T09:00",
  sound = "chime",
  options = undefined,
  ...environment
} = {}) {
  const notifier = setUpNotifier(environment);
  await notifier.schedule("id", parseIsoDateTime(fireAt), "Title", "Body\nNote", sound, options);
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0];
}

beforeEach(() => {
  vi.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
});

describe("trigger", () => {
  test("is a calendar trigger with a 1-based month and no zone on iOS", async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toEqual({ type: "calendar", year: 2027, month: 6, day: 9, hour: 9, minute: 0 });
  });

  test("names a time that exists when DST skips the reminder time", async () => {
    const { trigger } = await scheduleReminder({ fireAt: "2027-03-28T02:30" });
    expect(trigger).toMatchObject({ day: 28, hour: 3, minute: 30 });
  });

  test.each([
    ["2027-10-30T09:00", "2027-10-30T07:00Z"],
    ["2027-10-31T09:00", "2027-10-31T08:00Z"],
  ])("for %s in Rome is the instant %s on Android", async (fireAt, expected) => {
    const { trigger } = await scheduleReminder({ os: "android", fireAt });
    expect(trigger).toMatchObject({ type: "date", date: Date.parse(expected) });
  });

  test.each(["ios", "android"])("is still ahead on %s if the time has just passed", async (os) => {
    const { trigger } = await scheduleReminder({ os, now: "2027-06-09T07:00:01Z" });
    expect(trigger).toMatchObject({ type: "date", date: Date.parse("2027-06-09T07:00:04Z") });
  });

  test("is not created again in the hour that DST repeats", async () => {
    const request = await scheduleReminder({
      fireAt: "2027-10-31T02:30",
      now: "2027-10-31T02:10:00+01:00",
    });
    expect(request).toBeUndefined();
  });
});

describe("content", () => {
  test("has the caller's id and text, and the sound's file name", async () => {
    const { identifier, content } = await scheduleReminder({ sound: "music_box" });
    expect({ identifier, content }).toEqual({
      identifier: "id",
      content: { title: "Title", body: "Body\nNote", sound: "music_box.wav" },
    });
  });

  test("uses an Android channel that plays the chosen sound", async () => {
    const { trigger } = await scheduleReminder({ os: "android", sound: "harp" });
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(trigger.channelId, {
      name: "Reminders (Harp)",
      importance: Notifications.AndroidImportance.HIGH,
      sound: "harp.wav",
    });
  });

  test("uses another Android channel for another sound", async () => {
    const harpRequest = await scheduleReminder({ os: "android", sound: "harp" });
    const bellRequest = await scheduleReminder({ os: "android", sound: "bell" });
    expect(harpRequest.trigger.channelId).not.toBe(bellRequest.trigger.channelId);
  });

  test("can offer a Send greeting action that opens the app", async () => {
    const { content } = await scheduleReminder({ options: { hasGreetingAction: true } });
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      content.categoryIdentifier,
      [
        {
          identifier: "sendGreeting",
          buttonTitle: "Send greeting",
          options: { opensAppToForeground: true },
        },
      ],
    );
  });

  test("is shown with its sound while the app is open", async () => {
    setUpNotifier();
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe("permission", () => {
  test.each([
    ["allowed", "granted", true, true, "granted"],
    ["iOS, never asked", "undetermined", false, true, "undetermined"],
    ["denied permanently", "denied", false, false, "denied"],
    ["Android 13, never asked", "denied", false, true, "undetermined"],
    ["Android 13, off in settings", "denied", true, true, "denied"],
  ])("%s", async (_state, status, granted, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
    expect(await setUpNotifier().getPermission("chime")).toBe(expected);
  });

  test("is requested for alerts and sound only", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await setUpNotifier().requestPermission()).toBe("granted");
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test("is required to schedule", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false });
    expect(await scheduleReminder()).toBeUndefined();
  });
});

test("pending returns the ids of the scheduled requests", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "a" },
    { identifier: "b" },
  ]);
  expect(await setUpNotifier().pending()).toEqual(["a", "b"]);
});

test("cancel cancels each id", async () => {
  await setUpNotifier().cancel(["a", "b"]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([["a"], ["b"]]);
});

test.each([
  ["ios", false],
  ["android", true],
])("requiresRescheduleOnLaunch on %s is %s", (os, expected) => {
  expect(setUpNotifier({ os }).requiresRescheduleOnLaunch).toBe(expected);
});

test.each([
  ["chime", "denied"],
  ["harp", "granted"],
])("with the chime channel blocked, permission for %s is %s", async (sound, expected) => {
  Notifications.getNotificationChannelAsync.mockImplementation(async (id) =>
    id === "reminders_chime" ? { importance: Notifications.AndroidImportance.NONE } : null,
  );
  expect(await setUpNotifier({ os: "android" }).getPermission(sound)).toBe(expected);
});
