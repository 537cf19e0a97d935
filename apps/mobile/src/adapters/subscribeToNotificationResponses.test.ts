import { dismissNotificationAsync } from "expo-notifications";
import { beforeEach, expect, test, vi } from "vitest";

import { subscribeToNotificationResponses } from "./subscribeToNotificationResponses";

const emitter = vi.hoisted(() => ({ lastResponse: null, listeners: new Set() }));

vi.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener(listener) {
    emitter.listeners.add(listener);
    return { remove: () => emitter.listeners.delete(listener) };
  },
  getLastNotificationResponse: () => emitter.lastResponse,
  clearLastNotificationResponse() {
    emitter.lastResponse = null;
  },
  dismissNotificationAsync: vi.fn(),
}));

/** Like the native emitter, stores the response and then emits it. */
function emitResponse(identifier, actionIdentifier = "expo.modules.notifications.actions.DEFAULT") {
  const response = { actionIdentifier, notification: { request: { identifier } } };
  emitter.lastResponse = response;
  for (const listener of emitter.listeners) listener(response);
}

function collectResponses() {
  const responses = [];
  const unsubscribe = subscribeToNotificationResponses((response) => responses.push(response));
  return { responses, unsubscribe };
}

beforeEach(() => {
  vi.clearAllMocks();
  emitter.lastResponse = null;
  emitter.listeners.clear();
});

test("the tap that launched the app is reported on subscription", () => {
  emitResponse("a");
  expect(collectResponses().responses).toEqual([{ notificationId: "a", action: "open" }]);
});

test("a launch tap that also arrives as an event is reported once", () => {
  emitResponse("a");
  const { responses } = collectResponses();
  emitResponse("a");
  expect(responses).toHaveLength(1);
});

test("each tap while the app runs is reported with its action", () => {
  const { responses } = collectResponses();
  emitResponse("a");
  emitResponse("b", "sendGreeting");
  expect(responses).toEqual([
    { notificationId: "a", action: "open" },
    { notificationId: "b", action: "sendGreeting" },
  ]);
});

test("a reported tap is not reported to a later subscriber", () => {
  collectResponses();
  emitResponse("a");
  expect(collectResponses().responses).toEqual([]);
});

test("Send greeting dismisses its notification", () => {
  collectResponses();
  emitResponse("a", "sendGreeting");
  expect(dismissNotificationAsync).toHaveBeenCalledWith("a");
});

test("nothing is reported after unsubscribing", () => {
  const { responses, unsubscribe } = collectResponses();
  unsubscribe();
  emitResponse("a");
  expect(responses).toEqual([]);
});
